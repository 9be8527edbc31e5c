import { getCalendars } from 'expo-localization';
import { PixelRatio } from 'react-native';

export const usesHour12 = (): boolean =>
  getCalendars()[0].uses24hourClock === false;

/** 0 is Sunday. Monday where the device does not say. */
export const firstWeekday = (): number =>
  (getCalendars()[0].firstWeekday ?? 2) - 1;

/** 1 at the usual text size, 2 at double. */
export const textScale = (): number => PixelRatio.getFontScale();
