import type { ReactElement } from 'react';
import { RadialGradient, Stop } from 'react-native-svg';

import { DEGREE } from '@/helpers/degree';
import { MOON_RADIUS } from '@/helpers/sky/moonShape';

const WIDEST_DUSK = 0.42 * MOON_RADIUS;
/** Lies beyond the terminator, so that a Full Moon is lit to its limb. */
const NARROWEST_DUSK = 0.005 * MOON_RADIUS;
/** The ellipse meets the terminator here and on the equator. */
const MATCHED_LATITUDE = 64 * DEGREE;

const DUSK = [
  { across: 0, light: 0 },
  { across: 0.26, light: 0.54 },
  { across: 0.56, light: 0.85 },
  { across: 1, light: 1 },
];

interface DaylightProps {
  id: string;
  phaseAngle: number;
  color: string;
}

/** Paint that fades towards the night: an ellipse whose edge follows the terminator. */
export const Daylight = ({
  id,
  phaseAngle,
  color,
}: DaylightProps): ReactElement => {
  const sin = Math.sin(phaseAngle * DEGREE);
  const cos = Math.cos(phaseAngle * DEGREE);
  // Day lies outside the ellipse for a crescent, and inside it for a gibbous Moon.
  const dayward = cos > 0 ? 1 : -1;
  const bulgeSide = sin >= 0 ? dayward : -dayward;
  const bulge = Math.max(0.5, MOON_RADIUS * Math.abs(cos));
  const dusk = Math.max(NARROWEST_DUSK, WIDEST_DUSK * sin ** 2);

  // A gibbous Moon's ellipse must also clear the bright limb.
  const edge = (cos > 0 ? bulge : MOON_RADIUS) + dusk;
  const sag = bulge * (1 - Math.cos(MATCHED_LATITUDE));
  const stretch =
    (MOON_RADIUS * Math.sin(MATCHED_LATITUDE)) /
    Math.sqrt(sag * (2 * edge - sag));
  const radius = edge + dusk;
  const stops = DUSK.map(({ across, light }) => ({
    offset: (edge + dayward * (across * dusk - NARROWEST_DUSK)) / radius,
    light,
  })).sort((a, b) => a.offset - b.offset);

  return (
    <RadialGradient
      id={id}
      cx={0}
      cy={0}
      r={radius}
      gradientUnits="userSpaceOnUse"
      gradientTransform={`translate(${bulgeSide * (bulge - edge)} 0) scale(1 ${stretch})`}
    >
      {stops.map(({ offset, light }) => (
        <Stop
          key={light}
          offset={offset}
          stopColor={color}
          stopOpacity={light}
        />
      ))}
    </RadialGradient>
  );
};
