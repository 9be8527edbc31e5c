import { useWindowDimensions } from 'react-native';

/** A phone on its side. */
export const useIsShort = (): boolean => useWindowDimensions().height < 480;
