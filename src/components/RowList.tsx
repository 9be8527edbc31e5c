import { useScrollToTop } from 'expo-router';
import type { ReactElement } from 'react';
import { useEffect, useRef } from 'react';

import type { ListHandle, VirtualListProps } from './VirtualList';
import { VirtualList } from './VirtualList';

// The foot clears the Write button.
const PADDING = { paddingHorizontal: 16, paddingBottom: 88 };

interface RowListProps<Item> extends Pick<
  VirtualListProps<Item>,
  'data' | 'keyExtractor' | 'renderItem'
> {
  /** A change of subject takes the list back to its top, as does a tap on its open tab. */
  subject?: unknown;
  header?: ReactElement;
}

export const RowList = <Item,>({
  subject,
  header,
  ...rest
}: RowListProps<Item>): ReactElement => {
  const list = useRef<ListHandle>(null);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  return (
    <VirtualList
      {...rest}
      ref={list}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PADDING}
      ListHeaderComponent={header}
    />
  );
};
