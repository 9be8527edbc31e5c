import type { ReactElement } from 'react';
import { View } from 'react-native';

import { startNewDraft } from '@/actions/editor/session.actions';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useEditorStore } from '@/stores/editor.store';

export const ResumedNote = (): ReactElement | null => {
  const resumption = useEditorStore((state) => state.resumption);
  return (
    resumption && (
      <View className="-my-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="small" tone="muted" className="shrink">
          {resumption.carried
            ? 'Added to your unfinished draft'
            : 'Continuing your draft'}
        </AppText>
        <Button kind="link" label="Fresh page" onPress={startNewDraft} />
      </View>
    )
  );
};
