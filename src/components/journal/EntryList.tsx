import type { FlashListRef } from '@shopify/flash-list';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useEffect, useRef } from 'react';

import { Heading } from '@/components/Heading';
import { formatDay } from '@/helpers/time/format';
import { monthOf } from '@/helpers/time/wallTime';
import type { Entry } from '@/types/entry';

import { EntryRow } from './EntryRow';

// The foot clears the Write button.
const PADDING = { paddingHorizontal: 16, paddingBottom: 88 };
// Otherwise a new entry would be added above the top of the screen, out of sight.
const LET_ROWS_SHIFT = { disabled: true };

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
  const list = useRef<FlashListRef<Entry>>(null);
  useEffect(() => {
    list.current?.scrollToTop();
  }, [subject]);

  const opensMonth = (index: number): boolean =>
    monthOf(entries[index]?.entryAt ?? '') !==
    monthOf(entries[index - 1]?.entryAt ?? '');

  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={entries}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={LET_ROWS_SHIFT}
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
