import { showToast, withdrawUndo } from '@/actions/toast.actions';
import { carryInto, withoutCarry } from '@/helpers/inspiration/carry';
import { movedEntryAt, nextVersion } from '@/helpers/journal/drafts';
import type { TextField } from '@/helpers/journal/rules';
import { carryProblem, DATE_RULE } from '@/helpers/journal/rules';
import { capitalise } from '@/helpers/text/words';
import { isSupportedDay } from '@/helpers/time/wallTime';
import { useEditorStore } from '@/stores/editor.store';
import type { Draft, EntryEmotion } from '@/types/entry';
import type { Carriable } from '@/types/inspiration';

import { scheduleAutosave } from './autosave.actions';
import { blurField, restoreCaret } from './caret.actions';

const { getState, setState } = useEditorStore;

const editDraft = (change: (draft: Draft) => Partial<Draft>): void => {
  const { draft, draftStatus } = getState();
  if (!draft) return;
  setState({
    draft: {
      ...draft,
      ...change(draft),
      updatedAt: nextVersion(draft, Date.now()),
    },
    draftStatus: draftStatus === 'failed' ? draftStatus : 'pending',
    problem: null,
  });
  scheduleAutosave();
};

export const changeText = (field: TextField, text: string): void => {
  if (text === getState().draft?.[field]) return;
  withdrawUndo();
  editDraft(() => ({ [field]: text }));
};

export const changeEmotions = (emotions: EntryEmotion[]): void =>
  editDraft(() => ({ emotions }));

/** Gives up a date that was left half typed. */
export const clearDateProblem = (): void => setState({ dateProblem: null });

/** Takes the date and time as they stand in the pickers, sound or not. */
export const changeMoment = (day: string, clock: string): void => {
  if (!isSupportedDay(day)) return setState({ dateProblem: DATE_RULE });
  if (!clock) return setState({ dateProblem: 'Choose a time.' });
  clearDateProblem();
  editDraft((draft) => ({ entryAt: movedEntryAt(draft, day, clock) }));
};

/** Takes the carry back, unless the text has changed since: it never removes writing. */
export const undoCarry = (before: Draft, carried: Carriable): void => {
  withdrawUndo();
  const { draft } = getState();
  if (draft?.body !== carryInto(before, carried).body) return;
  editDraft(() => withoutCarry(draft, before));
  restoreCaret();
};

/** Puts something in at the caret, or says why it does not fit. */
export const insertQuote = (carried: Carriable): void => {
  const { draft: before, status } = getState();
  if (!before || status === 'submitting') return;
  const after = carryInto(before, carried);
  const problem = carryProblem(after.body, carried.kind);
  if (problem) {
    setState({ problem });
    return restoreCaret();
  }
  editDraft(() => after);
  restoreCaret(true);
  showToast(`${capitalise(carried.kind)} added`, () =>
    undoCarry(before, carried),
  );
};

/** Carries a choice from Inspiration, which stays open where it lies beside the writing. */
export const carry = async (
  carried: Carriable,
  staysOpen: boolean,
): Promise<void> => {
  await blurField();
  if (!getState().isInspirationOpen) return;
  setState({ isInspirationOpen: staysOpen });
  insertQuote(carried);
};

const showInspiration = (isInspirationOpen: boolean): void => {
  const { hasFocus, status } = getState();
  setState({ isInspirationOpen });
  // A field that kept its focus is left alone, since a phone would scroll it to the caret.
  if (!hasFocus || status === 'blurring') restoreCaret();
};

export const openInspiration = (): void => showInspiration(true);

export const closeInspiration = (): void => showInspiration(false);
