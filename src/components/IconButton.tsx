import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Touch } from './Touch';

interface IconButtonProps {
  icon: IconName;
  label: string;
  size?: number;
  onPress: () => void;
  disabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  size = 24,
  onPress,
  disabled,
}: IconButtonProps): ReactElement => (
  <Touch
    aria-label={label}
    disabled={disabled}
    onPress={onPress}
    className="w-11 items-center justify-center rounded-lg"
  >
    <Icon name={icon} size={size} />
  </Touch>
);
