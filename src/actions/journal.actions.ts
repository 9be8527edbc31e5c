import { readsTheSame } from '@/helpers/journal/drafts';
import { withEntry, withoutEntry } from '@/helpers/journal/order';
import {
  readJournal,
  removeEntry,
  writeEntry,
} from '@/services/journal/journal.service';
import { logAndReturn, logError } from '@/services/log.service';
import { useDraftsStore } from '@/stores/drafts.store';
import { useJournalStore } from '@/stores/journal.store';
import type { Entry } from '@/types/entry';

import { deleteDraft, loadDrafts } from './drafts.actions';

const loadEntries = async (): Promise<void> => {
  // On a second load, a partial list would make the Journal shrink and jump.
  const isFirst = !useJournalStore.getState().entries.length;
  useJournalStore.setState({ status: 'loading' });
  try {
    const contents = await readJournal(
      isFirst ? (entries) => useJournalStore.setState({ entries }) : undefined,
    );
    useJournalStore.setState({ ...contents, status: 'ready' });
  } catch (error) {
    logError('journal.loadEntries', error);
    useJournalStore.setState({ status: 'failed' });
  }
};

/** Finishes any Save that was cut off between writing its entry and clearing its draft. */
const deleteSavedDrafts = async (): Promise<void> => {
  const { entries } = useJournalStore.getState();
  const saved = useDraftsStore
    .getState()
    .drafts.filter((draft) =>
      entries.some(
        (entry) =>
          entry.id === draft.id &&
          entry.updatedAt === draft.updatedAt &&
          readsTheSame(entry, draft),
      ),
    );
  for (const { id } of saved)
    await deleteDraft(id).catch(logAndReturn('drafts.delete'));
};

/** Reads entries and drafts from storage. A failure shows in their stores. */
export const loadJournal = async (): Promise<void> => {
  await Promise.all([loadDrafts(), loadEntries()]);
  await deleteSavedDrafts();
};

/** Rejects when the entry could not be stored. */
export const saveEntry = async (entry: Entry): Promise<void> => {
  await writeEntry(entry);
  useJournalStore.setState(({ entries }) => ({
    entries: withEntry(withoutEntry(entries, entry.id), entry),
  }));
};

/** Rejects when the entry could not be removed. */
export const deleteEntry = async (id: string): Promise<void> => {
  await removeEntry(id);
  useJournalStore.setState(({ entries }) => ({
    entries: withoutEntry(entries, id),
  }));
  // A draft that will not go stays in the Journal, where it can be discarded.
  await deleteDraft(id).catch(logAndReturn('journal.deleteEntry'));
};
