export const LockSection = (): null => null;
