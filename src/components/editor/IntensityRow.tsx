import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Dot } from '@/components/Dot';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';
import { INTENSITIES } from '@/helpers/journal/emotions';
import { capitalise } from '@/helpers/text/words';
import { emotionColors } from '@/theme/colors';
import type { EntryEmotion } from '@/types/entry';

interface IntensityRowProps extends EntryEmotion {
  onIntensity: (intensity: number) => void;
  onStar: () => void;
}

export const IntensityRow = ({
  emotion,
  intensity,
  primary,
  onIntensity,
  onStar,
}: IntensityRowProps): ReactElement => {
  const name = capitalise(emotion);
  return (
    <View className="rounded-lg bg-page px-3 pb-3">
      <View className="flex-row items-center gap-2">
        <Dot color={emotionColors[emotion]} />
        <AppText variant="label" className="flex-1">
          {name}
        </AppText>
        <Touch
          role="radio"
          aria-label={`${name} is primary`}
          aria-checked={primary}
          onPress={onStar}
          className="w-11 items-center justify-center"
        >
          <Icon
            name={primary ? 'star' : 'star-outline'}
            tone={primary ? 'link' : 'muted'}
          />
        </Touch>
      </View>
      <View
        role="radiogroup"
        aria-label={`${name} intensity`}
        className="flex-row gap-1"
      >
        {INTENSITIES.map((level) => (
          <Touch
            key={level}
            role="radio"
            aria-label={`${name} ${level}`}
            aria-checked={level === intensity}
            onPress={() => onIntensity(level)}
            className={`flex-1 items-center justify-center rounded-lg ${level === intensity ? 'bg-action' : 'bg-raised'}`}
          >
            <AppText variant="action">{level}</AppText>
          </Touch>
        ))}
      </View>
    </View>
  );
};
