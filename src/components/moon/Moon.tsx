import type { ReactElement } from 'react';
import { use } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '@/theme/colors';

import { SouthernSky } from './hemisphere';

interface MoonProps {
  phaseAngle: number;
  size: number;
}

const litPath = (phaseAngle: number): string => {
  const isWaxing = phaseAngle < 180;
  const bulge = Math.cos((phaseAngle * Math.PI) / 180);
  const terminatorSweep = bulge > 0 === isWaxing ? 0 : 1;
  return `M0 -100A100 100 0 0 ${isWaxing ? 1 : 0} 0 100A${Math.abs(bulge * 100).toFixed(2)} 100 0 0 ${terminatorSweep} 0 -100Z`;
};

/** Decoration: the phase is always named beside it. */
export const Moon = ({ phaseAngle, size }: MoonProps): ReactElement => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <G transform={`rotate(${use(SouthernSky) ? 180 : 0})`}>
        <Circle r={100} fill={colors.raised} />
        <Path d={litPath(phaseAngle)} fill={colors.moon} />
      </G>
    </Svg>
  </View>
);
