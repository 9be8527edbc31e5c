import { eventsBetween, eventsShownSince } from '@/helpers/sky/events';
import { lunarDetailsAt } from '@/helpers/sky/moon';
import { addDays, DAY, phoneDay, phoneInstant } from '@/helpers/time/wallTime';
import type { SkyEventType } from '@/types/sky';
import { SKY_EVENT_TYPES } from '@/types/sky';
import type { Snapshot, SnapshotDay, SnapshotEvent } from '@/types/snapshot';

const DAYS = 60;
/** Over a lunar cycle further, so that the last day has a full and a new moon ahead. */
const EVENT_DAYS = DAYS + 40;
/** The second shower to come is always less than 140 days away. */
const SHOWER_DAYS = DAYS + 140;
const DAYS_A_SLICE = 10;

/** With one every fortnight, quarters would crowd out the rarer events. */
const LISTED_TYPES = SKY_EVENT_TYPES.filter((type) => type !== 'quarter');

const moonsFrom = (firstDay: string): SnapshotDay[] =>
  Array.from({ length: DAYS_A_SLICE }, (_, index) => {
    const day = addDays(firstDay, index);
    const { phaseAngle, phaseName, illumination } = lunarDetailsAt(
      phoneInstant(day, '12:00'),
    );
    return { day, phaseAngle, phaseName, illumination };
  });

const eventsFrom = (start: number, types: SkyEventType[]): SnapshotEvent[] =>
  eventsBetween(start, start + DAYS_A_SLICE * DAY, types).map(
    ({ type, name, peak, zhr }) => ({ type, name, peak, zhr }),
  );

/** The sky for 60 days from the phone's today, worked out in slices with a `pause` before each. */
export const buildSnapshot = async (
  now: number,
  { isSouthern, hour12 }: Pick<Snapshot, 'isSouthern' | 'hour12'>,
  pause: () => Promise<void>,
): Promise<Snapshot> => {
  const today = phoneDay(now);
  const days: SnapshotDay[] = [];
  const events: SnapshotEvent[] = [];
  for (let ahead = 0; ahead < SHOWER_DAYS; ahead += DAYS_A_SLICE) {
    await pause();
    events.push(
      ...eventsFrom(
        eventsShownSince(now) + ahead * DAY,
        ahead < EVENT_DAYS ? LISTED_TYPES : ['meteor_shower'],
      ),
    );
    if (ahead < DAYS) days.push(...moonsFrom(addDays(today, ahead)));
  }
  return { isSouthern, hour12, days, events };
};
