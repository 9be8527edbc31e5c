import type { ReactElement } from 'react';
import { useId } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { DEGREE } from '@/helpers/degree';
import { litPath, MOON_RADIUS } from '@/helpers/sky/moonShape';
import { moonColors } from '@/theme/moonColors';

import { Daylight } from './Daylight';
import { reliefAt } from './relief';
import { surfaceWashes } from './washes';

/** Degrees that the fade reaches into the night, so that the eye finds the terminator in its true place. */
const TWILIGHT = 5;

interface MoonFaceProps {
  phaseAngle: number;
}

/** The markings are translucent and lie over the light, so one set serves day and night. */
export const MoonFace = ({ phaseAngle }: MoonFaceProps): ReactElement => {
  // In a browser ids span the page, and a gradient on a hidden screen paints nothing.
  const id = useId().replace(/\W/g, '');
  const { dark, bright } = surfaceWashes();
  const softAngle = phaseAngle + TWILIGHT * Math.sin(phaseAngle * DEGREE);
  const relief = reliefAt(phaseAngle);

  return (
    <>
      <Defs>
        <RadialGradient id={`earthshine${id}`}>
          <Stop offset={0.6} stopColor={moonColors.earthshine} />
          <Stop offset={1} stopColor={moonColors.earthshineLimb} />
        </RadialGradient>
        <Daylight
          id={`day${id}`}
          phaseAngle={softAngle}
          color={moonColors.sunlit}
        />
        <Daylight
          id={`glint${id}`}
          phaseAngle={softAngle}
          color={moonColors.highlight}
        />
      </Defs>
      <Circle r={MOON_RADIUS} fill={`url(#earthshine${id})`} />
      <Path d={litPath(softAngle)} fill={`url(#day${id})`} />
      {dark.map(({ path, opacity }, index) => (
        <Path
          key={index}
          d={path}
          fill={moonColors.sea}
          fillOpacity={opacity}
        />
      ))}
      {bright.map(({ path, opacity }, index) => (
        <Path
          key={index}
          d={path}
          fill={`url(#glint${id})`}
          fillOpacity={opacity}
        />
      ))}
      {relief.shaded !== '' && (
        <>
          <Path d={relief.shaded} fill={moonColors.shadow} fillOpacity={0.28} />
          <Path
            d={relief.sunlit}
            fill={`url(#glint${id})`}
            fillOpacity={0.42}
          />
        </>
      )}
    </>
  );
};
