import { create } from 'zustand';

import type { Notifier } from '@/services/notifier.service';
import type { Permission, Reminder } from '@/types/reminders';

import { marked } from './marker';

interface RecorderStore {
  permission: Permission;
  scheduled: Reminder[];
}

export const useRecorderStore = create<RecorderStore>(() => ({
  permission: 'undetermined',
  scheduled: [],
}));

const { getState, setState } = useRecorderStore;

/** Keeps reminders in memory and shows none. Asked for permission, it says yes. */
export const recorder = marked<Notifier>({
  permission: async () => getState().permission,

  async request() {
    if (getState().permission === 'undetermined')
      setState({ permission: 'granted' });
    return getState().permission;
  },

  schedule: async (reminder) =>
    setState(({ scheduled }) => ({ scheduled: [...scheduled, reminder] })),

  cancelAll: async () => setState({ scheduled: [] }),

  watchTaps: () => () => undefined,
});
