import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  startFromSavedEntry,
  startNewDraft,
} from '@/actions/editor/open.actions';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { formatDate } from '@/helpers/time/format';
import { useEditorStore } from '@/stores/editor.store';

export const ResumedNote = (): ReactElement | null => {
  const resumption = useEditorStore((state) => state.resumption);
  const isEdit = useEditorStore(({ origin }) => origin?.isEdit);
  if (!resumption) return null;
  const { found, carried } = resumption;
  const draftNote = carried
    ? 'Added to your unfinished draft'
    : 'Continuing your draft';

  return (
    <View className="-my-1 flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText variant="small" tone="muted" className="shrink py-1">
        {isEdit
          ? `Continuing your unsaved changes from ${formatDate(found.updatedAt)}`
          : draftNote}
      </AppText>
      {isEdit ? (
        <Button
          kind="link"
          label="Start from the saved entry"
          onPress={startFromSavedEntry}
        />
      ) : (
        <Button kind="link" label="Fresh page" onPress={startNewDraft} />
      )}
    </View>
  );
};
