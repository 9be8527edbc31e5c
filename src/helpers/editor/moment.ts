import { wakingDay } from '@/helpers/time/night';
import {
  addDays,
  clockOf,
  dayOf,
  phoneDay,
  phoneInstant,
  phoneTime,
} from '@/helpers/time/wallTime';

export const EVENING = '21:00';

const offsetOf = (wallTime: string): string => wallTime.slice(-6);

const phoneOffsetAt = (day: string, clock: string): string =>
  offsetOf(phoneTime(phoneInstant(day, clock)));

/** An entry takes the phone's offset on its new date, unless it was written in another zone. */
export const movedEntryAt = (
  entryAt: string,
  day: string,
  clock: string,
): string => {
  // The two differ only in the hour that a clock change skips or repeats.
  const isOwnZone = [
    offsetOf(phoneTime(Date.parse(entryAt))),
    phoneOffsetAt(dayOf(entryAt), clockOf(entryAt)),
  ].includes(offsetOf(entryAt));
  return `${day}T${clock}:00${isOwnZone ? phoneOffsetAt(day, clock) : offsetOf(entryAt)}`;
};

const isSmallHours = (instant: number): boolean =>
  wakingDay(instant) !== phoneDay(instant);

export const lastNight = (now: number): [day: string, clock: string] => [
  addDays(phoneDay(now), -1),
  isSmallHours(now) ? '23:59' : EVENING,
];

/** Whether a writer who is still up probably means the day that has just ended. */
export const mayMeanLastNight = (entryAt: string, now: number): boolean =>
  isSmallHours(now) &&
  isSmallHours(Date.parse(entryAt)) &&
  dayOf(entryAt) === phoneDay(now);
