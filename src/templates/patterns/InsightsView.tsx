import type { ReactElement } from 'react';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { InsightCard } from '@/components/patterns/InsightCard';
import { MoodTable } from '@/components/patterns/MoodTable';
import {
  insightsFrom,
  SMALLEST_GROUP,
  supports,
} from '@/helpers/insights/insights';
import { tallyBy } from '@/helpers/insights/tally';
import { phaseLabel } from '@/helpers/sky/moon';
import { capitalise } from '@/helpers/text/words';
import type { Entry } from '@/types/entry';
import type { EntryPick } from '@/types/patterns';
import { PHASE_NAMES, ZODIAC_SIGNS } from '@/types/sky';

const SHOWN_FIRST = 3;

/** Why there is no card, when none, one or more phases have enough entries. */
const NO_CARD = [
  {
    title: 'Not enough entries yet',
    message: 'A phase needs five entries, and none has them yet.',
  },
  {
    title: 'Too little to compare yet',
    message: 'A phase needs five entries, and only one has them so far.',
  },
  {
    title: 'No phase stands out',
    message:
      'No phase with five entries or more records an emotion much more often than your whole journal does.',
  },
];

interface InsightsViewProps {
  entries: readonly Entry[];
  onList: (pick: EntryPick) => void;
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
  const [isExpanded, setExpanded] = useState(false);
  const shown = isExpanded ? insights : insights.slice(0, SHOWN_FIRST);
  const groups = phases.filter(({ size }) => size >= SMALLEST_GROUP).length;
  return (
    <View className="gap-3 pt-2">
      {shown.map((insight) => (
        <InsightCard
          key={insight.emotion}
          insight={insight}
          onPress={() =>
            onList({
              title: `${capitalise(insight.emotion)} around ${phaseLabel(insight.phaseName)}`,
              includes: (entry) => supports(entry, insight),
            })
          }
        />
      ))}
      {insights.length > SHOWN_FIRST && (
        <Button
          kind="plain"
          label={
            isExpanded
              ? 'Show fewer'
              : `Show ${insights.length - SHOWN_FIRST} more`
          }
          onPress={() => setExpanded(!isExpanded)}
        />
      )}
      {!insights.length && <EmptyState {...NO_CARD[Math.min(groups, 2)]} />}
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
