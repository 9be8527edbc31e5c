import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Touch } from './Touch';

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
      <View
        className={`w-12 rounded-full p-1 ${isOn ? 'items-end bg-action' : 'items-start bg-handle'}`}
      >
        <View className="h-5 w-5 rounded-full bg-ink" />
      </View>
    )}
  </Touch>
);
