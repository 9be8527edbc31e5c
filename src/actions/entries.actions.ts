import { forkOf, mayReplace } from '@/helpers/journal/copies';
import { readsTheSame } from '@/helpers/journal/drafts';
import { stampWithMoon } from '@/helpers/journal/entries';
import { withEntry, withoutEntry } from '@/helpers/journal/order';
import { writeEntry } from '@/services/journal/journal.service';
import { logAndReturn } from '@/services/log.service';
import { useJournalStore } from '@/stores/journal.store';
import type { Draft, Entry } from '@/types/entry';

import { findEntry, reconcileDraft } from './copies.actions';
import { deleteDraft } from './drafts.actions';

/** False when the stored version is one that may not be replaced. Rejects when the entry could not be stored. */
export const saveEntry = async (
  entry: Entry,
  canReplace: (stored: Entry) => boolean,
): Promise<boolean> => {
  if (!(await writeEntry(entry, canReplace))) return false;
  useJournalStore.setState(({ entries }) => ({
    entries: withEntry(withoutEntry(entries, entry.id), entry),
  }));
  return true;
};

/**
 * Makes a draft the entry of its id or, if that entry has changed since the draft
 * began, an entry of its own. Then the draft goes, unless it has been added to.
 */
export const saveAsEntry = async (draft: Draft): Promise<Entry> => {
  const createdAt = draft.isEdit ? draft.createdAt : new Date().toISOString();
  const saved = draft.isEdit ? findEntry(draft.id) : undefined;
  // A new version of the same words would outrank another device's real changes.
  const entry =
    saved && readsTheSame(saved, draft)
      ? saved
      : stampWithMoon({ ...draft, createdAt });
  if (
    await saveEntry(
      entry,
      (stored) => mayReplace(draft, stored) || readsTheSame(draft, stored),
    )
  ) {
    await reconcileDraft(entry.id, entry);
    return entry;
  }
  const separate = await saveAsEntry(forkOf(draft));
  await deleteDraft(draft).catch(logAndReturn('drafts.delete'));
  return separate;
};
