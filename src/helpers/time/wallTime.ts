/**
 * A wall time is an ISO string read as a clock shows it: `2027-01-18T21:10`,
 * with or without seconds and an offset. A day is its first ten characters.
 */

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2100;
export const FIRST_DAY = `${FIRST_YEAR}-01-01`;
export const LAST_DAY = `${LAST_YEAR}-12-31`;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const dayOf = (wallTime: string): string => wallTime.slice(0, 10);

/** `YYYY-MM` */
export const monthOf = (wallTime: string): string => wallTime.slice(0, 7);

/** `HH:mm` */
export const clockOf = (wallTime: string): string => wallTime.slice(11, 16);

export const addDays = (day: string, days: number): string =>
  dayOf(new Date(Date.parse(day) + days * DAY).toISOString());

/** Calendar days from one day or wall time to another. */
export const daysBetween = (from: string, to: string): number =>
  (Date.parse(dayOf(to)) - Date.parse(dayOf(from))) / DAY;

/** A real calendar day in the years that the sky tables cover. */
export const isSupportedDay = (day: string): boolean =>
  day >= FIRST_DAY &&
  day <= LAST_DAY &&
  !Number.isNaN(Date.parse(day)) &&
  addDays(day, 0) === day;

const offsetSuffix = (minutesEast: number): string => {
  const minutes = Math.abs(minutesEast);
  return `${minutesEast < 0 ? '-' : '+'}${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
};

/** An instant as a clock that far east of UTC shows it, with the offset. */
export const wallTimeAt = (instant: number, minutesEast: number): string => {
  // Some zones kept local mean time past 1900, and ISO offsets have no seconds.
  const offset = Math.round(minutesEast);
  return (
    new Date(instant + offset * MINUTE).toISOString().slice(0, 19) +
    offsetSuffix(offset)
  );
};

/** Minutes east of UTC at an instant. */
export type OffsetAt = (instant: number) => number;

export const engineOffset: OffsetAt = (instant) =>
  -new Date(instant).getTimezoneOffset();

let phoneOffset = engineOffset;

/** For a platform whose `Date` does not follow the phone's zone. */
export const setPhoneOffset = (offsetAt: OffsetAt): void => {
  phoneOffset = offsetAt;
};

export const phoneTime = (instant: number): string =>
  wallTimeAt(instant, phoneOffset(instant));

export const phoneDay = (instant: number): string => dayOf(phoneTime(instant));

/**
 * The instant at which the phone's clock shows this day and `HH:mm`. A time
 * that a clock change skips or repeats takes the offset from before the change.
 */
export const phoneInstant = (day: string, clock = '00:00'): number => {
  const reading = Date.parse(`${day}T${clock}Z`);
  const withOffsetOf = (instant: number): number =>
    reading - Math.round(phoneOffset(instant)) * MINUTE;
  const candidates = [reading - DAY, reading + DAY].map(withOffsetOf);
  return (
    candidates.find((instant) => withOffsetOf(instant) === instant) ??
    candidates[0]
  );
};

/** The instant at which a day ends on the phone's clock. */
export const midnightAfter = (day: string): number =>
  phoneInstant(addDays(day, 1));
