import { SKY_EVENT_TYPES } from '@/types/sky';

import { eventById, eventsBetween } from './events';

test.each([1900, 2027, 2100])(
  '%d has all eight types, and each event is found again by its id',
  (year) => {
    const events = eventsBetween(Date.UTC(year, 0), Date.UTC(year + 1, 0));
    expect(new Set(events.map(({ type }) => type))).toEqual(
      new Set(SKY_EVENT_TYPES),
    );
    expect(events.filter(({ zhr }) => zhr)).toHaveLength(12);
    expect(events.map(({ id }) => eventById(id))).toEqual(events);
  },
);

test('ids stay as entries have stored them', () => {
  expect(
    eventsBetween(Date.parse('2027-07-30'), Date.parse('2027-08-18')).map(
      ({ id }) => id,
    ),
  ).toEqual([
    'southern-delta-aquariids-2027-07-31',
    'new-moon-2027-08-02',
    'total-solar-eclipse-2027-08-02',
    'first-quarter-2027-08-09',
    'perseids-2027-08-13',
    'penumbral-lunar-eclipse-2027-08-17',
    'full-moon-2027-08-17',
  ]);
});

test('a solar eclipse starts when it first touches the Earth', () => {
  const { start } = eventById('total-solar-eclipse-2024-04-08');
  expect(new Date(start).toISOString()).toMatch(/^2024-04-08T15:42/);
});
