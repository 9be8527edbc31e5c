import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Dot } from '@/components/Dot';
import { Icon } from '@/components/Icon';
import { Moon } from '@/components/moon/Moon';
import { pointAt } from '@/helpers/insights/wheel';
import { centreAngleOf } from '@/helpers/sky/moon';
import { emotionColors } from '@/theme/colors';
import { PHASE_NAMES } from '@/types/sky';

const LINE = 'h-2 rounded-full bg-handle';

export const WritingPicture = (): ReactElement => (
  <View className="w-56 gap-3 rounded-2xl border border-line bg-panel p-5">
    <View className="mb-1 flex-row items-center gap-4">
      <Moon phaseAngle={130} size={64} />
      <View className="flex-1 gap-2.5">
        <View className="h-2.5 rounded-full bg-soft" />
        <View className={`${LINE} w-2/3`} />
      </View>
    </View>
    <View className={LINE} />
    <View className={`${LINE} w-3/4`} />
    <View className="gap-2.5 border-l-[3px] border-chart py-1 pl-3">
      <View className="h-2 rounded-full bg-chart" />
      <View className="h-2 w-1/2 rounded-full bg-chart" />
    </View>
    <View className="h-5 w-0.5 bg-link" />
  </View>
);

interface PlacedProps {
  angle: number;
  radius: number;
  children: ReactElement;
}

const Placed = ({ angle, radius, children }: PlacedProps): ReactElement => {
  const { x, y } = pointAt(angle, radius);
  return (
    <View
      className="absolute"
      style={{ transform: [{ translateX: x }, { translateY: y }] }}
    >
      {children}
    </View>
  );
};

/** Successive turns of this angle scatter dots evenly, as in a sunflower. */
const GOLDEN_ANGLE = 137.5;
const DOT_COLORS = [emotionColors, emotionColors].flatMap(
  Object.values<string>,
);

export const WheelPicture = (): ReactElement => (
  <View className="h-44 w-44 items-center justify-center rounded-full border border-handle">
    <View className="h-12 w-12 rounded-full border border-handle" />
    {PHASE_NAMES.map(centreAngleOf).map((angle) => (
      <Placed key={angle} angle={angle} radius={108}>
        <Moon phaseAngle={angle} size={22} />
      </Placed>
    ))}
    {DOT_COLORS.map((color, index) => (
      <Placed key={index} angle={index * GOLDEN_ANGLE} radius={37 + index * 2}>
        <Dot color={color} />
      </Placed>
    ))}
  </View>
);

export const PrivacyPicture = (): ReactElement => (
  <View className="h-56 w-32 items-center justify-center gap-4 rounded-3xl border-2 border-handle bg-panel">
    <Moon phaseAngle={50} size={72} />
    <Icon name="lock-outline" size={32} tone="link" />
    <View className="flex-row gap-2">
      {[1, 2, 3, 4].map((digit) => (
        <View key={digit} className="h-2.5 w-2.5 rounded-full bg-soft" />
      ))}
    </View>
  </View>
);
