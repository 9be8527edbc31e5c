import type { ReactElement } from 'react';

import { RowList } from '@/components/RowList';
import type { Entry } from '@/types/entry';

import { EntryRow } from './EntryRow';

interface EntryListProps {
  entries: readonly Entry[];
  /** A change of subject takes the list back to its top. */
  subject?: unknown;
  selectedId?: string | null;
  header?: ReactElement;
  onOpen: (id: string) => void;
}

export const EntryList = ({
  entries,
  selectedId,
  onOpen,
  ...rest
}: EntryListProps): ReactElement => (
  <RowList
    {...rest}
    data={entries}
    keyExtractor={({ id }) => id}
    renderItem={({ item }) => (
      <EntryRow
        entry={item}
        isSelected={item.id === selectedId}
        onOpen={onOpen}
      />
    )}
  />
);
