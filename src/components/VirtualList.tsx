import type { FlashListRef } from '@shopify/flash-list';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface ListHandle {
  scrollToOffset: (target: { offset: number; animated?: boolean }) => void;
}

export interface VirtualListProps<Item> extends Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps'
> {
  ref: Ref<ListHandle>;
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (row: { item: Item; index: number }) => ReactElement;
  ListHeaderComponent?: ReactElement;
}

// Otherwise a new first row would be added above the top of the screen, out of sight.
const LET_ROWS_SHIFT = { disabled: true };

export const VirtualList = <Item,>({
  ref,
  ...rest
}: VirtualListProps<Item>): ReactElement => (
  <FlashList
    {...rest}
    ref={ref as Ref<FlashListRef<Item>>}
    maintainVisibleContentPosition={LET_ROWS_SHIFT}
  />
);
