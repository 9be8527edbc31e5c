import { create } from 'zustand';

import type { LoadStatus } from '@/types/storage';

interface LaunchStore {
  status: LoadStatus;
}

export const useLaunchStore = create<LaunchStore>(() => ({
  status: 'loading',
}));
