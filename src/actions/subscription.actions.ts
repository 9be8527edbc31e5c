export const loadEntitlement = (): Promise<void> => Promise.resolve();
