import type * as native from './tabLock.service';

/** After a reload, the document that went may hold the lock for a moment longer. */
const HANDOVER_MS = 500;

let claim: Promise<void> | undefined;

export const claimJournal: typeof native.claimJournal = (onWait) =>
  (claim ??= new Promise((resolve, reject) => {
    const timer = setTimeout(onWait, HANDOVER_MS);
    navigator.locks
      .request('earthshine', () => {
        clearTimeout(timer);
        resolve();
        // Held until the tab closes.
        return new Promise(() => undefined);
      })
      .catch(reject);
  }));
