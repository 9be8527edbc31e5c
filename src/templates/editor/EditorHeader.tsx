import type { ReactElement } from 'react';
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

import { DraftStatusText, HeaderMoon } from './HeaderStatus';

interface EditorHeaderProps {
  isCompact: boolean;
}

export const EditorHeader = ({
  isCompact,
}: EditorHeaderProps): ReactElement => {
  const hasDraft = useEditorStore(({ draftStatus }) => draftStatus !== 'none');
  const isSubmitting = useEditorStore((state) => state.status === 'submitting');
  const isEdit = useEditorStore(({ origin }) => origin?.isEdit);
  const [isDiscarding, setDiscarding] = useState(false);
  return (
    <View className="flex-row items-center py-1.5 pl-1 pr-3">
      <IconButton icon="close" label="Close" onPress={closeEditor} />
      <View className="flex-1 flex-row justify-center">
        {isCompact ? <HeaderMoon /> : <DraftStatusText />}
      </View>
      <View className="w-11">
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
