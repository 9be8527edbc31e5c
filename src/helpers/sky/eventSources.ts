import { SearchSunLongitude } from 'astronomy-engine';

import LUNAR_ECLIPSES from '@/content/lunarEclipses.json';
import { METEOR_SHOWERS } from '@/content/meteorShowers';
import SOLAR_ECLIPSES from '@/content/solarEclipses.json';
import { memoize } from '@/helpers/memoize';
import { capitalise } from '@/helpers/text/words';
import { DAY, dayOf, MINUTE, wallTimeAt } from '@/helpers/time/wallTime';
import type { PhaseName, SkyEvent, SkyEventType } from '@/types/sky';

import { majorPhasesBetween, phaseLabel } from './moon';

/** Gives at least its events of those types that peak in [from, to), in any order. */
type EventSource = (
  from: number,
  to: number,
  types: readonly SkyEventType[],
) => SkyEvent[];

const YEAR = 365.2422 * DAY;
/** Degrees a year by which the equinox of date moves away from that of J2000. */
const PRECESSION = 0.0139697;

/** In the order of the Sun's longitude, 90° apart from 0°. */
const SEASONS = [
  ['March', 'equinox'],
  ['June', 'solstice'],
  ['September', 'equinox'],
  ['December', 'solstice'],
] as const;

export const utcDay = (instant: number): string =>
  dayOf(wallTimeAt(instant, 0));

/** Entries store the id, which is made of the name and the UTC date: `full-moon-2027-01-22`. */
const eventAt = (type: SkyEventType, name: string, peak: number): SkyEvent => ({
  id: `${name.toLowerCase().replace(/ /g, '-')}-${utcDay(peak)}`,
  type,
  start: peak,
  peak,
  end: null,
  name,
  zhr: null,
});

const phaseEventType = (phaseName: PhaseName): SkyEventType => {
  if (phaseName === 'New') return 'new_moon';
  return phaseName === 'Full' ? 'full_moon' : 'quarter';
};

const phases: EventSource = (from, to, types) =>
  majorPhasesBetween(from, to, (phaseName) =>
    types.includes(phaseEventType(phaseName)),
  ).map(({ phaseName, at }) =>
    eventAt(phaseEventType(phaseName), phaseLabel(phaseName), at),
  );

const eclipseAt = (
  body: 'lunar' | 'solar',
  { peak, kind }: { peak: number; kind: string },
  minutes: number,
): SkyEvent => ({
  ...eventAt(`${body}_eclipse`, `${capitalise(kind)} ${body} eclipse`, peak),
  start: peak - (minutes / 2) * MINUTE,
  end: peak + (minutes / 2) * MINUTE,
});

const eclipses: EventSource = (from, to) => {
  const isInRange = ({ peak }: { peak: number }): boolean =>
    peak >= from && peak < to;
  return [
    ...LUNAR_ECLIPSES.filter(isInRange).map(
      ({ minutes: [penumbral], ...row }) => eclipseAt('lunar', row, penumbral),
    ),
    ...SOLAR_ECLIPSES.filter(isInRange).map((row) =>
      eclipseAt('solar', row, row.minutes),
    ),
  ];
};

/** When, in this year, the Sun reaches a longitude of date. */
const sunReaches = (longitude: number, year: number): number => {
  // The Sun stands near 280° as a year opens, and is never five days off an even pace.
  const estimate = Date.UTC(year, 0) + (((longitude + 80) % 360) / 360) * YEAR;
  const time = SearchSunLongitude(longitude, new Date(estimate - 7 * DAY), 14);
  if (!time) throw new Error(`The Sun misses ${longitude}° in ${year}.`);
  return time.date.getTime();
};

const seasonsAndShowersOf = memoize((year: number) => [
  ...SEASONS.map(([month, type], index) =>
    eventAt(type, `${month} ${type}`, sunReaches(index * 90, year)),
  ),
  ...METEOR_SHOWERS.map(([name, longitude, activeFrom, activeTo, zhr]) => {
    const end = Date.parse(`${year}-${activeTo}T23:59:59Z`);
    const ofDate = longitude + ((end - Date.UTC(2000, 0)) / YEAR) * PRECESSION;
    const firstYear = activeFrom > activeTo ? year - 1 : year;
    return {
      ...eventAt('meteor_shower', name, sunReaches(ofDate, year)),
      start: Date.parse(`${firstYear}-${activeFrom}`),
      end,
      zhr,
    };
  }),
]);

const seasonsAndShowers: EventSource = (from, to) => {
  const first = new Date(from).getUTCFullYear();
  const length = new Date(to - 1).getUTCFullYear() - first + 1;
  return Array.from({ length }, (_, index) =>
    seasonsAndShowersOf(first + index),
  ).flat();
};

export const EVENT_SOURCES: Record<SkyEventType, EventSource> = {
  full_moon: phases,
  new_moon: phases,
  quarter: phases,
  lunar_eclipse: eclipses,
  solar_eclipse: eclipses,
  meteor_shower: seasonsAndShowers,
  equinox: seasonsAndShowers,
  solstice: seasonsAndShowers,
};
