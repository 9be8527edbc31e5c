import type { Patch, SurfacePoint } from '@/content/moonSurface';
import { DEGREE } from '@/helpers/degree';
import { MOON_RADIUS } from '@/helpers/sky/moonShape';

export type Random = () => number;

/** Numbers from 0 to 1, the same on every launch so that the Moon keeps its face. */
export const seededRandom = (seed: number): Random => {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
};

export const times = <Item>(
  count: number,
  make: (index: number) => Item,
): Item[] => Array.from({ length: count }, (_, index) => make(index));

/** Follows a great circle. The bearing is in degrees clockwise from north. */
export const travel = (
  [east, north]: SurfacePoint | Patch,
  bearing: number,
  distance: number,
): SurfacePoint => {
  const sinNorth = Math.sin(north * DEGREE);
  const cosNorth = Math.cos(north * DEGREE);
  const outward = Math.cos(distance * DEGREE);
  const northward = Math.sin(distance * DEGREE) * Math.cos(bearing * DEGREE);
  const eastward = Math.sin(distance * DEGREE) * Math.sin(bearing * DEGREE);
  return [
    east +
      Math.atan2(eastward, outward * cosNorth - northward * sinNorth) / DEGREE,
    Math.asin(outward * sinNorth + northward * cosNorth) / DEGREE,
  ];
};

export const rimOf = (
  patch: Patch,
  corners: number,
  scale = 1,
): SurfacePoint[] =>
  times(corners, (corner) =>
    travel(patch, (360 * corner) / corners, patch[2] * scale),
  );

/** Places on the far side are held at the limb, so nothing needs clipping. */
const project = ([east, north]: SurfacePoint): string => {
  const nearEast = Math.max(-90, Math.min(90, east));
  const x =
    MOON_RADIUS * Math.cos(north * DEGREE) * Math.sin(nearEast * DEGREE);
  const y = -MOON_RADIUS * Math.sin(north * DEGREE);
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
};

/** Many outlines as one SVG path, seen from the Earth. */
export const pathOf = (
  outlines: readonly (readonly SurfacePoint[])[],
): string =>
  outlines.map((outline) => `M${outline.map(project).join('L')}Z`).join('');
