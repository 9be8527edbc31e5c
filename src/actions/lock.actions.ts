import { hasBeenAwayTooLong } from '@/helpers/lock/rules';
import type { AppStatus } from '@/services/appState.service';
import {
  passesBiometrics,
  passesPhoneUnlock,
} from '@/services/biometrics.service';
import { logAndReturn } from '@/services/log.service';
import { readPin } from '@/services/pin.service';
import { useLockStore } from '@/stores/lock.store';
import { waitFor } from '@/stores/waitFor';

import { resetAttempts } from './pin.actions';

const { getState, setState } = useLockStore;

export const loadLock = async (): Promise<void> => {
  const pin = await readPin();
  // Android may rebuild the screens and keep the stores, and the return then goes unheard.
  setState({ isAway: false, leftAt: null });
  if (typeof pin === 'string') setState({ record: null, challenge: pin });
  else setState({ record: pin, challenge: pin && 'pin', hasOpened: !pin });
};

export const unlock = (): void =>
  setState({ challenge: null, hasOpened: true });

export const unlockWithBiometrics = async (): Promise<void> => {
  if (
    !(await passesBiometrics().catch(
      logAndReturn('lock.unlockWithBiometrics', false),
    ))
  )
    return;
  unlock();
  await resetAttempts();
};

/** Lets the phone's owner choose a new PIN in place of one whose record is gone. */
export const proveOwnership = async (): Promise<void> => {
  if (
    await passesPhoneUnlock().catch(logAndReturn('lock.proveOwnership', false))
  )
    setState({ challenge: 'newPin' });
};

const lockIfDue = (): void => {
  const { record, leftAt } = getState();
  if (record && leftAt !== null && hasBeenAwayTooLong(leftAt, Date.now()))
    setState({ challenge: 'pin' });
};

export const handleAppStateChange = (appState: AppStatus): void => {
  lockIfDue();
  const leavesAt = appState === 'background' ? Date.now() : null;
  setState(({ leftAt }) => ({
    isAway: appState !== 'active',
    leftAt: appState === 'active' ? null : (leftAt ?? leavesAt),
  }));
};

/**
 * Holds back a link or a tapped reminder, which can arrive before the app is told
 * that it is back. On iOS a screen opened after the Lock would lie above it.
 */
export const whenUnlocked = async (): Promise<void> => {
  lockIfDue();
  await waitFor(
    useLockStore,
    ({ challenge, hasOpened }) => hasOpened && !challenge,
  );
};
