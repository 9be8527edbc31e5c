import type { ComponentProps, ReactElement } from 'react';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Choices } from '@/components/Choices';
import { Wheel } from '@/components/patterns/Wheel';
import type { TimeFrame } from '@/helpers/insights/wheel';
import { entriesOnWheel, TIME_FRAMES } from '@/helpers/insights/wheel';
import { phaseAngleAt } from '@/helpers/sky/moon';
import { capitalise } from '@/helpers/text/words';
import { toggled } from '@/helpers/toggled';
import { useFirstPaneWidth } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';
import { emotionColors } from '@/theme/colors';
import type { Emotion } from '@/types/entry';
import { EMOTIONS } from '@/types/entry';

const LARGEST = 480;

type WheelViewProps = Pick<
  ComponentProps<typeof Wheel>,
  'entries' | 'onOpen' | 'onList'
>;

export const WheelView = ({
  entries,
  ...rest
}: WheelViewProps): ReactElement => {
  const now = useNow();
  const size = Math.min(LARGEST, useFirstPaneWidth() - 16);
  const [frame, setFrame] = useState<TimeFrame>('All');
  const [emotions, setEmotions] = useState<Emotion[]>([]);
  const shown = useMemo(
    () => entriesOnWheel(entries, frame, emotions, now),
    [entries, frame, emotions, now],
  );
  return (
    <View className="gap-1">
      <Choices
        choiceOf="Time frame"
        values={TIME_FRAMES}
        chosen={[frame]}
        onPress={setFrame}
      />
      <Wheel
        {...rest}
        entries={shown}
        nowAngle={phaseAngleAt(now)}
        size={size}
      />
      <AppText variant="caption" tone="muted" className="pb-1 text-center">
        {shown.length
          ? 'Newer entries lie further out, and a ring has no emotion. The dashed line is today. Hold to see entries nearby.'
          : 'No entries match. Try a longer time frame or another emotion.'}
      </AppText>
      <Choices
        values={EMOTIONS}
        chosen={emotions}
        labelOf={capitalise}
        dots={emotionColors}
        onPress={(emotion) => setEmotions(toggled(emotions, emotion))}
      />
    </View>
  );
};
