import { eventsBetween } from '@/helpers/sky/events';
import { DAY } from '@/helpers/time/wallTime';
import { snapshotSchema } from '@/types/snapshot';

import { buildSnapshot } from './snapshot';

const snapshotAt = (time) =>
  buildSnapshot(
    Date.parse(time),
    { isSouthern: true, hour12: false },
    async () => {},
  );

test('holds 60 days from the phone’s date, not from UTC’s', async () => {
  const { days } = await snapshotAt('2027-09-30T23:30Z');

  expect(new Set(days.map(({ day }) => day)).size).toBe(60);
  expect([days[0].day, days.at(-1).day]).toEqual(['2027-10-01', '2027-11-29']);
});

test('slicing loses and repeats no event', async () => {
  const start = Date.parse('2027-01-18T00:00Z');
  const whole = eventsBetween(start, start + 90 * DAY)
    .filter(({ type }) => type !== 'quarter')
    .map(({ peak }) => peak);
  const { events } = await snapshotAt('2027-01-18T21:10Z');

  expect(events.slice(0, whole.length).map(({ peak }) => peak)).toEqual(whole);
});

test('comes back from storage as it went in', async () => {
  const snapshot = await snapshotAt('2027-01-18T21:10Z');

  expect(snapshotSchema.parse(JSON.parse(JSON.stringify(snapshot)))).toEqual(
    snapshot,
  );
});
