import { randomUUID } from 'expo-crypto';

import {
  deleteDraft,
  makeRoomForDraft,
  persistDraft,
} from '@/actions/drafts.actions';
import { saveEntry } from '@/actions/journal.actions';
import type { EditorRequest } from '@/actions/navigation.actions';
import { goBack } from '@/actions/navigation.actions';
import { showToast, withdrawUndo } from '@/actions/toast.actions';
import { adviceFor } from '@/helpers/errors';
import { carriableById } from '@/helpers/inspiration/carriables';
import {
  blankDraft,
  draftOf,
  draftToResume,
  readsTheSame,
  withPlainLineEnds,
} from '@/helpers/journal/drafts';
import { stampWithMoon } from '@/helpers/journal/entries';
import type { EntryProblem } from '@/helpers/journal/rules';
import { entryProblem } from '@/helpers/journal/rules';
import { usesHour12 } from '@/services/locale.service';
import { logAndReturn, logError } from '@/services/log.service';
import { useDraftsStore } from '@/stores/drafts.store';
import type { EditorStore } from '@/stores/editor.store';
import { useEditorStore } from '@/stores/editor.store';
import { useJournalStore } from '@/stores/journal.store';
import { hasLoaded, waitFor } from '@/stores/waitFor';
import type { Draft } from '@/types/entry';
import type { Carriable } from '@/types/inspiration';

import { flushDraft, scheduleAutosave, stopAutosave } from './autosave.actions';
import { blurField, restoreCaret } from './caret.actions';
import { dispatch } from './dispatch';
import { insertQuote, undoCarry } from './edits.actions';

const { getState, setState, getInitialState } = useEditorStore;

const show = (session: Partial<EditorStore>): void =>
  void dispatch('open', { ...getInitialState(), ...session });

const showBlankDraft = (carried: Carriable | null): void => {
  show({ draft: blankDraft(randomUUID(), Date.now()) });
  if (carried) insertQuote(carried);
  setState(({ draft }) => ({ origin: draft, draftStatus: 'none' }));
};

const resume = (found: Draft, carried: Carriable | null): void => {
  show({ draft: found, draftStatus: 'stored', resumption: { found, carried } });
  if (carried) insertQuote(carried);
};

/** A saved entry as a draft, as soon as the journal has loaded that far. */
const editOf = async (id: string): Promise<Draft | null> => {
  const isIt = (entry: { id: string }): boolean => entry.id === id;
  const { entries } = await waitFor(
    useJournalStore,
    (journal) => hasLoaded(journal) || journal.entries.some(isIt),
  );
  const entry = entries.find(isIt);
  return entry ? draftOf(withPlainLineEnds(entry), true) : null;
};

/** The session for a draft or a saved entry. Null when the id names neither. */
const sessionFor = async (
  id: string,
): Promise<Partial<EditorStore> | 'unreadable' | null> => {
  if (!(await makeRoomForDraft(id))) return 'unreadable';
  const held = useDraftsStore.getState().drafts.find((each) => each.id === id);
  const origin = !held || held.isEdit ? await editOf(id) : null;
  if (held)
    return { draft: withPlainLineEnds(held), origin, draftStatus: 'stored' };
  return origin && { draft: origin, origin, caretRequest: { showCaret: true } };
};

/** Opens what the route asks for, unless the Editor has closed by the time it is read. */
export const openDraft = async (
  { id, carry }: EditorRequest,
  isWanted: () => boolean,
): Promise<void> => {
  if (id && id === getState().draft?.id) return;
  await flushDraft();
  const { drafts } = await waitFor(useDraftsStore, hasLoaded);
  const session = id ? await sessionFor(id) : null;
  if (!isWanted()) return;
  if (session === 'unreadable')
    return void dispatch('failToRead', getInitialState());
  if (session) return show(session);
  const carried = carry ? carriableById(carry, usesHour12()) : null;
  const unfinished = id ? undefined : draftToResume(drafts, Date.now());
  if (unfinished) resume(withPlainLineEnds(unfinished), carried);
  else showBlankDraft(carried);
};

/** Leaves the resumed draft in the Journal. What came with "Write about this" moves to the new one. */
export const startNewDraft = async (): Promise<void> => {
  await blurField();
  const { resumption } = getState();
  if (!resumption) return;
  const { found, carried } = resumption;
  if (carried) undoCarry(found, carried);
  void flushDraft();
  withdrawUndo();
  showBlankDraft(carried);
};

/** A blank draft left open takes the time at which the writer comes back to it. */
export const renewBlankDraft = (): void => {
  const { draft, origin } = getState();
  if (!draft || draft.isEdit || !origin || !readsTheSame(draft, origin)) return;
  const { createdAt, entryAt } = blankDraft(draft.id, Date.now());
  const renewed = { ...draft, createdAt, entryAt };
  setState({ draft: renewed, origin: renewed });
};

/** Clears the Editor without keeping what is in it. */
export const resetEditor = (): void => {
  stopAutosave();
  withdrawUndo();
  dispatch('close', getInitialState());
};

export const closeEditor = async (): Promise<void> => {
  // The first tap of a double tap is still waiting for the keyboard.
  if (getState().status === 'blurring') return;
  await blurField();
  goBack();
};

/** Keeps the draft as the Editor goes, whatever closed it. */
export const endSession = async (): Promise<void> => {
  const flushed = flushDraft();
  resetEditor();
  const draftStatus = await flushed;
  if (draftStatus === 'stored') showToast('Draft kept in the Journal');
  if (draftStatus === 'failed')
    showToast(
      'Your draft is not stored yet. Keep the app open and free some space.',
    );
};

const refuse = (problem: EntryProblem | null): void => {
  dispatch('reject');
  setState({ problem });
  scheduleAutosave();
  restoreCaret();
};

/** Hands the draft to a last task and closes the Editor, or stays with every word if it fails. */
const submit = async (
  task: (draft: Draft) => Promise<void>,
  done: string,
  failure: string,
): Promise<void> => {
  const { draft } = getState();
  if (!draft || !dispatch('submit')) return;
  stopAutosave();
  const isStillOpen = (): boolean => getState().status === 'submitting';
  try {
    await task(draft);
  } catch (error) {
    logError('editor.submit', error);
    const message = `${failure}: ${adviceFor(error).toLowerCase()}`;
    return isStillOpen()
      ? refuse({ field: 'body', message })
      : showToast(message);
  }
  if (isStillOpen()) goBack();
  showToast(done);
};

const turnIntoEntry = async (open: Draft): Promise<void> => {
  const draft = { ...open, updatedAt: new Date().toISOString() };
  // After a crash, a draft that equals its entry is known to be finished.
  if (!(await persistDraft(draft))) setState({ draftStatus: 'failed' });
  await saveEntry(stampWithMoon(draft));
  await deleteDraft(draft.id).catch(logAndReturn('drafts.delete'));
};

export const saveDraft = async (): Promise<void> => {
  await blurField();
  const { draft, dateProblem } = getState();
  const problem = draft && entryProblem(draft);
  if (problem || dateProblem) return refuse(problem);
  await submit(
    turnIntoEntry,
    'Entry saved',
    'The entry could not be saved. Your words are still here',
  );
};

export const discardDraft = (): Promise<void> =>
  submit(
    ({ id }) => deleteDraft(id),
    'Draft discarded',
    'The draft could not be discarded',
  );
