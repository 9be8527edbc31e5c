import * as SecureStore from 'expo-secure-store';

const KEY = 'earthshine.pin';

// The record never leaves this phone, in a backup or otherwise.
const OPTIONS = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const readSecret = (): Promise<string | null> =>
  SecureStore.getItemAsync(KEY, OPTIONS);

export const writeSecret = (text: string): Promise<void> =>
  SecureStore.setItemAsync(KEY, text, OPTIONS);

export const removeSecret = (): Promise<void> =>
  SecureStore.deleteItemAsync(KEY, OPTIONS);
