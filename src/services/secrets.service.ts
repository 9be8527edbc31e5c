import * as SecureStore from 'expo-secure-store';

import { logAndReturn } from './log.service';
import { withTimeout } from './scheduler.service';

const KEY = 'earthshine.pin';
const READ_TIMEOUT = 5000;

// The record never leaves this phone, in a backup or otherwise.
const OPTIONS = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const readSecret = (): Promise<string | null> =>
  withTimeout(READ_TIMEOUT, SecureStore.getItemAsync(KEY, OPTIONS));

/** No time limit: a PIN that was reported as not stored, and then was, would lock its owner out. */
export const writeSecret = (text: string): Promise<void> =>
  SecureStore.setItemAsync(KEY, text, OPTIONS);

export const removeSecret = async (): Promise<void> => {
  await SecureStore.deleteItemAsync(KEY, OPTIONS);
  // On iOS the library ignores what the Keychain answers to a delete.
  if (await readSecret().catch(logAndReturn('secrets.remove', null)))
    throw new Error('The secure store kept the record.');
};
