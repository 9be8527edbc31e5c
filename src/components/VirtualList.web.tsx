import type { ReactElement, Ref } from 'react';
import { FlatList } from 'react-native';

import type { VirtualListProps } from './VirtualList';

/** Recycling shuffles rows in the document, whose order is what the Tab key and a screen reader follow. */
export const VirtualList = <Item,>({
  ref,
  ...rest
}: VirtualListProps<Item>): ReactElement => (
  <FlatList
    {...rest}
    ref={ref as Ref<FlatList<Item>>}
    tabIndex={0}
    initialNumToRender={8}
    windowSize={5}
  />
);
