import { useWindowDimensions } from 'react-native';

import { WIDE_FROM } from '@/theme/sizes';

const WIDEST_FIRST_PANE = 440;

export const useIsWide = (): boolean =>
  useWindowDimensions().width >= WIDE_FROM;

/** A phone on its side. */
export const useIsShort = (): boolean => useWindowDimensions().height < 480;

/** The whole window on a phone. */
export const useFirstPaneWidth = (): number => {
  const { width } = useWindowDimensions();
  return width < WIDE_FROM
    ? width
    : Math.min(WIDEST_FIRST_PANE, Math.round(width * 0.2) + 190);
};

/** The smallest phones. */
export const useIsNarrow = (): boolean => useWindowDimensions().width < 360;
