import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { Pressable } from 'react-native';

import { useSingleTap } from '@/hooks/useSingleTap';
import { spaceKeyProps } from '@/services/focus.service';

export interface TouchProps extends PressableProps {
  /** Never given the event, which an action would take for its argument. */
  onPress: () => void;
  /** Every tap counts, as on a keypad or a stepper. Otherwise a double tap is one. */
  repeats?: boolean;
}

/** The base of every control: a thumb high, dimmed while pressed or disabled. */
export const Touch = ({
  role = 'button',
  className = '',
  onPress,
  repeats,
  ...rest
}: TouchProps): ReactElement => (
  <Pressable
    role={role}
    className={`min-h-11 active:opacity-70 ${rest.disabled ? 'opacity-40' : ''} ${className}`}
    onPress={useSingleTap(onPress, repeats)}
    {...(role !== 'button' && !rest.disabled && spaceKeyProps(onPress))}
    {...rest}
  />
);
