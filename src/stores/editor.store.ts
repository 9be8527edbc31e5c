import { create } from 'zustand';

import type { EditorStatus } from '@/helpers/editor/status';
import type { EntryProblem } from '@/helpers/journal/rules';
import type { Draft } from '@/types/entry';
import type { Carriable } from '@/types/inspiration';

export interface Resumption {
  /** The draft as it was found. */
  found: Draft;
  /** What "Write about this" brought along. */
  carried: Carriable | null;
  /** What became of it. Unset if it was refused, or has been undone. */
  outcome?: 'added' | 'waiting';
  /** The day that "Write for this day" asked for. */
  pastDay?: string;
}

export type DraftStatus = 'none' | 'pending' | 'stored' | 'failed';

export interface EditorStore {
  status: EditorStatus;
  /** Null until it has opened. */
  draft: Draft | null;
  /** What the Editor holds while untouched, when there is no need to keep a draft. */
  origin: Draft | null;
  /** Set when Write or Edit picked up a draft, until the writer types. */
  resumption: Resumption | null;
  draftStatus: DraftStatus;
  /** What to do about a draft that could not be stored. */
  advice: string;
  problem: EntryProblem | null;
  /** What is wrong with the date being typed. The draft holds the last sound one. */
  dateProblem: string | null;
  /** Until this time, a keystroke joins the last step of Undo. */
  typingUntil: number;
  isDatePanelOpen: boolean;
  isInspirationOpen: boolean;
  hasFocus: boolean;
  /** A new object asks the fields to go back to the draft's place. */
  caretRequest: { showCaret: boolean };
}

export const useEditorStore = create<EditorStore>(() => ({
  status: 'closed',
  draft: null,
  origin: null,
  resumption: null,
  draftStatus: 'none',
  advice: '',
  problem: null,
  dateProblem: null,
  typingUntil: 0,
  isDatePanelOpen: false,
  isInspirationOpen: false,
  hasFocus: false,
  caretRequest: { showCaret: false },
}));
