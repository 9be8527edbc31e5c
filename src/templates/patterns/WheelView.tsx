import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Choices } from '@/components/Choices';
import { Wheel } from '@/components/patterns/Wheel';
import type { WheelFilter } from '@/helpers/insights/wheel';
import { TIME_FRAMES } from '@/helpers/insights/wheel';
import { phaseAngleAt } from '@/helpers/sky/moon';
import { capitalise } from '@/helpers/text/words';
import { toggled } from '@/helpers/toggled';
import { useFirstPaneWidth } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';
import { emotionColors } from '@/theme/colors';
import { EMOTIONS } from '@/types/entry';

/** The widest that a Column grows. */
const LARGEST = 680;
/** A low window scrolls rather than shrink the Wheel below this. */
const SMALLEST = 360;
/** Room for the controls above, and a glimpse of those below. */
const CONTROLS_HEIGHT = 250;

interface WheelViewProps extends Pick<
  ComponentProps<typeof Wheel>,
  'entries' | 'onOpen' | 'onList'
> {
  filter: WheelFilter;
  onFilter: (filter: WheelFilter) => void;
}

export const WheelView = ({
  filter: { frame, emotions },
  onFilter,
  ...wheel
}: WheelViewProps): ReactElement => {
  const now = useNow();
  const { height } = useWindowDimensions();
  const size = Math.min(
    LARGEST,
    useFirstPaneWidth(true) - 16,
    Math.max(SMALLEST, height - CONTROLS_HEIGHT),
  );
  return (
    <View className="gap-1">
      <Choices
        choiceOf="Time frame"
        values={TIME_FRAMES}
        chosen={[frame]}
        onPress={(next) => onFilter({ frame: next, emotions })}
      />
      <Wheel {...wheel} nowAngle={phaseAngleAt(now)} size={size} />
      <AppText variant="caption" tone="muted" className="pb-1 text-center">
        {wheel.entries.length
          ? 'Newer entries lie further out, and a ring has no emotion. The dashed line is today. Hold to see entries nearby.'
          : 'No entries match. Try a longer time frame or another emotion.'}
      </AppText>
      <Choices
        values={EMOTIONS}
        chosen={emotions}
        labelOf={capitalise}
        dots={emotionColors}
        onPress={(emotion) =>
          onFilter({ frame, emotions: toggled(emotions, emotion) })
        }
      />
    </View>
  );
};
