import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { Pressable } from 'react-native';

import { spaceKeyProps } from '@/services/focus.service';

interface TouchProps extends PressableProps {
  onPress: () => void;
}

/** The base of every control: a thumb high, dimmed while pressed or disabled. */
export const Touch = ({
  role = 'button',
  className = '',
  ...rest
}: TouchProps): ReactElement => (
  <Pressable
    role={role}
    className={`min-h-11 active:opacity-70 ${rest.disabled ? 'opacity-40' : ''} ${className}`}
    {...(role !== 'button' && !rest.disabled && spaceKeyProps(rest.onPress))}
    {...rest}
  />
);
