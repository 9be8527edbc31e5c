import { EclipticGeoMoon, KM_PER_AU, MoonPhase } from 'astronomy-engine';

import { DEGREE } from '@/helpers/degree';
import { memoize } from '@/helpers/memoize';
import { DAY } from '@/helpers/time/wallTime';
import type { LunarDetails, MajorPhase, PhaseName } from '@/types/sky';
import { PHASE_NAMES, ZODIAC_SIGNS } from '@/types/sky';

const PHASE_WIDTH = 360 / PHASE_NAMES.length;
const MEAN_CYCLE = 29.530588861 * DAY;
const MEAN_QUARTER = MEAN_CYCLE / 4;
const FIRST_NEW_MOON_OF_2000 = Date.UTC(2000, 0, 6, 18, 14);
const SECANT_STEPS = 3;

/** Each name covers 45° centred on its phase, including the lower edge. */
export const phaseNameOf = (phaseAngle: number): PhaseName =>
  PHASE_NAMES[Math.round(phaseAngle / PHASE_WIDTH) % PHASE_NAMES.length];

export const centreAngleOf = (phaseName: PhaseName): number =>
  PHASE_NAMES.indexOf(phaseName) * PHASE_WIDTH;

/** Degrees between two phase angles, the short way round. */
export const phaseGap = (a: number, b: number): number => {
  const gap = Math.abs(a - b);
  return Math.min(gap, 360 - gap);
};

/** The name that screens show. */
export const phaseLabel = (phaseName: PhaseName): string =>
  phaseName === 'New' || phaseName === 'Full' ? `${phaseName} Moon` : phaseName;

export const phaseAngleAt = (instant: number): number =>
  MoonPhase(new Date(instant));

/** Tropical ecliptic longitude, in degrees. */
export const moonLongitudeAt = (instant: number): number =>
  EclipticGeoMoon(new Date(instant)).lon;

/** Kilometres from the Earth's centre to the Moon's. */
export const moonDistanceAt = (instant: number): number =>
  EclipticGeoMoon(new Date(instant)).dist * KM_PER_AU;

export const lunarDetailsAt = (instant: number): LunarDetails => {
  const phaseAngle = phaseAngleAt(instant);
  const longitude = moonLongitudeAt(instant);
  return {
    phaseAngle,
    phaseName: phaseNameOf(phaseAngle),
    illumination: (1 - Math.cos(phaseAngle * DEGREE)) / 2,
    moonSign: ZODIAC_SIGNS[Math.floor(longitude / 30) % ZODIAC_SIGNS.length],
  };
};

/**
 * The instant of a major phase, numbered from the first New Moon of 2000. Secant
 * steps from its mean time land within a second, at a third of the cost of
 * `SearchMoonQuarter`, and give every screen the same instant.
 */
const quarterInstant = memoize((quarter: number) => {
  const degreesPast = (instant: number): number => {
    const turns = phaseAngleAt(instant) / 360 - quarter / 4;
    return (turns - Math.round(turns)) * 360;
  };
  let instant = FIRST_NEW_MOON_OF_2000 + quarter * MEAN_QUARTER;
  let last: { instant: number; past: number } | undefined;
  for (let step = 0; step < SECANT_STEPS; step += 1) {
    const past = degreesPast(instant);
    const timePerDegree = last
      ? (instant - last.instant) / (past - last.past)
      : MEAN_CYCLE / 360;
    last = { instant, past };
    instant -= past * timePerDegree;
    if (Math.abs(instant - last.instant) < 1000) break;
  }
  return Math.round(instant);
});

const quarterName = (quarter: number): PhaseName =>
  PHASE_NAMES[(((quarter % 4) + 4) % 4) * 2];

const majorPhase = (quarter: number): MajorPhase => ({
  phaseName: quarterName(quarter),
  at: quarterInstant(quarter),
});

/** A true phase comes less than a day from its mean time, so none before this one is still to come. */
const firstQuarterNear = (instant: number): number =>
  Math.ceil((instant - DAY - FIRST_NEW_MOON_OF_2000) / MEAN_QUARTER);

/** Those in [from, to), in order. A phase that is not wanted costs nothing. */
export const majorPhasesBetween = (
  from: number,
  to: number,
  isWanted: (phaseName: PhaseName) => boolean,
): MajorPhase[] => {
  const first = firstQuarterNear(from);
  const length = firstQuarterNear(to + 2 * DAY) - first;
  return Array.from({ length }, (_, index) => first + index)
    .filter((quarter) => isWanted(quarterName(quarter)))
    .map(majorPhase)
    .filter(({ at }) => at >= from && at < to);
};

export const nextMajorPhase = (instant: number): MajorPhase => {
  const quarter = firstQuarterNear(instant);
  return majorPhase(quarterInstant(quarter) > instant ? quarter : quarter + 1);
};

export const nearestMajorPhase = (instant: number): MajorPhase => {
  // Major phases lie 6.5 to 8.3 days apart, so the nearest is one of these two.
  const first = nextMajorPhase(instant - 5 * DAY);
  const second = nextMajorPhase(first.at + DAY);
  return Math.abs(first.at - instant) <= Math.abs(second.at - instant)
    ? first
    : second;
};

/** Numbers the cycles from one exact New Moon to the next; 0 began on 6 January 2000. */
export const cycleNumber = (instant: number, phaseAngle: number): number =>
  Math.round(
    (instant - FIRST_NEW_MOON_OF_2000) / MEAN_CYCLE - phaseAngle / 360,
  );
