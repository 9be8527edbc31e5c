import { hasBeenAwayTooLong } from '@/helpers/lock/rules';
import {
  passesBiometrics,
  passesPhoneUnlock,
} from '@/services/identity.service';
import { readPin } from '@/services/pin.service';
import type { Presence } from '@/services/presence.service';
import { useLockStore } from '@/stores/lock.store';
import { until } from '@/stores/until';

import { forgiveAttempts } from './pin.actions';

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
  if (!(await passesBiometrics().catch(() => false))) return;
  unlock();
  await forgiveAttempts();
};

/** Lets the phone's owner choose a new PIN in place of one whose record is gone. */
export const proveOwnership = async (): Promise<void> => {
  if (await passesPhoneUnlock().catch(() => false))
    setState({ challenge: 'newPin' });
};

const lockIfDue = (): void => {
  const { record, leftAt } = getState();
  if (record && leftAt !== null && hasBeenAwayTooLong(leftAt, Date.now()))
    setState({ challenge: 'pin' });
};

export const followPresence = (presence: Presence): void => {
  lockIfDue();
  const leavesAt = presence === 'background' ? Date.now() : null;
  setState(({ leftAt }) => ({
    isAway: presence !== 'active',
    leftAt: presence === 'active' ? null : (leftAt ?? leavesAt),
  }));
};

/**
 * Holds back a link or a tapped reminder, which can arrive before the app is told
 * that it is back. On iOS a screen opened after the Lock would lie above it.
 */
export const whenUnlocked = async (): Promise<void> => {
  lockIfDue();
  await until(
    useLockStore,
    ({ challenge, hasOpened }) => hasOpened && !challenge,
  );
};
