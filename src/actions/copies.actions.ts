import {
  besideEntry,
  forkOf,
  isAbsorbed,
  isFork,
  onArrival,
} from '@/helpers/journal/copies';
import { draftOf, readsTheSame } from '@/helpers/journal/drafts';
import { isIncomplete } from '@/helpers/journal/reading';
import { writeEntry } from '@/services/journal/journal.service';
import { POINTER_KEY } from '@/services/journal/pointer.service';
import { logAndReturn, logError } from '@/services/log.service';
import { enqueue } from '@/services/scheduler.service';
import { useDraftsStore } from '@/stores/drafts.store';
import { useEditorStore } from '@/stores/editor.store';
import { useJournalStore } from '@/stores/journal.store';
import type { Draft, Entry } from '@/types/entry';

import {
  deleteDraft,
  findDraft,
  isDraftStored,
  makeRoomForDraft,
  persistDraft,
} from './drafts.actions';

/** Runs work that moves writing between entries, drafts and Recently deleted, one piece at a time. */
export const exclusively = <T>(task: () => Promise<T>): Promise<T> =>
  enqueue('copies', task);

export const findEntry = (id: string): Entry | undefined =>
  useJournalStore.getState().entries.find((entry) => entry.id === id);

/** Whether the entries in memory are the journal's own, and so prove that their words are stored. */
export const canTrustEntries = (): boolean => {
  const { status, unreadable } = useJournalStore.getState();
  return (
    status === 'ready' && !unreadable.some(({ key }) => key === POINTER_KEY)
  );
};

/** The autosave would overwrite whatever else was stored under this id. */
const isInEditor = (id: string): boolean => {
  const { draft, status } = useEditorStore.getState();
  return draft?.id === id && status !== 'submitting';
};

/** Stores a copy from elsewhere as the draft that it becomes, if any. Rejects unless its words are then stored. */
export const admitCopy = async (copy: Draft): Promise<Draft | null> => {
  const place = (): Draft | null => {
    const { entries } = useJournalStore.getState();
    const { drafts } = useDraftsStore.getState();
    const placed = onArrival(
      copy,
      entries,
      drafts.filter(({ id }) => isDraftStored(id)),
    );
    return placed && isInEditor(placed.id) ? forkOf(placed) : placed;
  };
  const clear = async (id: string): Promise<void> => {
    if (!(await makeRoomForDraft(id)))
      throw new Error('A draft of the same id could not be read.');
    const held = findDraft(id);
    if (held && !isDraftStored(id)) await persistDraft(held);
  };
  await clear(copy.id);
  let draft = place();
  if (draft && draft.id !== copy.id) {
    await clear(draft.id);
    draft = place();
  }
  if (draft) await persistDraft(draft);
  return draft;
};

/** Brings a draft into line with its entry, or with the entry's absence. One being written waits until it closes. */
export const reconcileDraft = async (
  id: string,
  entry: Entry | undefined,
): Promise<void> => {
  const draft = findDraft(id);
  if (!draft || isInEditor(id)) return;
  const next = besideEntry(draft, entry);
  if (next === draft) return;
  try {
    if (next?.id === id) return await persistDraft(next);
    if (next && !findEntry(next.id)) {
      if (!(await makeRoomForDraft(next.id))) return;
      await persistDraft(findDraft(next.id) ?? next);
    }
    await deleteDraft(draft);
  } catch (error) {
    // Both copies stay, and the next launch tries again.
    logError('drafts.reconcile', error);
  }
};

export const reconcileWithEntry = async (id: string): Promise<void> => {
  const entry = findEntry(id);
  if (entry && canTrustEntries()) await reconcileDraft(id, entry);
};

export const reconcileDrafts = async (): Promise<void> => {
  const { drafts } = useDraftsStore.getState();
  if (!drafts.length) return;
  const journal = useJournalStore.getState();
  const entries = new Map(journal.entries.map((entry) => [entry.id, entry]));
  for (const { id } of drafts) {
    // A Save may have landed since the loop began.
    const entry =
      useJournalStore.getState() === journal ? entries.get(id) : findEntry(id);
    // An entry that is not there may be on a page that could not be read.
    if (entry || !isIncomplete(journal)) await reconcileDraft(id, entry);
    const fork = !entry && isFork(id) && !isInEditor(id) && findDraft(id);
    if (fork && isAbsorbed(fork, useJournalStore.getState().entries))
      await deleteDraft(fork).catch(logAndReturn('drafts.delete'));
  }
};

/** Keeps the words of a stored copy that a newer one hides, then lets the newer one overwrite it. */
export const rescueShadowed = async (hidden: Entry): Promise<void> => {
  const shown = findEntry(hidden.id);
  if (!shown) return;
  await admitCopy(draftOf(hidden, false));
  await writeEntry(
    shown,
    (stored) => readsTheSame(stored, hidden) || readsTheSame(stored, shown),
  );
};
