import { skyDayAt } from '@/helpers/sky/riseSet';

import { expectWithin, secondsFrom, table } from './tables';

const courseOf = ({ body, lat, lon, tz = 'UTC' }, day) =>
  skyDayAt({ lat: Number(lat), lon: Number(lon), tz }, day).courses.find(
    (course) => course.body.toLowerCase() === body,
  );

test.each([
  ['up to 61°', 60, (lat) => Math.abs(lat) <= 61],
  ['beyond 61°', 120, (lat) => Math.abs(lat) > 61],
])('rise and set %s, in seconds', (_latitudes, tolerance, isIn) => {
  expectWithin(
    tolerance,
    table('rise-set').filter(({ lat }) => isIn(lat)),
    (row) => {
      const days = [-tolerance, tolerance].map((slack) =>
        new Date(Date.parse(row.utc) + slack * 1000).toISOString().slice(0, 10),
      );
      const errors = [...new Set(days)]
        .flatMap((day) => courseOf(row, day).crossings)
        .filter(({ kind }) => kind === row.event)
        .map(({ at }) => Math.abs(secondsFrom(row.utc, at)));
      return Math.min(...errors);
    },
  );
});

test('polar days, clock changes and days with two rises or none, in seconds', () => {
  expectWithin(60, table('edge-days'), (row) => {
    const { crossings, up } = courseOf(row, row.local_date);
    const expected = row.expected.split(';').map((event) => event.split('='));
    const kinds = crossings.map(({ kind }) => kind);
    expect(
      kinds.length ? kinds : [up.length ? 'always_up' : 'always_down'],
    ).toEqual(expected.map(([kind]) => kind));
    return Math.max(
      0,
      ...crossings.map(({ at }, index) =>
        Math.abs(secondsFrom(expected[index][1], at)),
      ),
    );
  });
});
