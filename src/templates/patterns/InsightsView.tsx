import type { ReactElement } from 'react';
import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { InsightCard } from '@/components/patterns/InsightCard';
import { MoodTable } from '@/components/patterns/MoodTable';
import { insightsFrom, SMALLEST_GROUP } from '@/helpers/insights/insights';
import { tallyBy } from '@/helpers/insights/tally';
import { phaseLabel } from '@/helpers/sky/moon';
import { capitalise } from '@/helpers/text/words';
import type { Entry } from '@/types/entry';
import { PHASE_NAMES, ZODIAC_SIGNS } from '@/types/sky';

const TOO_FEW = {
  title: 'Not enough entries yet',
  message: 'A phase needs five entries, and none has them yet.',
};
const ALL_ALIKE = {
  title: 'No phase stands out',
  message:
    'So far, each emotion is recorded about as often in one phase as in the rest.',
};

interface InsightsViewProps {
  entries: readonly Entry[];
  onList: (title: string, entries: Entry[]) => void;
}

export const InsightsView = ({
  entries,
  onList,
}: InsightsViewProps): ReactElement => {
  const phases = useMemo(
    () => tallyBy(entries, 'phaseName', PHASE_NAMES),
    [entries],
  );
  const signs = useMemo(
    () => tallyBy(entries, 'moonSign', ZODIAC_SIGNS),
    [entries],
  );
  const insights = useMemo(
    () => insightsFrom(entries, phases),
    [entries, phases],
  );
  const hasGroup = phases.some(({ size }) => size >= SMALLEST_GROUP);
  return (
    <View className="gap-3 pt-2">
      {insights.map((insight) => (
        <InsightCard
          key={insight.emotion}
          insight={insight}
          onPress={() =>
            onList(
              `${capitalise(insight.emotion)} around ${phaseLabel(insight.phaseName)}`,
              insight.support,
            )
          }
        />
      ))}
      {!insights.length && <EmptyState {...(hasGroup ? ALL_ALIKE : TOO_FEW)} />}
      <AppText variant="caption" tone="muted">
        This describes what you recorded. Small counts often differ by chance.
      </AppText>
      <MoodTable
        title="Mood by phase"
        tallies={phases.map((tally) => ({
          ...tally,
          name: phaseLabel(tally.name),
        }))}
      />
      <MoodTable title="Mood by Moon sign" tallies={signs} />
    </View>
  );
};
