import type { ReactElement } from 'react';
import { useEffect, useRef } from 'react';

import { Heading } from '@/components/Heading';
import type { ListHandle } from '@/components/VirtualList';
import { VirtualList } from '@/components/VirtualList';
import { formatDay } from '@/helpers/time/format';
import { monthOf } from '@/helpers/time/wallTime';
import type { Entry } from '@/types/entry';

import { EntryRow } from './EntryRow';

// The foot clears the Write button.
const PADDING = { paddingHorizontal: 16, paddingBottom: 88 };

interface EntryListProps {
  entries: readonly Entry[];
  /** A change of subject takes the list back to its top. */
  subject?: unknown;
  hasMonths?: boolean;
  terms?: readonly string[];
  selectedId?: string | null;
  header?: ReactElement;
  onOpen: (id: string) => void;
}

export const EntryList = ({
  entries,
  subject,
  hasMonths,
  terms,
  selectedId,
  header,
  onOpen,
}: EntryListProps): ReactElement => {
  const list = useRef<ListHandle>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  const opensMonth = (index: number): boolean =>
    monthOf(entries[index]?.entryAt ?? '') !==
    monthOf(entries[index - 1]?.entryAt ?? '');

  return (
    <VirtualList
      ref={list}
      data={entries}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PADDING}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <>
          {hasMonths && opensMonth(index) && (
            <Heading variant="small" tone="muted" className="pb-2.5 pt-1">
              {formatDay(item.entryAt, 'MMMM YYYY')}
            </Heading>
          )}
          <EntryRow
            entry={item}
            datePattern={hasMonths ? 'ddd D' : undefined}
            terms={terms}
            isSelected={item.id === selectedId}
            onOpen={onOpen}
          />
        </>
      )}
    />
  );
};
