import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { colors } from '@/theme/colors';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Touch } from './Touch';

const SWITCH_COLORS = {
  trackColor: { false: colors.handle, true: colors.action },
  ios_backgroundColor: colors.handle,
  thumbColor: colors.ink,
  // react-native-web's name for the thumb of a switch that is on.
  activeThumbColor: colors.ink,
};

interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Given, the row is a switch; left out, it leads somewhere. */
  isOn?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One line of a Section. */
export const Row = ({
  label,
  detail,
  icon,
  isOn,
  disabled,
  onPress,
}: RowProps): ReactElement => (
  <Touch
    role={isOn === undefined ? 'button' : 'switch'}
    aria-checked={isOn}
    disabled={disabled}
    onPress={onPress}
    className="flex-row items-center gap-3 py-2"
  >
    {icon && <Icon name={icon} />}
    <View className="flex-1">
      <AppText>{label}</AppText>
      {detail ? (
        <AppText variant="small" tone="muted">
          {detail}
        </AppText>
      ) : null}
    </View>
    {isOn === undefined ? (
      <Icon name="chevron-right" />
    ) : (
      // The whole row is the one control that screen readers and the keyboard meet.
      <View aria-hidden {...{ inert: true }}>
        <Switch
          {...SWITCH_COLORS}
          focusable={false}
          value={isOn}
          disabled={disabled}
          onValueChange={() => onPress()}
        />
      </View>
    )}
  </Touch>
);
