import { getCalendars } from 'expo-localization';

export const usesHour12 = (): boolean =>
  getCalendars()[0].uses24hourClock === false;
