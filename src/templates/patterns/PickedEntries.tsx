import type { ReactElement } from 'react';
import { useMemo } from 'react';

import { openEntry } from '@/actions/navigation.actions';
import { AppText } from '@/components/AppText';
import { EntryList } from '@/components/journal/EntryList';
import { countEntries } from '@/helpers/text/words';
import { useJournalStore } from '@/stores/journal.store';

interface PickedEntriesProps {
  /** Ids rather than entries, so that the list follows an edit or a delete. */
  ids: ReadonlySet<string>;
}

export const PickedEntries = ({ ids }: PickedEntriesProps): ReactElement => {
  const all = useJournalStore((state) => state.entries);
  const entries = useMemo(
    () => all.filter(({ id }) => ids.has(id)),
    [all, ids],
  );
  return (
    <EntryList
      entries={entries}
      subject={ids}
      onOpen={openEntry}
      header={
        <AppText variant="small" tone="muted" className="pb-2.5">
          {entries.length
            ? countEntries(entries.length)
            : 'No entries here yet.'}
        </AppText>
      }
    />
  );
};
