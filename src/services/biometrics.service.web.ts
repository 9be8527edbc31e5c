import type * as native from './biometrics.service';

export const hasBiometrics: typeof native.hasBiometrics = async () => false;

export const passesBiometrics: typeof native.passesBiometrics = async () =>
  false;

export const passesPhoneUnlock: typeof native.passesPhoneUnlock = async () =>
  true;
