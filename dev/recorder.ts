import { create } from 'zustand';

import type { Notifier } from '@/services/notifier.service';
import type { Permission, Reminder } from '@/types/reminders';

import { marked } from './marker';

interface RecorderStore {
  permission: Permission;
  scheduled: Reminder[];
}

export const useRecorderStore = create<RecorderStore>(() => ({
  permission: 'granted',
  scheduled: [],
}));

const { getState, setState } = useRecorderStore;

/** Keeps reminders in memory and shows none. It has permission until its switch takes that away. */
export const recorder = marked<Notifier>({
  permission: async () => getState().permission,

  request: async () => getState().permission,

  schedule: async (reminder) =>
    setState(({ scheduled }) => ({ scheduled: [...scheduled, reminder] })),

  cancelAll: async () => setState({ scheduled: [] }),

  watchTaps: () => () => undefined,
});
