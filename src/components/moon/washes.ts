import type { Patch, SurfacePoint } from '@/content/moonSurface';
import {
  BRIGHT_CRATERS,
  DARK_PATCHES,
  GREY_UPLANDS,
  PALE_SEAS,
  RAY_SYSTEMS,
  SEAS,
} from '@/content/moonSurface';
import { DEGREE } from '@/helpers/degree';

import type { Random } from './globe';
import { pathOf, rimOf, seededRandom, times, travel } from './globe';

/** A thin coat of paint. Several, each a little different, blur an edge without a filter. */
interface Wash {
  path: string;
  opacity: number;
}

interface Washes {
  dark: Wash[];
  bright: Wash[];
}

const nudge = (
  [east, north]: SurfacePoint,
  reach: number,
  random: Random,
): SurfacePoint => [
  east + ((random() * 2 - 1) * reach) / Math.cos(north * DEGREE),
  north + (random() * 2 - 1) * reach,
];

const roughen = (
  outline: readonly SurfacePoint[],
  reach: number,
  random: Random,
): SurfacePoint[] =>
  outline.flatMap((place, index) => {
    const next = outline[(index + 1) % outline.length];
    const middle: SurfacePoint = [
      (place[0] + next[0]) / 2,
      (place[1] + next[1]) / 2,
    ];
    return [nudge(place, reach / 2, random), nudge(middle, reach, random)];
  });

/** Moves a clockwise outline outwards by so many degrees. */
const swell = (
  outline: readonly SurfacePoint[],
  distance: number,
): SurfacePoint[] =>
  outline.map((place, index) => {
    const before = outline[(index + outline.length - 1) % outline.length];
    const after = outline[(index + 1) % outline.length];
    const eastward = (after[0] - before[0]) * Math.cos(place[1] * DEGREE);
    const heading = Math.atan2(eastward, after[1] - before[1]) / DEGREE;
    return travel(place, heading - 90, distance);
  });

const shores = (
  seas: typeof SEAS,
  margin: number,
  random: Random,
): SurfacePoint[][] =>
  Object.values(seas).map((shore) =>
    roughen(
      roughen(swell(shore, margin), 1 + Math.abs(margin) * 0.45, random),
      0.7,
      random,
    ),
  );

const blots = (
  patches: Record<string, Patch>,
  scale: number,
  random: Random,
): SurfacePoint[][] =>
  Object.values(patches).map((patch) => {
    const radius = patch[2] * scale;
    const rim = rimOf(patch, 7 + Math.round(radius), scale);
    return roughen(rim, Math.min(2.5, radius * 0.2), random);
  });

const speckles = (
  count: number,
  radius: number,
  random: Random,
): SurfacePoint[][] =>
  times(count, () => {
    const [east, north] = times(
      2,
      () => Math.asin(random() * 1.94 - 0.97) / DEGREE,
    );
    const size = radius * (0.4 + random());
    return rimOf([east, north, size], 5 + Math.round(size * 1.5)).map((place) =>
      nudge(place, size * 0.35, random),
    );
  });

const rays = (random: Random): SurfacePoint[][] =>
  Object.values(RAY_SYSTEMS).flatMap((crater) =>
    times(9, (index) => {
      const bearing = (index + random()) * 40;
      const length = crater[2] * (0.35 + 0.65 * random());
      const spread = (80 + 110 * random()) / length;
      return [
        travel(crater, bearing, crater[2] * 0.07),
        travel(crater, bearing - spread, length * 0.35),
        travel(crater, bearing - spread / 3, length * 0.7),
        travel(crater, bearing, length),
        travel(crater, bearing + spread / 3, length * 0.7),
        travel(crater, bearing + spread, length * 0.35),
      ];
    }),
  );

const wash = (opacity: number, ...outlines: SurfacePoint[][][]): Wash => ({
  path: pathOf(outlines.flat()),
  opacity,
});

const paint = (random: Random): Washes => ({
  dark: [
    wash(0.045, blots(GREY_UPLANDS, 1.2, random), speckles(45, 5, random)),
    wash(0.04, blots(GREY_UPLANDS, 0.9, random), speckles(130, 2.2, random)),
    wash(0.045, speckles(220, 1.2, random)),
    ...[2.4, 1, -0.3].map((margin) =>
      wash(0.07, shores({ ...SEAS, ...PALE_SEAS }, margin, random)),
    ),
    ...[0.4, -1].map((margin) => wash(0.085, shores(SEAS, margin, random))),
    ...[1.3, 1, 0.7].map((scale) =>
      wash(0.06, blots(DARK_PATCHES, scale, random)),
    ),
  ],
  bright: [
    wash(0.13, rays(random), blots(RAY_SYSTEMS, 0.36, random)),
    wash(0.13, rays(random), blots(BRIGHT_CRATERS, 1.5, random)),
    wash(0.14, rays(random), speckles(120, 0.6, random)),
    wash(0.2, blots(BRIGHT_CRATERS, 0.9, random)),
    wash(0.62, blots(BRIGHT_CRATERS, 0.5, random)),
  ],
});

let painted: Washes | undefined;

/** The markings that do not change with the phase, worked out when first shown. */
export const surfaceWashes = (): Washes =>
  (painted ??= paint(seededRandom(1969)));
