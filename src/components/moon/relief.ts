import type { Patch, SurfacePoint } from '@/content/moonSurface';
import { DEEP_CRATERS } from '@/content/moonSurface';
import { DEGREE } from '@/helpers/degree';

import { pathOf, seededRandom, times, travel } from './globe';

/** Degrees from the terminator at which the Sun is too high to cast shadows. */
const SHADOW_REACH = 42;
/** As a share of the crater's radius. */
const LONGEST_SHADOW = 0.8;

const random = seededRandom(1651);

const HIGHLAND_CRATERS = times(90, (): Patch => [
  ...travel([8, -52], random() * 360, 30 * Math.sqrt(random())),
  0.5 + random() ** 2,
]);

const SCATTERED_CRATERS = times(110, (): Patch => [
  random() * 160 - 80,
  random() * 150 - 75,
  0.35 + 0.6 * random() ** 2,
]);

const CRATERS = [
  ...Object.values(DEEP_CRATERS),
  ...HIGHLAND_CRATERS,
  ...SCATTERED_CRATERS,
];

/** A crescent inside the rim: on the east for side 1, on the west for -1. */
const wall = (crater: Patch, side: number, depth: number): SurfacePoint[] => {
  const rim = times(7, (step) => travel(crater, side * step * 30, crater[2]));
  const foot = rim
    .slice(1, -1)
    .map(([east, north]): SurfacePoint => [
      east + (crater[0] - east) * depth,
      north,
    ]);
  return [...rim, ...foot.reverse()];
};

/** The crater walls near the terminator, as two SVG paths. Both are empty near New and Full Moon. */
export const reliefAt = (
  phaseAngle: number,
): { shaded: string; sunlit: string } => {
  const sunEast = 180 - phaseAngle;
  const sunSide = Math.sign(sunEast);
  // Towards Full Moon each shadow hides behind the wall that casts it.
  const inView = Math.min(1, 2 * Math.abs(Math.sin(phaseAngle * DEGREE)));
  const lowLit = CRATERS.flatMap((crater) => {
    const sunHeight = 90 - Math.abs(sunEast - crater[0]);
    const depth = LONGEST_SHADOW * inView * (1 - sunHeight / SHADOW_REACH);
    return sunHeight > 0 && depth > 0.05 ? [{ crater, depth }] : [];
  });
  const walls = (side: number): string =>
    pathOf(lowLit.map(({ crater, depth }) => wall(crater, side, depth)));
  return { shaded: walls(sunSide), sunlit: walls(-sunSide) };
};
