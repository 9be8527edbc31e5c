import moment from 'moment-timezone';

import { phoneInstant, phoneTime } from '@/helpers/time/wallTime';

import { buttons, moveAppTo, openApp, press, sees, wait } from './support/app';
import { disk } from './support/disk';
import { writeEntry } from './support/editor';
import { notifications } from './support/notifications';
import { zoneSetting } from './support/zone';

const flyTo = async (zone) => {
  await moveAppTo('background');
  zoneSetting.name = zone;
  await wait(1000);
  await moveAppTo('active');
  await wait();
};

test('a launch at home reads no zone data', async () => {
  const reads = ['zone', 'names'].map((call) => jest.spyOn(moment.tz, call));
  await openApp();
  expect(sees('Monday 18 January')).toBe(true);
  expect(reads.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

test('after a flight, Home and a new entry take the new zone', async () => {
  await openApp();
  await flyTo('Asia/Tokyo');
  expect(sees('Tuesday 19 January')).toBe(true);

  await writeEntry('Landed.');
  expect(disk.read('earthshine:page').flat()[0].entryAt).toMatch(
    /^2027-01-19T06:10:\d\d\+09:00$/,
  );
});

test('after a flight, reminders follow the new zone and its clock change', async () => {
  notifications.isAllowed = true;
  await openApp({ settings: { reminderTime: '20:00' } });
  await flyTo('America/New_York');

  const times = [...notifications.pending.values()].map(({ trigger }) =>
    new Date(trigger.date).toISOString(),
  );
  expect([times[0], times.at(-1)]).toEqual([
    '2027-01-19T01:00:00.000Z',
    '2027-03-19T00:00:00.000Z',
  ]);
});

test('an open Calendar moves its phases to the new zone’s days', async () => {
  await openApp({ url: '/calendar' });
  await flyTo('Pacific/Auckland');
  expect(buttons(/exact/)).toEqual(['8', '16', '23', '29']);

  await press('Year', 'tab');
  expect(sees('Sat 23 Jan, 01:18')).toBe(true);
  await flyTo('Europe/Lisbon');
  expect(sees('Fri 22 Jan, 12:18')).toBe(true);
});

test.each([
  ['skipped', '2027-03-14', '02:30', '2027-03-14T03:30:00-04:00'],
  ['repeated', '2027-11-07', '01:30', '2027-11-07T01:30:00-04:00'],
  ['later', '2027-11-07', '02:00', '2027-11-07T02:00:00-05:00'],
])(
  'a %s time at a clock change reads as in `Date`',
  async (_, day, clock, time) => {
    await openApp();
    await flyTo('America/New_York');
    expect(phoneTime(phoneInstant(day, clock))).toBe(time);
  },
);

test('a zone that the tables lack leaves the clock as it was', async () => {
  await openApp();
  await flyTo('GMT+09:00');
  expect(sees('Monday 18 January')).toBe(true);
});
