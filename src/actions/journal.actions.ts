import { readJournal } from '@/services/journal/journal.service';
import { logAndReturn, logError } from '@/services/log.service';
import { watchForStall } from '@/services/storage.service';
import { useDraftsStore } from '@/stores/drafts.store';
import { useJournalStore } from '@/stores/journal.store';
import { hasLoaded } from '@/stores/waitFor';
import type { Entry } from '@/types/entry';

import {
  canTrustEntries,
  exclusively,
  reconcileDrafts,
  rescueShadowed,
} from './copies.actions';
import { loadDeleted, removeRecovered } from './deleted.actions';
import { loadDrafts } from './drafts.actions';

const { getState, setState } = useJournalStore;

const failToLoad = (error: unknown): void => {
  logError('journal.load', error);
  setState({ status: 'failed' });
};

/** Gives the copies that newer ones hide. */
const loadEntries = async (): Promise<Entry[]> => {
  // On a second load, a partial list would make the Journal shrink and jump.
  const isFirst = !getState().entries.length;
  setState({ status: 'loading' });
  try {
    const { shadowed, ...contents } = await readJournal({
      expected: getState().pageKeys,
      onPartial: isFirst ? (entries) => setState({ entries }) : undefined,
    });
    setState({ ...contents, status: 'ready' });
    return shadowed;
  } catch (error) {
    failToLoad(error);
    return [];
  }
};

/** `loadJournal`, for work that is already running `exclusively`. */
export const reloadJournal = async (): Promise<void> => {
  const [shadowed] = await Promise.all([loadEntries(), loadDrafts()]);
  await loadDeleted();
  if (!canTrustEntries() || useDraftsStore.getState().status !== 'ready')
    return;
  await reconcileDrafts();
  for (const entry of shadowed)
    await rescueShadowed(entry).catch(logAndReturn('journal.rescue'));
  await removeRecovered().catch(logAndReturn('deleted.remove'));
};

/** Reads entries and drafts from storage, and finishes what a crash cut short. A failure shows in their stores. */
export const loadJournal = (): Promise<void> =>
  watchForStall(exclusively(reloadJournal), (error) => {
    if (!hasLoaded(getState())) failToLoad(error);
  });
