import type { ReactElement } from 'react';
import { View } from 'react-native';

import { closeEditor, saveDraft } from '@/actions/editor/close.actions';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useEditorStore } from '@/stores/editor.store';

import { DiscardButton } from './DiscardButton';
import { DraftStatusText, HeaderMoon } from './HeaderStatus';

interface EditorHeaderProps {
  isCompact: boolean;
}

export const EditorHeader = ({
  isCompact,
}: EditorHeaderProps): ReactElement => {
  const hasDraft = useEditorStore(({ draftStatus }) => draftStatus !== 'none');
  const isSubmitting = useEditorStore(({ status }) => status === 'submitting');

  return (
    <View className="flex-row items-center py-1.5 pl-1 pr-3">
      <IconButton icon="close" label="Close" onPress={closeEditor} />
      <View className="flex-1 flex-row justify-center">
        {isCompact ? <HeaderMoon /> : <DraftStatusText />}
      </View>
      <View className="w-11">{hasDraft && <DiscardButton />}</View>
      <Button label="Save" isBusy={isSubmitting} onPress={saveDraft} />
    </View>
  );
};
