import type { StoreApi } from 'zustand';

import { resetEditor } from '@/actions/editor/close.actions';
import { edition } from '@/services/edition';
import { removeExportedFiles } from '@/services/files.service';
import { logAndReturn, logError } from '@/services/log.service';
import { erasePin } from '@/services/pin.service';
import { drainQueues } from '@/services/scheduler.service';
import { eraseStorage, unlessStalled } from '@/services/storage.service';
import { useAnswersStore } from '@/stores/answers.store';
import { useDeletedStore } from '@/stores/deleted.store';
import { useDraftsStore } from '@/stores/drafts.store';
import { useJournalStore } from '@/stores/journal.store';
import { useLockStore } from '@/stores/lock.store';
import { usePreferencesStore } from '@/stores/preferences.store';
import { useSearchStore } from '@/stores/search.store';
import { useTransferStore } from '@/stores/transfer.store';
import { hasLoaded, waitFor } from '@/stores/waitFor';

import { loadJournal } from './journal.actions';
import { launch } from './launch.actions';
import { loadPreferences } from './preferences.actions';
import { isTransferring } from './transfer.actions';

const clear = <State>(store: StoreApi<State>): void =>
  store.setState(store.getInitialState());

/** Erases everything, the PIN last, and starts again. Says whether it got to the end. */
export const resetApp = async (): Promise<boolean> => {
  // Whatever is under way would write the journal back.
  await waitFor(useTransferStore, () => !isTransferring());
  await waitFor(useJournalStore, hasLoaded);
  resetEditor();
  useLockStore.setState({ hasOpened: false });
  useDraftsStore.setState({ drafts: [], unwritten: [] });
  clear(usePreferencesStore);
  try {
    await removeExportedFiles();
    await unlessStalled(drainQueues());
    await unlessStalled(eraseStorage());
    await edition.notifier.cancelAll();
    await erasePin();
  } catch (error) {
    logError('reset.resetApp', error);
    // What is left is still behind the PIN, and opens if it is remembered.
    await unlessStalled(
      Promise.allSettled([loadPreferences(), loadJournal()]),
    ).catch(logAndReturn('reset.reload'));
    return false;
  }
  clear(useJournalStore);
  clear(useDraftsStore);
  clear(useDeletedStore);
  clear(useSearchStore);
  clear(useAnswersStore);
  clear(useTransferStore);
  await launch();
  await loadJournal();
  return true;
};
