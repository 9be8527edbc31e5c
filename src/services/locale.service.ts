import { getCalendars } from 'expo-localization';

export const usesHour12 = (): boolean =>
  getCalendars()[0].uses24hourClock === false;

/** 0 is Sunday. Monday where the device does not say. */
export const firstWeekday = (): number =>
  (getCalendars()[0].firstWeekday ?? 2) - 1;
