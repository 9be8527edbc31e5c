import { eventsBetween } from '@/helpers/sky/events';
import { eventNote, eventWhen } from '@/helpers/sky/eventText';
import { nightEnd, wakingDay } from '@/helpers/time/night';
import {
  addDays,
  DAY,
  HOUR,
  phoneDay,
  phoneInstant,
} from '@/helpers/time/wallTime';
import type { Entry } from '@/types/entry';
import type { Settings } from '@/types/preferences';
import type { Reminder } from '@/types/reminders';
import type { SkyEvent } from '@/types/sky';

const DAYS_AHEAD = 60;
export const ANNOUNCED_AT = '18:00';
const LEAST_NOTICE = 3 * HOUR;
const DAILY = 'daily-';

export const isDailyReminder = (id: string): boolean => id.startsWith(DAILY);

/** No daily reminder comes before this instant, which is the end of the night once the day has an entry. */
const quietUntil = (entries: readonly Entry[], now: number): number => {
  const today = wakingDay(now);
  const [from, to] = [addDays(today, -1), today].map(nightEnd);
  const isWritten = entries.some(({ createdAt }) => {
    const instant = Date.parse(createdAt);
    return instant >= from && instant < to;
  });
  return isWritten ? to : now;
};

const dailyReminders = (
  clock: string,
  entries: readonly Entry[],
  now: number,
): Reminder[] => {
  const today = phoneDay(now);
  const earliest = quietUntil(entries, now);
  return Array.from({ length: DAYS_AHEAD + 1 }, (_, index) =>
    addDays(today, index),
  )
    .map((day) => ({
      id: DAILY + day,
      at: phoneInstant(day, clock),
      title: 'A moment to write',
      body: 'Your journal is here whenever you are ready.',
    }))
    .filter(({ at }) => at >= earliest);
};

const announcedAt = ({ type, start, peak }: SkyEvent): number => {
  // A shower starts weeks before it is worth watching.
  const latest = (type === 'meteor_shower' ? peak : start) - LEAST_NOTICE;
  const day = phoneDay(latest);
  const sameDay = phoneInstant(day, ANNOUNCED_AT);
  return sameDay <= latest
    ? sameDay
    : phoneInstant(addDays(day, -1), ANNOUNCED_AT);
};

/** Every notification of the next 60 days, soonest first. */
export const planReminders = (
  { reminderTime, notifyTypes, location }: Settings,
  entries: readonly Entry[],
  now: number,
  hour12: boolean,
): Reminder[] => {
  const end = now + DAYS_AHEAD * DAY;
  const announcements = eventsBetween(now, end + 2 * DAY, notifyTypes).map(
    (event) => ({
      id: event.id,
      at: announcedAt(event),
      title: event.name,
      body: `${eventWhen(event, hour12, 'dddd D MMMM')}. ${eventNote(event, location) ?? ''}`.trim(),
    }),
  );
  return [
    ...(reminderTime ? dailyReminders(reminderTime, entries, now) : []),
    ...announcements,
  ]
    .filter(({ at }) => at > now && at <= end)
    .sort((a, b) => a.at - b.at);
};
