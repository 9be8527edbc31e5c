import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Dot } from '@/components/Dot';
import { Icon } from '@/components/Icon';
import { Moon } from '@/components/moon/Moon';
import { Touch } from '@/components/Touch';
import type { Insight } from '@/helpers/insights/insights';
import { centreAngleOf, phaseLabel } from '@/helpers/sky/moon';
import {
  capitalise,
  countEntries,
  countOf,
  formatNumber,
  formatShare,
} from '@/helpers/text/words';
import { emotionColors } from '@/theme/colors';

interface InsightCardProps {
  insight: Insight;
  onPress: () => void;
}

export const InsightCard = ({
  insight: {
    emotion,
    phaseName,
    support,
    outOf,
    strength,
    overallShare,
    cycles,
    others,
  },
  onPress,
}: InsightCardProps): ReactElement => {
  const comparison =
    overallShare === null
      ? 'There is too little to compare yet.'
      : `${formatShare(support.length / outOf)} at this phase, ${formatShare(overallShare)} overall.`;
  const alsoAround = others
    .map(
      ({ name, counts, size }) =>
        `${phaseLabel(name)} (${formatNumber(counts[emotion])}\u00a0of\u00a0${formatNumber(size)})`,
    )
    .join(' and ');
  return (
    <Touch
      onPress={onPress}
      className="flex-row gap-3 rounded-lg bg-panel p-3.5"
    >
      <Moon phaseAngle={centreAngleOf(phaseName)} size={30} />
      <View className="flex-1 gap-1.5">
        <AppText variant="label">
          {`${capitalise(emotion)} recorded most around ${phaseLabel(phaseName)}`}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-2">
          <Dot color={emotionColors[emotion]} />
          <AppText variant="small" tone="soft" className="shrink">
            {`${formatNumber(support.length)} of ${countEntries(outOf)}`}
          </AppText>
          <View className="rounded-full bg-raised px-2 py-0.5">
            <AppText variant="caption" tone="quote">
              {strength}
            </AppText>
          </View>
        </View>
        <AppText variant="caption" tone="muted">
          {`${comparison} From ${countOf(cycles, 'lunar cycle')}.`}
        </AppText>
        {others.length > 0 && (
          <AppText variant="caption" tone="muted">
            {`Also around ${alsoAround}.`}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" />
    </Touch>
  );
};
