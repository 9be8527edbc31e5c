import { adviceFor, WriteError } from '@/helpers/errors';
import {
  draftOf,
  isBlank,
  nextVersion,
  readsTheSame,
} from '@/helpers/journal/drafts';
import { stampWithMoon } from '@/helpers/journal/entries';
import { withoutEntry } from '@/helpers/journal/order';
import { readDeleted, writeDeleted } from '@/services/deleted.service';
import { removeEntry } from '@/services/journal/journal.service';
import { logAndReturn, logError } from '@/services/log.service';
import { removeKeys, watchForStall } from '@/services/storage.service';
import { useDeletedStore } from '@/stores/deleted.store';
import { useJournalStore } from '@/stores/journal.store';
import type { Copy, Deleted, Draft } from '@/types/entry';

import {
  admitCopy,
  canTrustEntries,
  exclusively,
  findEntry,
  reconcileDraft,
} from './copies.actions';
import { deleteDraft, findDraft, isDraftStored } from './drafts.actions';
import { saveEntry } from './entries.actions';
import { showToast } from './toast.actions';

const { getState, setState } = useDeletedStore;

export const loadDeleted = async (): Promise<void> => {
  const stored = await readDeleted(Date.now()).catch(
    logAndReturn('deleted.load', null),
  );
  setState({
    items: stored?.items ?? [],
    status: stored && !stored.isIncomplete ? 'ready' : 'failed',
  });
};

const removeForGood = async (gone: readonly Deleted[]): Promise<void> => {
  const keys = gone.map(({ key }) => key);
  if (!keys.length) return;
  await removeKeys(keys);
  setState(({ items }) => ({
    items: items.filter(({ key }) => !keys.includes(key)),
  }));
};

/** For an app that stays running past an item's last day. */
export const removeExpired = (): Promise<void> =>
  removeForGood(
    getState().items.filter(({ expiresAt }) => expiresAt <= Date.now()),
  ).catch(logAndReturn('deleted.expire'));

/** Removes what a restore has brought back, or a crash left in both places. */
export const removeRecovered = (): Promise<void> =>
  removeForGood(
    getState().items.filter((item) =>
      [
        findEntry(item.id),
        !item.wasSaved && isDraftStored(item.id) && findDraft(item.id),
      ].some((live) => live && readsTheSame(live, item)),
    ),
  );

class NoRoomError extends WriteError {}

/** For `.catch`. Deleting is how a full store is freed, so it must not depend on room for a copy. */
export const offerForGood =
  (deleteForGood: () => void) =>
  (error: unknown): never => {
    if (error instanceof NoRoomError) setState({ deleteForGood });
    throw error;
  };

export const dismissForGood = (): void => setState({ deleteForGood: null });

const addDeleted = async (copy: Copy, wasSaved: boolean): Promise<void> => {
  // Left by an earlier try that failed halfway.
  const twins = getState().items.filter(
    (item) =>
      item.id === copy.id &&
      item.wasSaved === wasSaved &&
      readsTheSame(item, copy),
  );
  const added = await writeDeleted(copy, wasSaved, Date.now()).catch(
    (error) => {
      throw new NoRoomError(error);
    },
  );
  setState(({ items }) => ({ items: [added, ...items] }));
  await removeForGood(twins);
};

const moveDraft = async (
  draft: Draft,
  held: Draft | undefined,
  isForGood: boolean,
): Promise<void> => {
  if (!isForGood && !isBlank(draft)) await addDeleted(draft, false);
  if (held) await deleteDraft(held);
};

/** Rejects, with the draft still there, when it could not be moved. */
export const moveDraftToDeleted = (
  draft: Draft,
  isForGood = false,
): Promise<void> => {
  const held = findDraft(draft.id);
  return exclusively(() => moveDraft(draft, held, isForGood));
};

/** Runs one request of the person's, and says how it went. */
const perform = (
  task: () => Promise<string>,
  failure: string,
): Promise<void> => {
  const fail = (error: unknown): void => {
    logError('deleted', error);
    showToast(`${failure} ${adviceFor(error)}`);
  };
  return watchForStall(exclusively(task), fail).then(
    (done) => showToast(done),
    fail,
  );
};

/** Moves an entry to Recently deleted, with any unsaved edit of it. */
export const deleteEntry = (id: string, isForGood = false): Promise<void> =>
  perform(async () => {
    await removeEntry(
      id,
      isForGood
        ? undefined
        : (stored) => addDeleted(draftOf(stored, true), true),
    ).catch(offerForGood(() => deleteEntry(id, true)));
    useJournalStore.setState(({ entries }) => ({
      entries: withoutEntry(entries, id),
    }));
    const edit = findDraft(id);
    // An edit that will not go stays in the Journal, where it can be discarded.
    if (edit)
      await moveDraft(edit, edit, isForGood).catch(
        logAndReturn('drafts.delete'),
      );
    return 'Entry deleted';
  }, 'The entry could not be deleted.');

export const recover = (item: Deleted): Promise<void> =>
  perform(async () => {
    if (!canTrustEntries()) throw new Error('The journal could not be read.');
    const entry = stampWithMoon(item);
    // As of now, so that no later copy is taken to have superseded it.
    const copy = { ...item, updatedAt: nextVersion(item, Date.now()) };
    let done = 'Entry recovered';
    if (
      item.wasSaved &&
      (await saveEntry(entry, (stored) => readsTheSame(stored, entry)))
    )
      await reconcileDraft(entry.id, entry);
    else if (await admitCopy(draftOf(copy, item.isEdit, item.baseVersions)))
      done = 'Recovered as a draft in the Journal';
    else done = 'Its words are already in the Journal';
    await removeForGood([item]).catch(logAndReturn('deleted.remove'));
    return done;
  }, 'That could not be recovered.');

export const deleteNow = (item: Deleted): Promise<void> =>
  perform(async () => {
    await removeForGood([item]);
    return 'Deleted for good';
  }, 'That could not be deleted.');
