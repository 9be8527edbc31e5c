import { isSouthern } from '@/helpers/sky/moonShape';
import { MINUTE } from '@/helpers/time/wallTime';
import { watchAppState } from '@/services/appState.service';
import { removeExportedFiles } from '@/services/files.service';
import { logAndReturn } from '@/services/log.service';
import { yieldToUi } from '@/services/scheduler.service';
import { refreshSnapshot } from '@/services/snapshot.service';
import { useJournalStore } from '@/stores/journal.store';
import { usePreferencesStore } from '@/stores/preferences.store';
import { useSubscriptionStore } from '@/stores/subscription.store';

import { removeExpired } from './deleted.actions';
import { retryUnwritten } from './drafts.actions';
import { indexJournal } from './indexing.actions';
import { loadJournal } from './journal.actions';
import { handleSettingsChange, replanReminders } from './reminders.actions';
import { runSearch } from './search.actions';
import { checkExpiry, refreshEntitlement } from './subscription.actions';

/** Asks the store and the system what may have changed outside the app. */
export const refreshExternalState = (): void => {
  void refreshEntitlement();
  void replanReminders();
};

/** Starts all that the first screen does not wait for, and keeps it in step until the returned function is called. */
export const startBackgroundTasks = (): (() => void) => {
  void yieldToUi().then(loadJournal);
  // What will not go now goes with the next export.
  removeExportedFiles().catch(logAndReturn('background.startBackgroundTasks'));
  refreshExternalState();

  const expiry = setInterval(checkExpiry, MINUTE);
  const stops = [
    () => clearInterval(expiry),

    watchAppState((appState) => {
      void retryUnwritten();
      void removeExpired();
      if (appState === 'active') refreshExternalState();
    }),
    useJournalStore.subscribe(({ entries, status }, before) => {
      if (entries === before.entries) return;
      void runSearch();
      if (status !== 'ready') return;
      void indexJournal();
      void replanReminders();
    }),
    usePreferencesStore.subscribe(({ settings }, before) => {
      if (isSouthern(settings) !== isSouthern(before.settings))
        void refreshSnapshot(Date.now());
      if (JSON.stringify(settings) !== JSON.stringify(before.settings))
        void handleSettingsChange();
    }),
    useSubscriptionStore.subscribe(({ hasAccess }, before) => {
      if (hasAccess !== before.hasAccess) void replanReminders();
    }),
  ];
  return () => stops.forEach((stop) => stop());
};
