import type { ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { openInspiration, stepHistory } from '@/actions/editor/edits.actions';
import { AppText } from '@/components/AppText';
import { Captioned } from '@/components/Captioned';
import { Dot } from '@/components/Dot';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';
import type { Direction } from '@/helpers/editor/history';
import { primaryEmotionOf } from '@/helpers/journal/entries';
import { capitalise } from '@/helpers/text/words';
import { useDraft } from '@/hooks/useDraft';
import { useIsNarrow } from '@/hooks/useLayout';
import { emotionColors } from '@/theme/colors';

import { EmotionsSheet } from './EmotionsSheet';

interface HistoryButtonProps {
  direction: Direction;
}

const HistoryButton = ({ direction }: HistoryButtonProps): ReactElement => (
  <Touch
    repeats
    aria-label={capitalise(direction)}
    disabled={useDraft(({ history }) => !history[direction].length)}
    onPress={() => stepHistory(direction)}
    className="w-11 items-center justify-center"
  >
    <Icon name={direction} size={24} tone="ink" />
  </Touch>
);

const EmotionsButton = (): ReactElement => {
  const emotions = useDraft((draft) => draft.emotions);
  const primary = useDraft(primaryEmotionOf);
  const [isOpen, setOpen] = useState(false);
  const others = emotions.length > 1 ? ` +${emotions.length - 1}` : '';

  return (
    <Captioned
      aria-label="Emotions"
      onPress={() => setOpen(true)}
      className="ml-auto shrink gap-1.5 px-1.5"
    >
      {primary ? (
        <View className="flex-row gap-0.5">
          {emotions.map(({ emotion }) => (
            <Dot key={emotion} color={emotionColors[emotion]} />
          ))}
        </View>
      ) : (
        <Icon name="emoticon-happy-outline" size={20} tone="ink" />
      )}
      <AppText
        isCapped
        aria-hidden={!primary}
        variant="small"
        numberOfLines={1}
        className="shrink"
      >
        {primary ? capitalise(primary) + others : 'Emotions'}
      </AppText>
      {isOpen && <EmotionsSheet onClose={() => setOpen(false)} />}
    </Captioned>
  );
};

export const EditorToolbar = (): ReactElement => (
  <View
    className="bg-panel"
    style={{ paddingBottom: useSafeAreaInsets().bottom }}
  >
    <View className="w-full max-w-reading flex-row self-center pl-1">
      <HistoryButton direction="undo" />
      <HistoryButton direction="redo" />
      <EmotionsButton />
      <Touch
        aria-label="Inspiration"
        onPress={openInspiration}
        className="flex-row items-center gap-1.5 pl-2.5 pr-4"
      >
        {!useIsNarrow() && <Icon name="creation" size={20} tone="ink" />}
        <AppText isCapped variant="small">
          Inspiration
        </AppText>
      </Touch>
    </View>
  </View>
);
