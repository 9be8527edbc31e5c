import {
  clockOf,
  DAY,
  dayOf,
  daysBetween,
  HOUR,
  MINUTE,
  phoneDay,
} from './wallTime';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

/**
 * Spells a day or wall time's date. In the pattern, `dddd` is Monday, `ddd` Mon,
 * `D` 18, `MMMM` January, `MMM` Jan and `YYYY` 2027.
 */
export const formatDay = (wallTime: string, pattern: string): string => {
  const date = new Date(dayOf(wallTime));
  const weekday = WEEKDAY_NAMES[date.getUTCDay()];
  const month = MONTH_NAMES[date.getUTCMonth()];
  const parts: Record<string, string | number> = {
    dddd: weekday,
    ddd: weekday.slice(0, 3),
    D: date.getUTCDate(),
    MMMM: month,
    MMM: month.slice(0, 3),
    YYYY: date.getUTCFullYear(),
  };
  return pattern.replace(/\w+/g, (token) => String(parts[token]));
};

/** `20 December`, with the year once it is too long before `seenFrom` to go without saying. */
export const formatDayFrom = (wallTime: string, seenFrom: string): string => {
  const gap = daysBetween(wallTime, seenFrom);
  return formatDay(wallTime, gap >= 0 && gap < 300 ? 'D MMMM' : 'D MMMM YYYY');
};

/** `21:10` or `9:10 pm`, from `HH:mm`. */
export const formatClock = (clock: string, hour12: boolean): string => {
  if (!hour12) return clock;
  const hours = Number(clock.slice(0, 2));
  return `${hours % 12 || 12}${clock.slice(2)} ${hours < 12 ? 'am' : 'pm'}`;
};

/** The date in `formatDay`'s pattern, then the time: `Mon 18 Jan, 21:10`. */
export const formatMoment = (
  wallTime: string,
  pattern: string,
  hour12: boolean,
): string =>
  `${formatDay(wallTime, pattern)}, ${formatClock(clockOf(wallTime), hour12)}`;

/** A length of time in its two largest units: `3 d 15 h`, `2 h 5 min`. */
export const formatSpan = (milliseconds: number): string => {
  const days = Math.floor(milliseconds / DAY);
  const hours = Math.floor((milliseconds % DAY) / HOUR);
  const minutes = Math.floor((milliseconds % HOUR) / MINUTE);
  if (days) return `${days} d${hours ? ` ${hours} h` : ''}`;
  if (hours) return `${hours} h${minutes ? ` ${minutes} min` : ''}`;
  return minutes ? `${minutes} min` : 'under a minute';
};

/** `30 s`, `1 min 59 s` */
export const formatCountdown = (milliseconds: number): string => {
  const seconds = Math.ceil(milliseconds / 1000);
  const minutes = Math.floor(seconds / 60);
  return `${minutes ? `${minutes} min ` : ''}${seconds % 60} s`;
};

/** An ISO timestamp's date on the phone's calendar: `18 January 2027`. */
export const formatDate = (timestamp: string): string =>
  formatDay(phoneDay(Date.parse(timestamp)), 'D MMMM YYYY');
