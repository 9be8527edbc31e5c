import { DEGREE } from '@/helpers/degree';
import type { Settings } from '@/types/preferences';

export const MOON_RADIUS = 100;
export const MOON_VIEW_BOX = [-1, -1, 2, 2]
  .map((radii) => radii * MOON_RADIUS)
  .join(' ');

/** South of the equator the Moon is seen the other way up. */
export const isSouthern = ({ location }: Settings): boolean =>
  (location?.lat ?? 0) < 0;

/**
 * The sunlit part of the disc as seen from the north, as an SVG path around 0,0.
 * It runs down the bright limb and back up the terminator, which is half an ellipse.
 */
export const litPath = (phaseAngle: number): string => {
  const radians = phaseAngle * DEGREE;
  const litSide = Math.sin(radians) >= 0 ? 1 : -1;
  const terminatorX = litSide * MOON_RADIUS * Math.cos(radians);
  return [
    `M0 ${-MOON_RADIUS}`,
    `A${MOON_RADIUS} ${MOON_RADIUS} 0 0 ${litSide > 0 ? 1 : 0} 0 ${MOON_RADIUS}`,
    `A${Math.abs(terminatorX).toFixed(2)} ${MOON_RADIUS} 0 0 ${terminatorX > 0 ? 0 : 1} 0 ${-MOON_RADIUS}`,
    'Z',
  ].join('');
};
