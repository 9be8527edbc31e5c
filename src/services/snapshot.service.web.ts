/** A browser has no widgets to keep a snapshot for. */
export const refreshSnapshot = (): Promise<void> => Promise.resolve();
