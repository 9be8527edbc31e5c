import { eventsBetween } from '@/helpers/sky/events';
import { eventNote, eventTime } from '@/helpers/sky/eventText';
import {
  addDays,
  DAY,
  midnightAfter,
  phoneDay,
  phoneInstant,
} from '@/helpers/time/wallTime';
import type { Entry } from '@/types/entry';
import type { Settings } from '@/types/preferences';
import type { Reminder } from '@/types/reminders';
import type { SkyEvent } from '@/types/sky';

const DAYS_AHEAD = 60;
/** Writing before this hour belongs to the evening before. */
const MORNING = '04:00';
const ANNOUNCED_AT = '18:00';
const DAILY = 'daily-';

export const isDailyReminder = (id: string): boolean => id.startsWith(DAILY);

const wasWrittenOn = (entries: readonly Entry[], day: string): boolean => {
  const from = phoneInstant(day, MORNING);
  const to = midnightAfter(day);
  return entries.some(({ createdAt }) => {
    const instant = Date.parse(createdAt);
    return instant >= from && instant < to;
  });
};

const dailyReminders = (
  clock: string,
  entries: readonly Entry[],
  now: number,
): Reminder[] => {
  const today = phoneDay(now);
  return Array.from({ length: DAYS_AHEAD + 1 }, (_, index) =>
    addDays(today, index),
  )
    .slice(wasWrittenOn(entries, today) ? 1 : 0)
    .map((day) => ({
      id: DAILY + day,
      at: phoneInstant(day, clock),
      title: 'A moment to write',
      body: 'Your journal is here whenever you are ready.',
    }));
};

const eveningBefore = ({ peak }: SkyEvent): number => {
  const day = phoneDay(peak);
  const sameDay = phoneInstant(day, ANNOUNCED_AT);
  return sameDay < peak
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
      at: eveningBefore(event),
      title: event.name,
      body: `${eventTime(event, hour12, 'dddd D MMMM')}. ${eventNote(event, location) ?? ''}`.trim(),
    }),
  );
  return [
    ...(reminderTime ? dailyReminders(reminderTime, entries, now) : []),
    ...announcements,
  ]
    .filter(({ at }) => at > now && at <= end)
    .sort((a, b) => a.at - b.at);
};
