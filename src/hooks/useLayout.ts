import { useWindowDimensions } from 'react-native';

import { WIDE_FROM } from '@/theme/sizes';

const WIDEST_FIRST_PANE = 440;
/** The rail, and the narrowest second pane. */
const LEAST_BESIDE_CHART = 80 + 290;

export const useIsWide = (): boolean =>
  useWindowDimensions().width >= WIDE_FROM;

/** A phone on its side. */
export const useIsShort = (): boolean => useWindowDimensions().height < 480;

/** The whole window on a phone. One that holds a chart is the larger of the two. */
export const useFirstPaneWidth = (hasChart = false): number => {
  const { width } = useWindowDimensions();
  if (width < WIDE_FROM) return width;
  return hasChart
    ? Math.min(Math.round(width * 0.55), width - LEAST_BESIDE_CHART)
    : Math.min(WIDEST_FIRST_PANE, Math.round(width * 0.2) + 190);
};

/** The smallest phones. */
export const useIsNarrow = (): boolean => useWindowDimensions().width < 360;
