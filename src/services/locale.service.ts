import { getCalendars } from 'expo-localization';
import { PixelRatio } from 'react-native';

import { latestOnly, memoize } from '@/helpers/memoize';
import { engineOffset, setPhoneOffset } from '@/helpers/time/wallTime';
import { isKnownZone, zoneOffset } from '@/helpers/time/zones';

// A month's grid reads the zone hundreds of times, and asking is a native call.
const zoneInSecond = memoize<number, string>(
  () => getCalendars()[0].timeZone ?? 'UTC',
  latestOnly(),
);

/** The name of the zone that the phone is set to. */
export const phoneZone = (): string =>
  zoneInSecond(Math.floor(Date.now() / 1000));

// Hermes's `Date` stays in the zone that it started in, so only another zone needs the tables.
const ENGINE_ZONE = phoneZone();
setPhoneOffset((instant) => {
  const zone = phoneZone();
  return zone === ENGINE_ZONE || !isKnownZone(zone)
    ? engineOffset(instant)
    : zoneOffset(instant, zone);
});

export const usesHour12 = (): boolean =>
  getCalendars()[0].uses24hourClock === false;

/** 0 is Sunday. Monday where the device does not say. */
export const firstWeekday = (): number =>
  (getCalendars()[0].firstWeekday ?? 2) - 1;

/** 1 at the usual text size, 2 at double. */
export const textScale = (): number => PixelRatio.getFontScale();
