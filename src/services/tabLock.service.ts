/**
 * Resolves once no other copy of the app has the journal open, and calls `onWait`
 * if one has. A phone runs only one.
 */
export const claimJournal = (_onWait: () => void): Promise<void> =>
  Promise.resolve();
