import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { RecordedEmotions } from '@/components/journal/RecordedEmotions';
import { useDraft } from '@/hooks/useDraft';

export interface Tool {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface EditorToolbarProps {
  emotions: Tool;
  inspiration: Tool;
}

export const EditorToolbar = ({
  emotions,
  inspiration,
}: EditorToolbarProps): ReactElement => (
  <View className="w-full max-w-reading self-center px-4 pb-2 pt-1">
    <RecordedEmotions
      emotions={useDraft((draft) => draft.emotions)}
      onPress={emotions.onPress}
    />
    <View className="flex-row flex-wrap gap-2 pt-1">
      <Button kind="plain" className="grow" {...emotions} />
      <Button kind="plain" className="grow" {...inspiration} />
    </View>
  </View>
);
