import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';

const promptMessage = 'Unlock Earthshine';

export const hasBiometrics = async (): Promise<boolean> =>
  (await getEnrolledLevelAsync()) > SecurityLevel.SECRET;

/** Never falls back to the phone's passcode, which others may know. */
export const passesBiometrics = async (): Promise<boolean> => {
  const { success } = await authenticateAsync({
    promptMessage,
    disableDeviceFallback: true,
    cancelLabel: 'Use PIN',
    fallbackLabel: '',
  });
  return success;
};

/** The phone's own unlock, of whatever kind. A phone that has none passes. */
export const passesPhoneUnlock = async (): Promise<boolean> =>
  (await getEnrolledLevelAsync()) === SecurityLevel.NONE ||
  (await authenticateAsync({ promptMessage })).success;
