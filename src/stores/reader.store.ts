import { create } from 'zustand';

interface ReaderStore {
  /** The entry that was opened last. */
  id?: string;
  /** The list that it was opened from. Without one, the whole journal. */
  ids?: readonly string[];
}

export const useReaderStore = create<ReaderStore>(() => ({}));
