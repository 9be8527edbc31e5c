import type * as native from './secrets.service';

// A browser has no secure store. See docs/privacy.md.
const KEY = 'earthshine.pin';

export const readSecret: typeof native.readSecret = async () =>
  localStorage.getItem(KEY);

export const writeSecret: typeof native.writeSecret = async (text) =>
  localStorage.setItem(KEY, text);

export const removeSecret: typeof native.removeSecret = async () =>
  localStorage.removeItem(KEY);
