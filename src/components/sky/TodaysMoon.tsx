import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Heading } from '@/components/Heading';
import { Moon } from '@/components/moon/Moon';
import { moonDistanceAt, phaseLabel } from '@/helpers/sky/moon';
import { countdownText } from '@/helpers/sky/moonText';
import { formatNumber, formatShare } from '@/helpers/text/words';
import type { LunarDetails } from '@/types/sky';

interface TodaysMoonProps {
  moon: LunarDetails;
  now: number;
  size: number;
}

export const TodaysMoon = ({
  moon,
  now,
  size,
}: TodaysMoonProps): ReactElement => {
  const figures = {
    Illuminated: formatShare(moon.illumination),
    'Moon sign': moon.moonSign,
    Distance: `${formatNumber(moonDistanceAt(now))} km`,
  };
  return (
    <View className="items-center gap-3">
      <Moon phaseAngle={moon.phaseAngle} size={size} />
      <View className="gap-0.5">
        <Heading variant="title" className="text-center">
          {phaseLabel(moon.phaseName)}
        </Heading>
        <AppText variant="small" tone="muted" className="text-center">
          {countdownText(now)}
        </AppText>
      </View>
      <View className="w-full flex-row flex-wrap gap-2">
        {Object.entries(figures).map(([name, value]) => (
          <View key={name} accessible className="min-w-20 grow items-center">
            <AppText variant="label">{value}</AppText>
            <AppText variant="caption" tone="muted">
              {name}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};
