import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { Pressable } from 'react-native';

import { useIsCovered } from '@/hooks/useVisibility';
import { spaceKeyProps } from '@/services/focus.service';

interface TouchProps extends PressableProps {
  /** Never given the event, which an action would take for its argument. */
  onPress: () => void;
}

/** The base of every control: a thumb high, dimmed while pressed or disabled. */
export const Touch = ({
  role = 'button',
  className = '',
  onPress,
  ...rest
}: TouchProps): ReactElement => (
  <Pressable
    role={role}
    className={`min-h-11 active:opacity-70 ${rest.disabled ? 'opacity-40' : ''} ${className}`}
    // A keyboard on Android reaches what lies under a sheet or the Lock.
    onPress={useIsCovered() ? undefined : () => onPress()}
    {...(role !== 'button' && !rest.disabled && spaceKeyProps(onPress))}
    {...rest}
  />
);
