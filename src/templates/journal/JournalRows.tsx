import type { ReactElement } from 'react';
import { memo, useMemo } from 'react';

import { openEditor } from '@/actions/navigation.actions';
import { changeFilters } from '@/actions/search.actions';
import { Heading } from '@/components/Heading';
import { CycleHeading } from '@/components/journal/CycleHeading';
import { EntryRow } from '@/components/journal/EntryRow';
import { RowList } from '@/components/RowList';
import { cycleOn, isWithin } from '@/helpers/journal/cycles';
import { draftLabel, lastTouchedFirst } from '@/helpers/journal/drafts';
import { stampWithMoon } from '@/helpers/journal/entries';
import { searchKey } from '@/helpers/journal/search';
import { useDraftsStore } from '@/stores/drafts.store';
import { useJournalStore } from '@/stores/journal.store';
import type { Found } from '@/stores/search.store';
import type { Draft, Entry } from '@/types/entry';
import type { DateRange } from '@/types/search';

interface DraftRowProps {
  draft: Draft;
}

const DraftRow = memo(function DraftRow({
  draft,
}: DraftRowProps): ReactElement {
  const isUnstored = useDraftsStore(({ unwritten }) =>
    unwritten.includes(draft.id),
  );
  const kind = draftLabel(draft);
  return (
    <EntryRow
      entry={stampWithMoon(draft)}
      badge={isUnstored ? `${kind}, not stored yet` : kind}
      placeholder="Its text was deleted. Open it, and Undo brings it back."
      onOpen={(id) => openEditor({ id })}
    />
  );
});

const filterByDates = (dates: DateRange): Promise<void> =>
  changeFilters({ dates });

export interface JournalRowsProps {
  found: Found | null;
  selectedId?: string;
  header: ReactElement;
  onOpen: (id: string) => void;
}

/** Drafts and then entries under their cycles, or a search's results. */
export const JournalRows = ({
  found,
  selectedId,
  header,
  onOpen,
}: JournalRowsProps): ReactElement => {
  const journal = useJournalStore(({ entries }) => entries);
  const drafts = useDraftsStore((state) => state.drafts);
  const listed = found?.entries ?? journal;
  const rows = useMemo(() => {
    const unfinished: (Draft | Entry)[] = found ? [] : lastTouchedFirst(drafts);
    return unfinished.length ? unfinished.concat(listed) : listed;
  }, [found, drafts, listed]);

  const renderDraft = (draft: Draft, index: number): ReactElement => (
    <>
      {index === 0 && (
        <Heading variant="small" tone="muted" className="pb-2.5 pt-1">
          Unfinished
        </Heading>
      )}
      <DraftRow draft={draft} />
    </>
  );

  const renderEntry = (entry: Entry, index: number): ReactElement => {
    const cycle = cycleOn(entry.entryAt);
    const opensCycle =
      entry === listed[0] || !isWithin(cycle, rows[index - 1].entryAt);
    return (
      <>
        {opensCycle && (
          <CycleHeading
            day={cycle.from}
            listed={listed}
            journal={journal}
            onChoose={filterByDates}
          />
        )}
        <EntryRow
          entry={entry}
          datePattern="ddd D MMM"
          terms={found?.terms}
          emotions={found?.filters.emotions}
          isSelected={entry.id === selectedId}
          onOpen={onOpen}
        />
      </>
    );
  };

  return (
    <RowList<Draft | Entry>
      data={rows}
      subject={searchKey(found)}
      header={header}
      // A draft of an edit has its entry's id.
      keyExtractor={(row) => ('isEdit' in row ? `draft:${row.id}` : row.id)}
      renderItem={({ item, index }) =>
        'isEdit' in item ? renderDraft(item, index) : renderEntry(item, index)
      }
    />
  );
};
