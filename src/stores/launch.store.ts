import { create } from 'zustand';

import type { LoadStatus } from '@/types/storage';

/** `outdated`: a newer version stored the settings. `elsewhere`: another tab has the journal. */
export type LaunchStatus = LoadStatus | 'outdated' | 'elsewhere';

interface LaunchStore {
  status: LaunchStatus;
}

export const useLaunchStore = create<LaunchStore>(() => ({
  status: 'loading',
}));
