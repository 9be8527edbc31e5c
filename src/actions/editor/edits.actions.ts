import { announce } from '@/actions/toast.actions';
import type { Direction } from '@/helpers/editor/history';
import { stepThrough, withStep, withText } from '@/helpers/editor/history';
import { reflectionAt, withCaretUnder } from '@/helpers/editor/questions';
import { carryInto } from '@/helpers/inspiration/carry';
import { asTitle, nextVersion } from '@/helpers/journal/drafts';
import type { TextField } from '@/helpers/journal/rules';
import { carryProblem } from '@/helpers/journal/rules';
import type { Question } from '@/helpers/text/quotes';
import { capitalise } from '@/helpers/text/words';
import type { EditorStore } from '@/stores/editor.store';
import { useEditorStore } from '@/stores/editor.store';
import type { Draft, EntryEmotion } from '@/types/entry';
import type { Carriable } from '@/types/inspiration';

import { scheduleAutosave } from './autosave.actions';
import { blurField, recordPlace, restoreCaret } from './caret.actions';
import { dispatch } from './dispatch';

/** A pause of this long ends a step of Undo. */
const TYPING_PAUSE = 1000;

const { getState, setState } = useEditorStore;

/** The one way in which the open draft's writing changes. */
export const editDraft = (
  change: Partial<Draft>,
  also: Partial<EditorStore> = {},
): void => {
  const { draft, draftStatus, status } = getState();
  if (!draft) return;
  // Save or Discard goes on with the version that it took, and this one stays open.
  if (status === 'submitting') dispatch('reject');
  setState({
    draft: { ...draft, ...change, updatedAt: nextVersion(draft, Date.now()) },
    draftStatus: draftStatus === 'failed' ? draftStatus : 'pending',
    problem: null,
    typingUntil: 0,
    ...also,
  });
  scheduleAutosave();
};

export const changeText = (field: TextField, reported: string): void => {
  const { draft, typingUntil, dateProblem } = getState();
  const text = field === 'title' ? asTitle(reported) : reported;
  if (!draft || text === draft[field]) return;
  const now = Date.now();
  const typed = withText(draft, field, text, now < typingUntil);
  editDraft(typed.draft, {
    typingUntil: typed.isRun ? now + TYPING_PAUSE : 0,
    resumption: null,
    isDatePanelOpen: dateProblem !== null,
  });
};

export const changeEmotions = (emotions: EntryEmotion[]): void =>
  editDraft({ emotions });

export const stepHistory = (direction: Direction): void => {
  const { draft, resumption, status } = getState();
  if (!draft?.history[direction].length || status === 'submitting') return;
  editDraft(stepThrough(draft, direction), {
    resumption: resumption && { ...resumption, outcome: undefined },
  });
  restoreCaret(true);
};

export const goToQuestion = (question: Question): void => {
  const { draft } = getState();
  if (!draft) return;
  const moved = withCaretUnder(draft, question);
  if (moved.body === draft.body) recordPlace(moved.place);
  else editDraft(withStep(draft, moved, 'body'));
  restoreCaret(true);
};

/** The field keeps its focus, so the keyboard stays up. */
export const goToNextQuestion = (): void => {
  const { draft } = getState();
  const next = draft && reflectionAt(draft)?.next;
  if (!next) return;
  goToQuestion(next);
  announce(next.text);
};

/** Puts something in at the caret, or says why it does not fit. Says whether it went in. */
export const insertQuote = (
  carried: Carriable,
  isCaretSeen = true,
): boolean => {
  const { draft, status } = getState();
  if (!draft || status === 'submitting') return false;
  const after = carryInto(draft, carried, isCaretSeen);
  const problem = carryProblem(after.body, carried.kind);
  if (problem) setState({ problem });
  else {
    editDraft(withStep(draft, after, 'body'));
    announce(`${capitalise(carried.kind)} added`);
  }
  restoreCaret(!problem);
  return !problem;
};

/** Carries a choice from Inspiration, which stays open where it lies beside the writing. */
export const carry = async (
  carried: Carriable,
  staysOpen: boolean,
): Promise<void> => {
  await blurField();
  if (!getState().isInspirationOpen) return;
  setState({ isInspirationOpen: staysOpen, resumption: null });
  insertQuote(carried);
};

const showInspiration = (isInspirationOpen: boolean): void => {
  const { hasFocus, status } = getState();
  setState({ isInspirationOpen, isDatePanelOpen: false, dateProblem: null });
  // A field that kept its focus is left alone, since a phone would scroll it to the caret.
  if (!hasFocus || status === 'blurring') restoreCaret();
};

export const openInspiration = (): void => showInspiration(true);

export const closeInspiration = (): void => showInspiration(false);
