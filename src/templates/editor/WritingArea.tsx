import type { ReactElement } from 'react';
import { View } from 'react-native';

import { closeInspiration } from '@/actions/editor/edits.actions';
import { Backdrop } from '@/components/Backdrop';
import { useHasSheet } from '@/hooks/useDraft';

import { WritingField } from './WritingField';

export const WritingArea = (): ReactElement => {
  const hasSheet = useHasSheet();
  return (
    <View className="min-h-28 flex-1">
      <WritingField field="title" isWaiting={hasSheet} />
      <WritingField field="body" isWaiting={hasSheet} />
      {hasSheet && <Backdrop onPress={closeInspiration} />}
    </View>
  );
};
