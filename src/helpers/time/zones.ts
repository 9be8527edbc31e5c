import type Moment from 'moment-timezone';

import { memoize } from '@/helpers/memoize';

import { MINUTE, wallTimeAt } from './wallTime';

/** Nearly a megabyte of zone data, so it loads at first use and not at launch. */
const database = (): typeof Moment.tz =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  (require('moment-timezone') as typeof Moment).tz;

export const isKnownZone = memoize((name: string) =>
  database().names().includes(name),
);

/** A zone's offsets are in minutes west of UTC. */
const zoneNamed = (name: string): Moment.MomentZone => {
  const zone = database().zone(name);
  if (!zone) throw new Error(`Unknown time zone: ${name}`);
  return zone;
};

/** Minutes east of UTC. */
export const zoneOffset = (instant: number, name: string): number =>
  -zoneNamed(name).utcOffset(instant);

/** An instant as the zone's clocks show it. */
export const zoneTime = (instant: number, name: string): string =>
  wallTimeAt(instant, zoneOffset(instant, name));

/** The first instant of a day in a zone, also where a clock change skips or repeats midnight. */
export const zoneDayStart = (day: string, name: string): number => {
  const { untils, offsets } = zoneNamed(name);
  const utcMidnight = Date.parse(day);
  const midnightIn = (period: number): number =>
    utcMidnight - Math.round(-offsets[period]) * MINUTE;
  const period = untils.findIndex((until, index) => midnightIn(index) < until);
  return Math.max(midnightIn(period), untils[period - 1] ?? -Infinity);
};

/** `America/New York` */
export const zoneLabel = (name: string): string => name.replace(/_/g, ' ');
