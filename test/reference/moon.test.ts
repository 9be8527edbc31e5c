import {
  lunarDetailsAt,
  moonDistanceAt,
  moonLongitudeAt,
  nearestMajorPhase,
} from '@/helpers/sky/moon';
import { signsOf } from '@/helpers/sky/signs';
import { addDays } from '@/helpers/time/wallTime';
import { ZODIAC_SIGNS } from '@/types/sky';

import { degreesBetween, expectWithin, secondsFrom, table } from './tables';

test('major phases, in seconds', () => {
  expectWithin(120, table('moon-phases'), ({ utc, phase }) => {
    const { at, phaseName } = nearestMajorPhase(Date.parse(utc));
    expect(phaseName.toLowerCase().replace(' ', '_')).toBe(phase);
    expect(lunarDetailsAt(Date.parse(utc)).phaseName).toBe(phaseName);
    return secondsFrom(utc, at);
  });
});

test('illumination', () => {
  expectWithin(
    0.003,
    table('moon-illumination'),
    ({ utc, fraction }) =>
      lunarDetailsAt(Date.parse(utc)).illumination - fraction,
  );
});

test.each([
  ['up to 2050', 0.006, (utc) => utc < '2051'],
  ['after 2050', 0.03, (utc) => utc >= '2051'],
])('longitude and sign %s, in degrees', (_years, tolerance, isIn) => {
  expectWithin(
    tolerance,
    table('moon-longitude').filter(({ utc }) => isIn(utc)),
    ({ utc, longitude_deg: longitude }) => {
      const signs = [-tolerance, tolerance].map((slack) =>
        ZODIAC_SIGNS.at(Math.floor((Number(longitude) + slack) / 30) % 12),
      );
      expect(signs).toContain(lunarDetailsAt(Date.parse(utc)).moonSign);
      return degreesBetween(moonLongitudeAt(Date.parse(utc)), longitude);
    },
  );
});

test('distance, in km', () => {
  expectWithin(
    40,
    table('moon-distance'),
    ({ utc, km }) => moonDistanceAt(Date.parse(utc)) - km,
  );
});

test('each Chinese sign begins on its New Year’s Day', () => {
  const animalOn = (birthday) => signsOf({ birthday }).chinese.toLowerCase();
  expect(
    table('chinese-new-year').filter(
      ({ date, animal }) =>
        animalOn(date) !== animal || animalOn(addDays(date, -1)) === animal,
    ),
  ).toEqual([]);
});
