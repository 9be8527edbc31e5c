import { create } from 'zustand';

import type { Permission } from '@/types/reminders';

interface RemindersStore {
  permission: Permission;
  /** The system did not take the last plan. */
  hasFailed: boolean;
  /** The plan that it holds, as JSON, so that an unchanged one is not sent again. */
  scheduled: string | null;
}

export const useRemindersStore = create<RemindersStore>(() => ({
  permission: 'undetermined',
  hasFailed: false,
  scheduled: null,
}));
