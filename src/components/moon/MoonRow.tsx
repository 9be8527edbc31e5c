import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';

import { Moon } from './Moon';

interface MoonRowProps extends ComponentProps<typeof Touch> {
  phaseAngle: number;
  label: string;
  detail?: string;
  icon: IconName;
}

/** A button that leads with a Moon. */
export const MoonRow = ({
  phaseAngle,
  label,
  detail,
  icon,
  className = '',
  ...rest
}: MoonRowProps): ReactElement => (
  <Touch className={`flex-row items-center gap-3 ${className}`} {...rest}>
    <Moon phaseAngle={phaseAngle} size={30} />
    <View className="flex-1">
      <AppText numberOfLines={3}>{label}</AppText>
      {detail ? (
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      ) : null}
    </View>
    <Icon name={icon} />
  </Touch>
);
