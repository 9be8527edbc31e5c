import { useWindowDimensions } from 'react-native';

import { WIDE_FROM } from '@/theme/sizes';

const WIDEST = 440;

/** The whole window on a phone. */
export const useFirstPaneWidth = (): number => {
  const { width } = useWindowDimensions();
  return width < WIDE_FROM
    ? width
    : Math.min(WIDEST, Math.round(width * 0.2) + 190);
};
