import { nightEnd, wakingDay } from '@/helpers/time/night';
import {
  DAY,
  FIRST_DAY,
  LAST_DAY,
  phoneDay,
  phoneInstant,
} from '@/helpers/time/wallTime';
import type { SkyEvent, SkyEventType } from '@/types/sky';
import { SKY_EVENT_TYPES } from '@/types/sky';

import { EVENT_SOURCES, utcDay } from './eventSources';

export const PHASE_TYPES: readonly SkyEventType[] = [
  'new_moon',
  'quarter',
  'full_moon',
];

// A day to spare at each end, so that the first and last dates are whole in every zone.
const EARLIEST = Date.parse(FIRST_DAY) - DAY;
const LATEST = Date.parse(LAST_DAY) + 2 * DAY;

/** Events that peak in [from, to), in order. Over a long span, name only the types needed. */
export const eventsBetween = (
  from: number,
  to: number,
  types: readonly SkyEventType[] = SKY_EVENT_TYPES,
): SkyEvent[] => {
  const start = Math.max(from, EARLIEST);
  const end = Math.min(to, LATEST);
  return [...new Set(types.map((type) => EVENT_SOURCES[type]))]
    .flatMap((source) => source(start, end, types))
    .filter(
      ({ type, peak }) => types.includes(type) && peak >= start && peak < end,
    )
    .sort((a, b) => a.peak - b.peak);
};

/** Null for any text that is not an event's id. */
export const eventById = (id: string): SkyEvent | null => {
  const midnight = Date.parse(id.slice(-10));
  return (
    eventsBetween(midnight, midnight + DAY).find((event) => event.id === id) ??
    null
  );
};

/** An event stays through its own date and that night, so those from this instant on are not over. */
export const eventsShownSince = (now: number): number =>
  phoneInstant(wakingDay(now));

/** The next two, or all of today's and tonight's where there are more. Seventeen days always hold two major phases. */
export const nextEvents = (now: number): SkyEvent[] => {
  const morning = nightEnd(wakingDay(now));
  return eventsBetween(eventsShownSince(now), now + 17 * DAY).filter(
    ({ peak }, index) =>
      index < 2 || peak < morning || phoneDay(peak) === phoneDay(now),
  );
};

/** No shower is active for longer after its peak. */
const LONGEST_SHOWER_TAIL = 30 * DAY;

/** All but the Moon's phases, with any shower that is still active. */
export const eventsOfYearAhead = (now: number): SkyEvent[] => {
  const since = eventsShownSince(now);
  const isActiveShower = ({ type, peak, end }: SkyEvent): boolean =>
    type === 'meteor_shower' && utcDay(end ?? peak) >= wakingDay(now);
  return eventsBetween(
    since - LONGEST_SHOWER_TAIL,
    now + 365 * DAY,
    SKY_EVENT_TYPES.filter((type) => !PHASE_TYPES.includes(type)),
  ).filter((event) => event.peak >= since || isActiveShower(event));
};
