import { create } from 'zustand';

import type { Deleted } from '@/types/entry';
import type { LoadStatus } from '@/types/storage';

interface DeletedStore {
  /** `failed` when any of them could not be read. */
  status: LoadStatus;
  /** The last deleted first. */
  items: Deleted[];
}

export const useDeletedStore = create<DeletedStore>(() => ({
  status: 'loading',
  items: [],
}));
