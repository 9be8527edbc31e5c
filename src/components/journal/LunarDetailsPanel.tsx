import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Moon } from '@/components/moon/Moon';
import { instantOf } from '@/helpers/journal/entries';
import { phaseLabel } from '@/helpers/sky/moon';
import { nearestPhaseText } from '@/helpers/sky/moonText';
import { formatShare } from '@/helpers/text/words';
import type { Moment } from '@/types/entry';

interface LunarDetailsPanelProps {
  moment: Moment;
}

export const LunarDetailsPanel = ({
  moment,
}: LunarDetailsPanelProps): ReactElement => (
  <View className="flex-row items-center gap-4">
    <Moon phaseAngle={moment.phaseAngle} size={80} />
    <View className="flex-1">
      <AppText variant="label">{phaseLabel(moment.phaseName)}</AppText>
      <AppText variant="small" tone="muted">
        {`${formatShare(moment.illumination)} illuminated · Moon in ${moment.moonSign}`}
      </AppText>
      <AppText variant="small" tone="muted">
        {nearestPhaseText(instantOf(moment))}
      </AppText>
    </View>
  </View>
);
