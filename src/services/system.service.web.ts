import type * as native from './system.service';

/** A page goes on working while the screen sleeps. */
export const keepScreenOn: typeof native.keepScreenOn = () => () => undefined;

const outOfReach = (): Promise<void> =>
  Promise.reject(new Error('A browser cannot open a page of the system.'));

export const openSystemSettings: typeof native.openSystemSettings = outOfReach;

export const openStoreSubscriptions: typeof native.openStoreSubscriptions =
  outOfReach;
