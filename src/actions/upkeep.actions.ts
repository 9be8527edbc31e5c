import { isSouthern } from '@/helpers/sky/moonShape';
import { MINUTE } from '@/helpers/time/wallTime';
import { removeExportedFiles } from '@/services/files.service';
import { watchPresence } from '@/services/presence.service';
import { breathe } from '@/services/scheduler.service';
import { refreshSnapshot } from '@/services/snapshot.service';
import { ignoreStrayClicks } from '@/services/system.service';
import { useJournalStore } from '@/stores/journal.store';
import { usePreferencesStore } from '@/stores/preferences.store';
import { useSubscriptionStore } from '@/stores/subscription.store';

import { retryUnwritten } from './drafts.actions';
import { indexJournal } from './indexing.actions';
import { loadJournal } from './journal.actions';
import { followSettings, replanReminders } from './reminders.actions';
import { runSearch } from './search.actions';
import { checkExpiry, refreshEntitlement } from './subscription.actions';

/** Asks the store and the system what may have changed outside the app. */
export const catchUp = (): void => {
  void refreshEntitlement();
  void replanReminders();
};

/** Starts all that the first screen does not wait for, and keeps it in step until the returned function is called. */
export const startUpkeep = (): (() => void) => {
  void breathe().then(loadJournal);
  // What will not go now goes with the next export.
  removeExportedFiles().catch(() => undefined);
  catchUp();

  const expiry = setInterval(checkExpiry, MINUTE);
  const stops = [
    () => clearInterval(expiry),
    ignoreStrayClicks(),
    watchPresence((presence) => {
      void retryUnwritten();
      if (presence === 'active') catchUp();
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
        void followSettings();
    }),
    useSubscriptionStore.subscribe(({ hasAccess }, before) => {
      if (hasAccess !== before.hasAccess) void replanReminders();
    }),
  ];
  return () => stops.forEach((stop) => stop());
};
