export const LocationSection = (): null => null;
