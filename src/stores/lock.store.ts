import { create } from 'zustand';

import type { PinRecord } from '@/types/lock';

/** What the Lock asks for: the PIN, another try at reading it, the phone's unlock, or a new PIN. */
export type Challenge = 'pin' | 'unreadable' | 'lost' | 'newPin';

interface LockStore {
  record: PinRecord | null;
  /** Null while the app is unlocked. */
  challenge: Challenge | null;
  /** The app has been unlocked at least once since launch. */
  hasOpened: boolean;
  /** The app is not in front, so the app switcher may be showing it. */
  isAway: boolean;
  /** When it went to the background. */
  leftAt: number | null;
}

export const useLockStore = create<LockStore>(() => ({
  record: null,
  challenge: null,
  hasOpened: false,
  isAway: false,
  leftAt: null,
}));
