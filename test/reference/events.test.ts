import LUNAR_ECLIPSES from '@/content/lunarEclipses.json';
import { METEOR_SHOWERS } from '@/content/meteorShowers';
import SOLAR_ECLIPSES from '@/content/solarEclipses.json';
import { eventsBetween } from '@/helpers/sky/events';
import { DAY } from '@/helpers/time/wallTime';

import { degreesBetween, expectWithin, secondsFrom, table } from './tables';

/** Whether these grazes happen at all depends on the model of the Earth's shadow. */
const GRAZES = ['1951-02-21', '2016-08-18', '2042-10-28'];

const eventNear = (time, name, type) =>
  eventsBetween(Date.parse(time) - 2 * DAY, Date.parse(time) + 2 * DAY, [
    type,
  ]).find((event) => event.name.toLowerCase() === name.toLowerCase());
const eclipseOf = (body, { peak_utc: time, kind }) =>
  eventNear(time, `${kind} ${body} eclipse`, `${body}_eclipse`);
const utcDay = (instant) => new Date(instant).toISOString().slice(0, 10);

test('equinoxes and solstices, in seconds', () => {
  expectWithin(180, table('seasons'), ({ utc, event }) =>
    secondsFrom(
      utc,
      eventNear(utc, event.replace('_', ' '), event.split('_')[1])?.peak,
    ),
  );
});

test('lunar eclipses: peaks in seconds, then durations in minutes', () => {
  const rows = table('lunar-eclipses').filter(
    (row) => !GRAZES.includes(utcDay(row.peak_utc)),
  );
  expect(
    LUNAR_ECLIPSES.filter(({ peak }) => !GRAZES.includes(utcDay(peak))),
  ).toHaveLength(rows.length);
  expectWithin(120, rows, (row) =>
    secondsFrom(row.peak_utc, eclipseOf('lunar', row)?.peak),
  );
  expectWithin(3, rows, (row) => {
    const { peak } = eclipseOf('lunar', row);
    const [, partial, total] = LUNAR_ECLIPSES.find(
      (each) => each.peak === peak,
    ).minutes;
    return Math.max(
      Math.abs(partial - row.partial_minutes),
      Math.abs(total - row.total_minutes),
    );
  });
});

test('solar eclipses: peaks in seconds, then places in degrees', () => {
  const rows = table('solar-eclipses').map((row, index) => ({
    ...row,
    place: SOLAR_ECLIPSES[index]?.place,
  }));
  expect(SOLAR_ECLIPSES).toHaveLength(rows.length);
  expectWithin(30, rows, (row) =>
    secondsFrom(row.peak_utc, eclipseOf('solar', row)?.peak),
  );
  expectWithin(
    0.25,
    rows.filter(({ place }) => place),
    ({ place, lat, lon }) =>
      Math.hypot(
        place[0] - lat,
        degreesBetween(place[1], lon) * Math.cos((lat * Math.PI) / 180),
      ),
  );
});

test('meteor showers have the published longitudes, windows and rates', () => {
  expect(METEOR_SHOWERS).toEqual(
    table('meteor-showers').map((row) => [
      row.name,
      Number(row.solar_longitude_j2000),
      row.active_from,
      row.active_to,
      Number(row.zhr),
    ]),
  );
});

test('meteor peaks fall on the published dates; their times, in hours', () => {
  const names = new Map(
    table('meteor-showers').map(({ code, name }) => [code, name]),
  );
  const peakOf = (row) =>
    eventNear(row.peak_date_utc, names.get(row.code), 'meteor_shower').peak;
  const rows = table('meteor-peaks');
  expect(rows.map((row) => utcDay(peakOf(row)))).toEqual(
    rows.map((row) => row.peak_date_utc),
  );
  expectWithin(
    2,
    rows.filter((row) => row.peak_utc),
    (row) => secondsFrom(row.peak_utc, peakOf(row)) / 3600,
  );
});
