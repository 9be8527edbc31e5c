import { create } from 'zustand';

import type { Draft } from '@/types/entry';
import type { LoadStatus, UnreadablePart } from '@/types/storage';

interface DraftsStore {
  status: LoadStatus;
  drafts: Draft[];
  /** Ids of drafts that are only in memory, because their last write has not landed. */
  unwritten: string[];
  unreadable: UnreadablePart[];
}

export const useDraftsStore = create<DraftsStore>(() => ({
  status: 'loading',
  drafts: [],
  unwritten: [],
  unreadable: [],
}));
