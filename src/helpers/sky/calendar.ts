import { memoize } from '@/helpers/memoize';
import {
  addDays,
  FIRST_DAY,
  LAST_DAY,
  midnightAfter,
  monthOf,
  phoneDay,
  phoneInstant,
} from '@/helpers/time/wallTime';
import type { SkyEvent, SkyEventType } from '@/types/sky';

import { eventsBetween, PHASE_TYPES } from './events';
import { phaseAngleAt } from './moon';

export interface CalendarDay {
  day: string;
  /** At noon. */
  phaseAngle: number;
  /** The major phase that falls on this day. */
  exactPhase?: SkyEvent;
  otherEvents: SkyEvent[];
}

/** Stops at the first and last months that the sky tables cover. */
export const addMonths = (month: string, months: number): string => {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + months);
  return monthOf([FIRST_DAY, date.toISOString(), LAST_DAY].sort()[1]);
};

/** Events that peak from the first day to the last, on the phone's clock. */
export const eventsDated = (
  first: string,
  last: string,
  types?: readonly SkyEventType[],
): SkyEvent[] => eventsBetween(phoneInstant(first), midnightAfter(last), types);

const angleAt = memoize(phaseAngleAt);

export const calendarDays = (month: string): CalendarDay[] => {
  const days = Array.from({ length: 31 }, (_, index) =>
    addDays(`${month}-01`, index),
  ).filter((day) => monthOf(day) === month);
  const events = eventsDated(days[0], days[days.length - 1]);
  const eventDays = events.map(({ peak }) => phoneDay(peak));
  return days.map((day) => {
    const own = events.filter((_, index) => eventDays[index] === day);
    return {
      day,
      phaseAngle: angleAt(phoneInstant(day, '12:00')),
      exactPhase: own.find(({ type }) => PHASE_TYPES.includes(type)),
      otherEvents: own.filter(({ type }) => !PHASE_TYPES.includes(type)),
    };
  });
};
