import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Touch } from './Touch';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  disabled,
}: IconButtonProps): ReactElement => (
  <Touch
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    className="w-11 items-center justify-center rounded-lg"
  >
    <Icon name={icon} size={24} />
  </Touch>
);
