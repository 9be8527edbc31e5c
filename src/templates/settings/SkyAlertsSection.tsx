export const SkyAlertsSection = (): null => null;
