import { create } from 'zustand';

import type { Entry } from '@/types/entry';
import type { LoadStatus, UnreadablePart } from '@/types/storage';

interface JournalStore {
  status: LoadStatus;
  /** Saved entries, newest first. The list grows while the journal loads. */
  entries: Entry[];
  unreadable: UnreadablePart[];
  /** The pages that the last read knew of. */
  pageKeys: string[];
}

export const useJournalStore = create<JournalStore>(() => ({
  status: 'loading',
  entries: [],
  unreadable: [],
  pageKeys: [],
}));
