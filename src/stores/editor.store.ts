import { create } from 'zustand';

import type { EntryProblem } from '@/helpers/journal/rules';
import type { Draft, Writing } from '@/types/entry';
import type { Carriable } from '@/types/inspiration';

export interface Resumption {
  /** The draft as it was found. */
  found: Draft;
  /** What "Write about this" brought along. */
  carried: Carriable | null;
}

export interface EditorStore {
  /** What is on the page. Null until it has opened. */
  draft: Draft | null;
  /** What the page says while untouched, when there is no need to keep a draft. */
  origin: Writing | null;
  /** Set when Write picked up an unfinished entry. */
  resumption: Resumption | null;
  /** The stored draft could not be read, so nothing was opened over it. */
  isUnreadable: boolean;
  keeping: 'nothing' | 'pending' | 'kept' | 'failed';
  problem: EntryProblem | null;
  /** What is wrong with the date being typed. The draft holds the last sound one. */
  dateProblem: string | null;
  isInspiring: boolean;
  hasFocus: boolean;
  /** The fields have been asked to let go of the keyboard. */
  isPaused: boolean;
  /** Save or Discard is under way, and the draft is theirs. */
  isEnding: boolean;
  /** A new object asks the fields to go back to the draft's place. */
  recall: { showCaret: boolean };
}

export const useEditorStore = create<EditorStore>(() => ({
  draft: null,
  origin: null,
  resumption: null,
  isUnreadable: false,
  keeping: 'nothing',
  problem: null,
  dateProblem: null,
  isInspiring: false,
  hasFocus: false,
  isPaused: false,
  isEnding: false,
  recall: { showCaret: false },
}));
