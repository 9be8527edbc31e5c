export const loadLock = (): Promise<void> => Promise.resolve();
