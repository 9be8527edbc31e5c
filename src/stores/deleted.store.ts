import { create } from 'zustand';

import type { Deleted } from '@/types/entry';
import type { LoadStatus } from '@/types/storage';

interface DeletedStore {
  /** `failed` when any of them could not be read. */
  status: LoadStatus;
  /** The last deleted first. */
  items: Deleted[];
  /** Set while the person is asked about something whose copy there was no room to keep. */
  deleteForGood: (() => void) | null;
}

export const useDeletedStore = create<DeletedStore>(() => ({
  status: 'loading',
  items: [],
  deleteForGood: null,
}));
