import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { useSingleTap } from '@/hooks/useSingleTap';

interface BackdropProps {
  onPress: () => void;
}

/** Takes a tap beside a panel. The panel has a button that does the same. */
export const Backdrop = ({ onPress }: BackdropProps): ReactElement => (
  <Pressable
    aria-hidden
    tabIndex={-1}
    onPress={useSingleTap(onPress)}
    className="absolute inset-0"
  />
);
