import { clockOf, MINUTE, wallTimeAt } from './wallTime';

/** Rounds a wall time as almanacs do, but never into the next day: `2027-01-22T12:18`. */
export const nearestMinute = (wallTime: string): string => {
  const reading = Date.parse(`${wallTime.slice(0, 19)}Z`);
  const nudge = clockOf(wallTime) === '23:59' ? 0 : MINUTE / 2;
  return wallTimeAt(reading + nudge, 0).slice(0, 16);
};
