import { stampWithMoon } from '@/helpers/journal/entries';
import type { EntryProblem } from '@/helpers/journal/rules';
import { entryProblem } from '@/helpers/journal/rules';
import { useEditorStore } from '@/stores/editor.store';
import type { Draft } from '@/types/entry';

import { scheduleAutosave, stopAutosave } from './autosave.actions';
import { dropDraft, keepDraft } from './drafts.actions';
import { saveEntry } from './journal.actions';
import { goBack } from './navigation.actions';
import { finishWord, returnToPlace } from './place.actions';
import { showToast } from './toast.actions';

const { getState, setState } = useEditorStore;

const refuse = (problem: EntryProblem | null): void => {
  setState({ problem, isEnding: false });
  scheduleAutosave();
  returnToPlace();
};

/** Hands the draft to a last task and closes the Editor, or stays with every word if it fails. */
const endWith = async (
  task: (draft: Draft) => Promise<void>,
  done: string,
  failure: string,
): Promise<void> => {
  const { draft, isEnding } = getState();
  if (!draft || isEnding) return;
  stopAutosave();
  setState({ isEnding: true, isPaused: false });
  // Closing the Editor meanwhile clears `isEnding`.
  try {
    await task(draft);
  } catch {
    return getState().isEnding
      ? refuse({ field: 'body', message: failure })
      : showToast(failure);
  }
  if (getState().isEnding) goBack();
  showToast(done);
};

const turnIntoEntry = async (open: Draft): Promise<void> => {
  const draft = { ...open, updatedAt: new Date().toISOString() };
  // After a crash, a draft that equals its entry is known to be finished.
  if (!(await keepDraft(draft))) setState({ keeping: 'failed' });
  await saveEntry(stampWithMoon(draft));
  await dropDraft(draft.id).catch(() => undefined);
};

export const savePage = async (): Promise<void> => {
  await finishWord();
  const { draft, dateProblem } = getState();
  const problem = draft && entryProblem(draft);
  if (problem || dateProblem) return refuse(problem);
  await endWith(
    turnIntoEntry,
    'Entry saved',
    'The entry could not be saved. Your words are still here: free some space and try again.',
  );
};

export const discardPage = (): Promise<void> =>
  endWith(
    ({ id }) => dropDraft(id),
    'Draft discarded',
    'The draft could not be discarded. Try again.',
  );
