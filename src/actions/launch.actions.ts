import { logError } from '@/services/log.service';
import { useLaunchStore } from '@/stores/launch.store';

import { loadLock } from './lock.actions';
import { loadPreferences } from './preferences.actions';
import { loadEntitlement } from './subscription.actions';

/** Reads the little that the first screen depends on. The journal is not part of it. */
export const launch = async (): Promise<void> => {
  useLaunchStore.setState({ status: 'loading' });
  try {
    // The Lock goes first: it tells a reinstall by storage that nothing has written to.
    await loadLock();
    await Promise.all([loadPreferences(), loadEntitlement()]);
    useLaunchStore.setState({ status: 'ready' });
  } catch (error) {
    logError('launch.launch', error);
    useLaunchStore.setState({ status: 'failed' });
  }
};
