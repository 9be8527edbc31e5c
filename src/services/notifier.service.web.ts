import type { Notifier } from './notifier.service';

/** A closed page cannot notify anyone, so a browser counts as having said no. */
export const systemNotifier: Notifier = {
  permission: async () => 'denied',
  request: async () => 'denied',
  schedule: () => Promise.reject(new Error('A browser has no reminders.')),
  cancelAll: async () => undefined,
  watchTaps: () => () => undefined,
};
