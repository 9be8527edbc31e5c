import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChipRow } from '@/components/ChipRow';
import { EmotionChip } from '@/components/journal/EmotionChip';
import {
  withEmotionToggled,
  withIntensity,
  withPrimary,
} from '@/helpers/journal/emotions';
import { MAX_EMOTIONS } from '@/helpers/journal/rules';
import type { EntryEmotion } from '@/types/entry';
import { EMOTIONS } from '@/types/entry';

import { IntensityRow } from './IntensityRow';

const SLOTS = ['The main feeling', 'A second, if you like', 'And a third'];

interface EmotionPickerProps {
  chosen: readonly EntryEmotion[];
  onChange: (emotions: EntryEmotion[]) => void;
}

export const EmotionPicker = ({
  chosen,
  onChange,
}: EmotionPickerProps): ReactElement => (
  <>
    <AppText variant="small" tone="muted">
      Choose up to three, each from 1 (faint) to 5 (strong). The starred one
      colours this entry on the Wheel.
    </AppText>
    <ChipRow>
      {EMOTIONS.map((emotion) => {
        const isChosen = chosen.some((each) => each.emotion === emotion);
        return (
          <EmotionChip
            key={emotion}
            emotion={emotion}
            role="checkbox"
            chosen={isChosen}
            disabled={!isChosen && chosen.length >= MAX_EMOTIONS}
            onPress={() => onChange(withEmotionToggled(chosen, emotion))}
          />
        );
      })}
    </ChipRow>
    {chosen.map((each) => (
      <IntensityRow
        key={each.emotion}
        {...each}
        onIntensity={(intensity) =>
          onChange(withIntensity(chosen, each.emotion, intensity))
        }
        onStar={() => onChange(withPrimary(chosen, each.emotion))}
      />
    ))}
    {SLOTS.slice(chosen.length).map((slot) => (
      <View
        key={slot}
        aria-hidden
        className="min-h-24 justify-center rounded-lg border border-dashed border-line"
      >
        <AppText variant="small" tone="muted" className="text-center">
          {slot}
        </AppText>
      </View>
    ))}
  </>
);
