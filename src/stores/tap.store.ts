import { create } from 'zustand';

export interface Tap {
  pageX: number;
  pageY: number;
}

/** The last tap, for as long as a second one there would make a double tap. */
export const useTapStore = create<{ tap: Tap | null }>(() => ({ tap: null }));
