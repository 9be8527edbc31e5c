import { addDays, clockOf, dayOf, phoneInstant, phoneTime } from './wallTime';

/** The hours before this belong to the evening before. */
const NIGHT_ENDS = '04:00';

/** The instant, next morning, at which a day's night ends on the phone's clock. */
export const nightEnd = (day: string): number =>
  phoneInstant(addDays(day, 1), NIGHT_ENDS);

/** The phone's date, or the one before until its night has ended. */
export const wakingDay = (instant: number): string => {
  const time = phoneTime(instant);
  return addDays(dayOf(time), clockOf(time) < NIGHT_ENDS ? -1 : 0);
};
