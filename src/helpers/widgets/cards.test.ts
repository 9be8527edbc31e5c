import { DAY, phoneInstant } from '@/helpers/time/wallTime';
import { WIDGET_NAMES } from '@/types/snapshot';

import { cardAt, spokenCard } from './cards';
import { buildSnapshot } from './snapshot';

const snapshotAt = (now) =>
  buildSnapshot(now, { isSouthern: false, hour12: false }, async () => {});

const cardOn = async (name, time) =>
  cardAt(name, await snapshotAt(Date.parse(time)), Date.parse(time));

test('every widget is full to the last minute of a snapshot, whichever day it was made', async () => {
  for (let day = 0; day < 366; day += 1) {
    const snapshot = await snapshotAt(Date.UTC(2027, 0) + day * DAY);
    const end = phoneInstant(snapshot.days.at(-1).day, '23:59');

    expect(
      WIDGET_NAMES.map((name) => cardAt(name, snapshot, end).rows.length),
    ).toEqual([1, 1, 2, 2]);
  }
});

test.each([
  ['2027-01-20T23:59Z', 'In 2 days'],
  ['2027-01-21T00:00Z', 'Tomorrow'],
  ['2027-01-21T23:59Z', 'Tomorrow'],
  ['2027-01-22T00:00Z', 'Today'],
])('at %s the full moon is “%s”', async (time, headline) => {
  expect((await cardOn('NextFullMoon', time)).rows).toMatchObject([
    { headline },
  ]);
});

test('a shower stays until the night of its peak is over', async () => {
  const night = await cardOn('MeteorShowers', '2027-08-14T03:59+01:00');
  const morning = await cardOn('MeteorShowers', '2027-08-14T04:00+01:00');

  expect(night.rows[0]).toMatchObject({
    headline: 'Perseids',
    countdown: 'Tonight',
  });
  expect(morning.rows[0].headline).toBe('Draconids');
});

test('a list is read aloud in the order of its rows', async () => {
  expect(spokenCard(await cardOn('UpcomingEvents', '2027-03-19T12:00Z'))).toBe(
    'Upcoming Events. March equinox. Tomorrow. Sat 20 Mar, 20:25. Full Moon. In 3 days. Mon 22 Mar, 10:44',
  );
});

test('a clock set before the snapshot’s first day shows no sky', async () => {
  const now = Date.UTC(2027, 0, 18);

  expect(cardAt('MoonToday', await snapshotAt(now), now - 1)).toEqual({
    title: 'Moon Today',
    rows: [{ headline: 'Open Earthshine', detail: 'to update the sky' }],
  });
});
