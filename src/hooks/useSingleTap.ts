import type { GestureResponderEvent } from 'react-native';

import { registerTap } from '@/actions/tap.actions';

import { useIsCovered } from './useVisibility';

/** A press handler for which a double tap is one tap, unless the control `repeats`. None under a sheet or the Lock. */
export const useSingleTap = (
  onPress: () => void,
  repeats = false,
): ((event?: GestureResponderEvent) => void) | undefined =>
  // A keyboard on Android reaches what is covered.
  useIsCovered()
    ? undefined
    : (event) => {
        if (registerTap(event?.nativeEvent ?? {}, repeats)) onPress();
      };
