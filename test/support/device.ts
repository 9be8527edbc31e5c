import { Platform } from 'react-native';

/** The phone's keychain, sensors and clipboard. */
export const device = {
  reset() {
    Object.assign(device, {
      keychain: new Map(),
      /** Runs before each 'read', 'write' and 'delete' of the keychain. It may wait or throw. */
      beforeKeychain: null,
      /** 0 is no screen lock, 1 a passcode, 3 a face or fingerprint. */
      security: 3,
      recognisesOwner: true,
      /** The error of a prompt that does not. */
      promptError: 'user_cancel',
      /** Runs before each 'level' and 'prompt' of the sensor. It may wait or throw. */
      beforeSensor: null,
      /** The options of each system unlock prompt. */
      prompts: [],
      isWindowSecure: false,
      reducesMotion: false,
      allowsLocation: true,
      locationQuestions: 0,
      /** Null never gives a fix. */
      position: null,
      clipboard: '',
    });
  },
};

const keychain = (call, effect) => async (key, value) => {
  await device.beforeKeychain?.(call);
  return effect(key, value);
};

const deleteItem = keychain(
  'delete',
  (key) => void device.keychain.delete(key),
);

export const secureStore = {
  getItemAsync: keychain('read', (key) => device.keychain.get(key) ?? null),
  setItemAsync: keychain(
    'write',
    (key, value) => void device.keychain.set(key, value),
  ),
  deleteItemAsync: (key) =>
    deleteItem(key).catch((error) => {
      // On iOS the library ignores what the Keychain answers to a delete.
      if (Platform.OS !== 'ios') throw error;
    }),
};

export const localAuthentication = {
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: async () => {
    await device.beforeSensor?.('level');
    return device.security;
  },
  authenticateAsync: async (options) => {
    device.prompts.push(options);
    await device.beforeSensor?.('prompt');
    return device.recognisesOwner
      ? { success: true }
      : { success: false, error: device.promptError };
  },
};

export const screenCapture = {
  usePreventScreenCapture: () =>
    void Object.assign(device, { isWindowSecure: true }),
};

export const location = {
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: async () => {
    device.locationQuestions += 1;
    return { status: device.allowsLocation ? 'granted' : 'denied' };
  },
  getCurrentPositionAsync: () =>
    new Promise(
      (resolve) => device.position && resolve({ coords: device.position }),
    ),
};

export const clipboard = {
  setStringAsync: async (text) => {
    device.clipboard = text;
    return true;
  },
};
