import {
  afterRightPin,
  afterWrongPin,
  waitLeft,
  withWaitInBounds,
} from '@/helpers/lock/rules';
import { passesBiometrics } from '@/services/biometrics.service';
import { logAndReturn, logError } from '@/services/log.service';
import {
  createPin,
  erasePin,
  isRightPin,
  writePinRecord,
} from '@/services/pin.service';
import { withTimeout } from '@/services/scheduler.service';
import { useLockStore } from '@/stores/lock.store';
import type { PinRecord } from '@/types/lock';

import { showToast } from './toast.actions';

const ATTEMPTS_TIMEOUT = 2000;

const { getState, setState } = useLockStore;

/** A count that cannot be stored still holds in memory, and never keeps the owner out. */
const updateAttempts = async (
  change: (record: PinRecord, now: number) => PinRecord,
): Promise<void> => {
  const { record: before } = getState();
  const record = before && change(before, Date.now());
  if (!record || record === before) return;
  setState({ record });
  await withTimeout(ATTEMPTS_TIMEOUT, writePinRecord(record)).catch(
    logAndReturn('pin.updateAttempts'),
  );
};

export const resetAttempts = (): Promise<void> => updateAttempts(afterRightPin);

export const clampWait = (): Promise<void> => updateAttempts(withWaitInBounds);

/** A wrong PIN counts towards the wait, wherever it is asked for. */
export const checkPin = async (pin: string): Promise<boolean> => {
  const { record } = getState();
  if (!record || waitLeft(record, Date.now())) return false;
  const isRight = await isRightPin(pin, record);
  await updateAttempts(isRight ? afterRightPin : afterWrongPin);
  return isRight;
};

/** Says whether the PIN was stored. */
export const setPin = async (pin: string): Promise<boolean> => {
  try {
    setState({
      record: await createPin(pin, getState().record?.biometric ?? false),
    });
    return true;
  } catch (error) {
    logError('pin.setPin', error);
    return false;
  }
};

export const removePin = async (): Promise<void> => {
  try {
    await erasePin();
    setState({ record: null });
    showToast('PIN removed');
  } catch (error) {
    logError('pin.removePin', error);
    showToast('The PIN could not be removed. Try again.');
  }
};

/** Turning it on takes a first successful try, which is also when the system asks for consent. */
export const setBiometric = async (biometric: boolean): Promise<void> => {
  try {
    if (biometric && !(await passesBiometrics()))
      return showToast('That was not confirmed, so it stays off.');
    const { record } = getState();
    if (!record) return;
    await writePinRecord({ ...record, biometric });
    setState({ record: { ...record, biometric } });
  } catch (error) {
    logError('pin.setBiometric', error);
    showToast('That setting could not be saved. Try again.');
  }
};
