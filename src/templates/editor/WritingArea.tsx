import type { ReactElement } from 'react';
import { View } from 'react-native';

import { closeInspiration } from '@/actions/editor/edits.actions';
import { Backdrop } from '@/components/Backdrop';
import { useHasSheet } from '@/hooks/useDraft';
import { useEditorStore } from '@/stores/editor.store';

import { WritingField } from './WritingField';

interface WritingAreaProps {
  isCompact: boolean;
}

export const WritingArea = ({ isCompact }: WritingAreaProps): ReactElement => {
  const hasSheet = useHasSheet();
  const isTitleWanted = useEditorStore(
    ({ draft, isDatePanelOpen, problem }) =>
      isDatePanelOpen ||
      draft?.place.focus === 'title' ||
      problem?.field === 'title',
  );
  const showsTitle = isTitleWanted || !(isCompact || hasSheet);

  return (
    <View className="min-h-20 flex-1">
      <View
        collapsable={false}
        style={{ display: showsTitle ? 'flex' : 'none' }}
      >
        <WritingField field="title" isWaiting={hasSheet} />
      </View>
      <WritingField field="body" isWaiting={hasSheet} />
      {hasSheet && <Backdrop onPress={closeInspiration} />}
    </View>
  );
};
