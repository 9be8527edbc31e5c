import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Dot } from './Dot';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Touch } from './Touch';

interface ChipProps {
  label: string;
  /** The name for screen readers, when the label is not enough. */
  name?: string;
  dot?: string;
  icon?: IconName;
  chosen?: boolean;
  disabled?: boolean;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  /** Without it the chip is only a tag. */
  onPress?: () => void;
}

export const Chip = ({
  label,
  name = label,
  dot,
  icon,
  chosen = false,
  disabled,
  role = 'button',
  onPress,
}: ChipProps): ReactElement => {
  const face = (
    <View
      className={`min-h-8 max-w-full flex-row items-center gap-2 rounded-xl border px-3 py-1 ${chosen ? 'border-action bg-chosen' : 'border-raised bg-raised'}`}
    >
      {dot && <Dot color={dot} />}
      <AppText variant="small" className="shrink">
        {label}
      </AppText>
      {icon && (
        <View className="-mx-1">
          <Icon name={icon} size={16} tone="soft" />
        </View>
      )}
    </View>
  );
  if (!onPress) return face;
  return (
    <Touch
      role={role}
      aria-label={name}
      aria-checked={role === 'button' ? undefined : chosen}
      disabled={disabled}
      onPress={onPress}
      className="min-w-11 max-w-full justify-center py-1"
    >
      {face}
    </Touch>
  );
};
