import { create } from 'zustand';

interface LockStore {
  /** The Lock is over the app. */
  isLocked: boolean;
}

export const useLockStore = create<LockStore>(() => ({ isLocked: false }));
