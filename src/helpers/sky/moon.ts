import {
  EclipticGeoMoon,
  MoonPhase,
  SearchMoonQuarter,
} from 'astronomy-engine';

import { DAY } from '@/helpers/time/wallTime';
import type { LunarDetails, MajorPhase, PhaseName } from '@/types/sky';
import { PHASE_NAMES, ZODIAC_SIGNS } from '@/types/sky';

const PHASE_WIDTH = 360 / PHASE_NAMES.length;
const MEAN_CYCLE = 29.530588861 * DAY;
const FIRST_NEW_MOON_OF_2000 = Date.UTC(2000, 0, 6, 18, 14);

/** Each name covers 45° centred on its phase, including the lower edge. */
export const phaseNameOf = (phaseAngle: number): PhaseName =>
  PHASE_NAMES[Math.round(phaseAngle / PHASE_WIDTH) % PHASE_NAMES.length];

export const centreAngleOf = (phaseName: PhaseName): number =>
  PHASE_NAMES.indexOf(phaseName) * PHASE_WIDTH;

/** The name that screens show. */
export const phaseLabel = (phaseName: PhaseName): string =>
  phaseName === 'New' || phaseName === 'Full' ? `${phaseName} Moon` : phaseName;

export const phaseAngleAt = (instant: number): number =>
  MoonPhase(new Date(instant));

export const lunarDetailsAt = (instant: number): LunarDetails => {
  const phaseAngle = phaseAngleAt(instant);
  const longitude = EclipticGeoMoon(new Date(instant)).lon;
  return {
    phaseAngle,
    phaseName: phaseNameOf(phaseAngle),
    illumination: (1 - Math.cos((phaseAngle * Math.PI) / 180)) / 2,
    moonSign: ZODIAC_SIGNS[Math.floor(longitude / 30) % ZODIAC_SIGNS.length],
  };
};

export const nextMajorPhase = (instant: number): MajorPhase => {
  const { quarter, time } = SearchMoonQuarter(new Date(instant));
  return { phaseName: PHASE_NAMES[quarter * 2], at: time.date.getTime() };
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
