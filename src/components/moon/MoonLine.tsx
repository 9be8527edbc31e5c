import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';

import { Moon } from './Moon';

interface MoonLineProps {
  phaseAngle: number;
  label: string;
  detail?: string;
  icon: IconName;
}

/** The face of a button that leads with a Moon. */
export const MoonLine = ({
  phaseAngle,
  label,
  detail,
  icon,
}: MoonLineProps): ReactElement => (
  <View className="grow flex-row items-center gap-3">
    <Moon phaseAngle={phaseAngle} size={30} />
    <View className="flex-1">
      <AppText>{label}</AppText>
      {detail ? (
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      ) : null}
    </View>
    <Icon name={icon} />
  </View>
);
