import { DEGREE } from '@/helpers/degree';
import { phoneTime } from '@/helpers/time/wallTime';
import { isKnownZone, zoneOffset, zoneTime } from '@/helpers/time/zones';
import type { Location } from '@/types/preferences';

import type { City } from './cities';

const KM_PER_DEGREE = 111.2;
const FURTHEST_NAMESAKE_KM = 50;
/** Minutes. A phone that is further from the nearest town's clock has been left in another zone. */
const WIDEST_ZONE_GAP = 120;

/** `17.96°S 122.24°E` */
export const formatPosition = (
  lat: number,
  lon: number,
  decimals: number,
): string => {
  const degrees = (value: number, [positive, negative]: string): string =>
    `${Math.abs(value).toFixed(decimals)}°${value < 0 ? negative : positive}`;
  return `${degrees(lat, 'NS')} ${degrees(lon, 'EW')}`;
};

/** `Springfield, Illinois`. A region that only repeats the name gives way to the country. */
const fullNameOf = ({ name, area }: City): string => {
  const place = area.split(', ').find((part) => !part.includes(name));
  return place ? `${name}, ${place}` : name;
};

export const cityLocation = (city: City): Location => ({
  name: fullNameOf(city),
  lat: city.lat,
  lon: city.lon,
  tz: city.tz,
  source: 'manual',
});

export const nearestCity = (
  cities: readonly City[],
  lat: number,
  lon: number,
): { city: City; km: number } => {
  const narrowing = Math.cos(lat * DEGREE);
  let nearest = cities[0];
  let least = Infinity;
  for (const city of cities) {
    const east = (((city.lon - lon + 540) % 360) - 180) * narrowing;
    const gap = east ** 2 + (city.lat - lat) ** 2;
    if (gap < least) [nearest, least] = [city, gap];
  }
  return { city: nearest, km: Math.sqrt(least) * KM_PER_DEGREE };
};

/** Takes the device's position and the zone that it is set to. */
export const deviceLocation = (
  { lat, lon, tz }: Pick<Location, 'lat' | 'lon' | 'tz'>,
  cities: readonly City[],
  now: number,
): Location => {
  const { city, km } = nearestCity(cities, lat, lon);
  const isLocalZone =
    isKnownZone(tz) &&
    Math.abs(zoneOffset(now, tz) - zoneOffset(now, city.tz)) <= WIDEST_ZONE_GAP;
  return {
    name:
      km <= FURTHEST_NAMESAKE_KM
        ? fullNameOf(city)
        : formatPosition(lat, lon, 2),
    lat,
    lon,
    tz: isLocalZone ? tz : city.tz,
    source: 'device',
  };
};

/** Whether the Location's clocks differ from the phone's. Equal names spare loading the zone data. */
export const hasOtherClock = (
  { tz }: Location,
  phoneZone: string,
  instant: number,
): boolean => tz !== phoneZone && zoneTime(instant, tz) !== phoneTime(instant);
