import type * as native from './system.service';

/** A page goes on working while the screen sleeps. */
export const keepScreenOn: typeof native.keepScreenOn = () => () => undefined;

const outOfReach = (): Promise<void> =>
  Promise.reject(new Error('A browser cannot open a page of the system.'));

export const openSystemSettings: typeof native.openSystemSettings = outOfReach;

export const openStoreSubscriptions: typeof native.openStoreSubscriptions =
  outOfReach;

export const ignoreStrayClicks: typeof native.ignoreStrayClicks = () => {
  let pressed: Element | null = null;
  const check = (event: MouseEvent): void => {
    if (event.detail === 2 && pressed?.isConnected === false)
      event.stopPropagation();
    pressed = (event.target as Element).closest('button');
  };
  window.addEventListener('click', check, true);
  return () => window.removeEventListener('click', check, true);
};
