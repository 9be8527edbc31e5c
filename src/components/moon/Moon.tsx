import type { ReactElement } from 'react';
import { memo, use } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { litPath, MOON_RADIUS, MOON_VIEW_BOX } from '@/helpers/sky/moonShape';
import { moonColors } from '@/theme/moonColors';

import { SouthernSky } from './hemisphere';
import { MoonFace } from './MoonFace';

/** Below this size the seas would only smudge the phase. */
const SMALLEST_FACE = 56;

interface MoonProps {
  phaseAngle: number;
  size: number;
}

/** Decoration: the phase is always named beside it. */
export const Moon = memo(({ phaseAngle, size }: MoonProps): ReactElement => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox={MOON_VIEW_BOX}>
      <G testID="moon" transform={`rotate(${use(SouthernSky) ? 180 : 0})`}>
        {size >= SMALLEST_FACE ? (
          <MoonFace phaseAngle={phaseAngle} />
        ) : (
          <>
            <Circle r={MOON_RADIUS} fill={moonColors.glyphEarthshine} />
            <Path d={litPath(phaseAngle)} fill={moonColors.sunlit} />
          </>
        )}
      </G>
    </Svg>
  </View>
));

Moon.displayName = 'Moon';
