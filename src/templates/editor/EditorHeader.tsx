import type { ReactElement, ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import {
  closeEditor,
  discardDraft,
  saveDraft,
} from '@/actions/editor/close.actions';
import { Button } from '@/components/Button';
import { Confirmation } from '@/components/Confirmation';
import { IconButton } from '@/components/IconButton';
import { IN_RECENTLY_DELETED } from '@/helpers/journal/rules';
import { useEditorStore } from '@/stores/editor.store';

import { DraftStatusText } from './DraftStatusText';

interface EditorHeaderProps {
  /** Tools that take the place of the draft's status when the Editor is short of room. */
  children?: ReactNode;
}

export const EditorHeader = ({ children }: EditorHeaderProps): ReactElement => {
  const hasDraft = useEditorStore(({ draftStatus }) => draftStatus !== 'none');
  const isSubmitting = useEditorStore((state) => state.status === 'submitting');
  const isEdit = useEditorStore(({ origin }) => origin?.isEdit);
  const [isDiscarding, setDiscarding] = useState(false);
  return (
    <View className="flex-row items-center gap-1 py-2 pl-1 pr-4">
      <IconButton icon="close" label="Close" onPress={closeEditor} />
      <View className="flex-1 flex-row flex-wrap items-center justify-end">
        {children || <DraftStatusText />}
        {hasDraft && (
          <IconButton
            icon="trash-can-outline"
            label="Discard draft"
            onPress={() => setDiscarding(true)}
          />
        )}
      </View>
      <Button label="Save" isBusy={isSubmitting} onPress={saveDraft} />
      {isDiscarding && (
        <Confirmation
          title={isEdit ? 'Discard these changes?' : 'Discard this draft?'}
          message={
            isEdit
              ? `The entry stays as it was last saved. The changes wait ${IN_RECENTLY_DELETED}.`
              : `It will wait ${IN_RECENTLY_DELETED}.`
          }
          action="Discard"
          onConfirm={discardDraft}
          onClose={() => setDiscarding(false)}
        />
      )}
    </View>
  );
};
