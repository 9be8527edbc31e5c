import type { ReactElement } from 'react';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Moon } from '@/components/moon/Moon';
import { eventsOn, lunarLines } from '@/helpers/journal/skyDetails';
import { phaseLabel } from '@/helpers/sky/moon';
import type { Moment } from '@/types/entry';

interface LunarDetailsPanelProps {
  moment: Moment;
}

export const LunarDetailsPanel = memo(function LunarDetailsPanel({
  moment,
}: LunarDetailsPanelProps): ReactElement {
  return (
    <View className="flex-row items-center gap-4">
      <Moon phaseAngle={moment.phaseAngle} size={80} />
      <View className="flex-1">
        <AppText variant="label">{phaseLabel(moment.phaseName)}</AppText>
        {lunarLines(moment).map((line) => (
          <AppText key={line} variant="small" tone="muted">
            {line}
          </AppText>
        ))}
        {eventsOn(moment).map(({ id, name, type }) => (
          <AppText key={id} variant="small" tone="quote">
            {type === 'meteor_shower' ? `Peak of the ${name}` : name}
          </AppText>
        ))}
      </View>
    </View>
  );
});
