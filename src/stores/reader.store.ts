import { create } from 'zustand';

interface ReaderStore {
  /** The list that the Entry sheet was opened from, newest first. Without one, the whole journal. */
  ids?: readonly string[];
}

export const useReaderStore = create<ReaderStore>(() => ({}));
