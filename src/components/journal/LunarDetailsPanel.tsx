import type { ReactElement } from 'react';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Moon } from '@/components/moon/Moon';
import { eventsOn, lunarLines } from '@/helpers/journal/skyDetails';
import { phaseLabel } from '@/helpers/sky/moon';
import { useIsNarrow } from '@/hooks/useLayout';
import type { Moment } from '@/types/entry';

interface LunarDetailsPanelProps {
  moment: Moment;
}

export const LunarDetailsPanel = memo(function LunarDetailsPanel({
  moment,
}: LunarDetailsPanelProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const variant = isNarrow ? 'caption' : 'small';
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
      <Moon phaseAngle={moment.phaseAngle} size={isNarrow ? 64 : 80} />
      {/* Large text goes below the Moon. A browser tells its text size only through `rem`. */}
      <View
        className={`flex-1 web:min-w-[min(11rem,100%)] ${fontScale > 1.3 ? 'min-w-full' : ''}`}
      >
        <AppText variant="label">{phaseLabel(moment.phaseName)}</AppText>
        {lunarLines(moment).map((line) => (
          <AppText key={line} variant={variant} tone="muted">
            {line}
          </AppText>
        ))}
        {eventsOn(moment).map(({ id, name, type }) => (
          <AppText key={id} variant={variant} tone="quote">
            {type === 'meteor_shower' ? `Peak of the ${name}` : name}
          </AppText>
        ))}
      </View>
    </View>
  );
});
