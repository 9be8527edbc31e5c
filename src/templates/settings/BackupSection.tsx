export const BackupSection = (): null => null;
