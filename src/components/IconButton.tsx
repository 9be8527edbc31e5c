import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import type { TouchProps } from './Touch';
import { Touch } from './Touch';

interface IconButtonProps extends Pick<
  TouchProps,
  'onPress' | 'disabled' | 'repeats'
> {
  icon: IconName;
  label: string;
  size?: number;
}

export const IconButton = ({
  icon,
  label,
  size = 24,
  ...touch
}: IconButtonProps): ReactElement => (
  <Touch
    {...touch}
    aria-label={label}
    className="w-11 items-center justify-center rounded-lg"
  >
    <Icon name={icon} size={size} />
  </Touch>
);
