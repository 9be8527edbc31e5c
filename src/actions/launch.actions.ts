import { NewerVersionError } from '@/helpers/errors';
import { logError } from '@/services/log.service';
import { watchForStall } from '@/services/storage.service';
import { claimJournal } from '@/services/tabLock.service';
import type { LaunchStatus } from '@/stores/launch.store';
import { useLaunchStore } from '@/stores/launch.store';

import { loadLock } from './lock.actions';
import { loadPreferences } from './preferences.actions';
import { loadEntitlement } from './subscription.actions';

const setStatus = (status: LaunchStatus): void =>
  useLaunchStore.setState({ status });

const loadSettings = async (): Promise<void> => {
  // The Lock goes first: it tells a reinstall by storage that nothing has written to.
  await loadLock();
  await Promise.all([loadPreferences(), loadEntitlement()]);
};

let latestAttempt = 0;

/** Reads the little that the first screen depends on. The journal is not part of it. */
export const launch = async (): Promise<void> => {
  const attempt = (latestAttempt += 1);
  const fail = (error: unknown): void => {
    logError('launch', error);
    if (attempt === latestAttempt)
      setStatus(error instanceof NewerVersionError ? 'outdated' : 'failed');
  };
  setStatus('loading');
  try {
    await claimJournal(() => setStatus('elsewhere'));
    await watchForStall(loadSettings(), fail);
    setStatus('ready');
  } catch (error) {
    fail(error);
  }
};
