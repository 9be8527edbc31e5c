import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { goToNextQuestion } from '@/actions/editor/edits.actions';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';
import { reflectionAt } from '@/helpers/editor/questions';
import { useDraft } from '@/hooks/useDraft';

export const ReflectionBar = (): ReactElement | null => {
  const { label, hasNext } = useDraft(
    useShallow((draft) => {
      const at = reflectionAt(draft);
      return {
        label: at && `${at.name} · ${at.step} of ${at.steps}`,
        hasNext: Boolean(at?.next),
      };
    }),
  );

  return label ? (
    <View className="bg-chosen/60">
      <View className="w-full max-w-reading flex-row items-center gap-2 self-center pl-4">
        <AppText
          isCapped
          variant="small"
          tone="quote"
          numberOfLines={2}
          className="flex-1"
        >
          {label}
        </AppText>
        <Touch
          aria-label="Next question"
          disabled={!hasNext}
          onPress={goToNextQuestion}
          className="flex-row items-center gap-1 pl-2 pr-3"
        >
          <AppText isCapped variant="small" tone="link" className="font-medium">
            Next question
          </AppText>
          <Icon name="chevron-down" size={20} tone="link" />
        </Touch>
      </View>
    </View>
  ) : null;
};
