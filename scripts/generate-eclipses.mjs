// Finding one eclipse takes a phone up to 30 ms, so they are found here, once.
import {
  AngleBetween,
  Body,
  GeoMoon,
  GeoVector,
  KM_PER_AU,
  NextGlobalSolarEclipse,
  NextLunarEclipse,
  RAD2DEG,
  Search,
  SearchGlobalSolarEclipse,
  SearchLunarEclipse,
} from 'astronomy-engine';

import { writeTable } from './write-table.mjs';

const FROM = new Date('1900-01-01');
const TO = new Date('2101-01-01');

// astronomy-engine calls a hybrid eclipse total, and one whose axis misses the Earth partial.
// These kinds are from Eclipse Predictions by Fred Espenak and Jean Meeus (NASA's GSFC).
const DAYS_BY_KIND = {
  hybrid: [
    '1908-12-23',
    '1909-06-17',
    '1912-04-17',
    '1930-04-28',
    '1986-10-03',
    '1987-03-29',
    '2005-04-08',
    '2013-11-03',
    '2023-04-20',
    '2031-11-14',
    '2049-11-25',
    '2050-05-20',
    '2067-12-06',
  ],
  total: ['1928-05-19', '1957-10-23', '1967-11-02', '2043-04-09'],
  annular: ['1950-03-18', '1957-04-30', '2014-04-29', '2043-10-03'],
};

const findAll = (search, next) => {
  const found = [];
  for (let one = search(FROM); one.peak.date < TO; one = next(one.peak))
    found.push(one);
  return found;
};

const peakOf = ({ peak }) => Math.round(peak.date.getTime() / 1000) * 1000;
const minutesOf = (semiDuration) => Math.round(semiDuration * 2);

const lunarRow = (eclipse) => ({
  peak: peakOf(eclipse),
  kind: eclipse.kind,
  minutes: [eclipse.sd_penum, eclipse.sd_partial, eclipse.sd_total].map(
    minutesOf,
  ),
});

const RADII_IN_KM = { sun: 695_700, moon: 1737.4, earth: 6371 };

/** Degrees by which the Moon's penumbra misses the Earth. */
const penumbraGap = (time) => {
  const [sun, moon] = [GeoVector(Body.Sun, time, true), GeoMoon(time)];
  const seenAt = (radius, body) =>
    (RAD2DEG * radius) / (body.Length() * KM_PER_AU);
  return (
    AngleBetween(sun, moon) -
    seenAt(RADII_IN_KM.moon + RADII_IN_KM.earth, moon) -
    seenAt(RADII_IN_KM.sun - RADII_IN_KM.earth, sun)
  );
};

/** From the first contact anywhere on Earth to the last. */
const solarMinutes = ({ peak }) => {
  const end = Search(penumbraGap, peak, peak.AddDays(0.2));
  return minutesOf((end.ut - peak.ut) * 24 * 60);
};

const solarRow = (eclipse) => {
  const day = eclipse.peak.date.toISOString().slice(0, 10);
  return {
    peak: peakOf(eclipse),
    kind:
      Object.keys(DAYS_BY_KIND).find((kind) =>
        DAYS_BY_KIND[kind].includes(day),
      ) ?? eclipse.kind,
    minutes: solarMinutes(eclipse),
    place:
      eclipse.latitude === undefined
        ? null
        : [eclipse.latitude, eclipse.longitude].map((degrees) =>
            Number(degrees.toFixed(2)),
          ),
  };
};

writeTable(
  'lunarEclipses',
  findAll(SearchLunarEclipse, NextLunarEclipse).map(lunarRow),
);
writeTable(
  'solarEclipses',
  findAll(SearchGlobalSolarEclipse, NextGlobalSolarEclipse).map(solarRow),
);
