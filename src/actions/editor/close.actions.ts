import { reconcileWithEntry } from '@/actions/copies.actions';
import { moveDraftToDeleted, offerForGood } from '@/actions/deleted.actions';
import { findDraft } from '@/actions/drafts.actions';
import { saveAsEntry } from '@/actions/entries.actions';
import { goBack } from '@/actions/navigation.actions';
import { showToast } from '@/actions/toast.actions';
import { adviceFor, StallError } from '@/helpers/errors';
import { nextVersion } from '@/helpers/journal/drafts';
import type { EntryProblem } from '@/helpers/journal/rules';
import { entryProblem } from '@/helpers/journal/rules';
import { logError } from '@/services/log.service';
import { watchForStall } from '@/services/storage.service';
import { useEditorStore } from '@/stores/editor.store';
import type { Draft } from '@/types/entry';

import { flushDraft, scheduleAutosave, stopAutosave } from './autosave.actions';
import { blurField, restoreCaret } from './caret.actions';
import { dispatch } from './dispatch';

const { getState, setState, getInitialState } = useEditorStore;

/** Clears the Editor without keeping what is in it. */
export const resetEditor = (): void => {
  stopAutosave();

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
  const id = getState().draft?.id;
  const flushed = flushDraft();
  resetEditor();
  const warn = (advice: string): void =>
    showToast(`Your draft is not stored yet, so keep the app open. ${advice}`);
  const { draftStatus, advice } = await watchForStall(flushed, (error) =>
    warn(adviceFor(error)),
  );
  if (draftStatus === 'failed') warn(advice);
  if (!id || draftStatus === 'failed') return;
  // A slow Save may have landed while the draft was open again.
  await reconcileWithEntry(id);
  if (draftStatus === 'stored' && findDraft(id))
    showToast('Draft kept in the Journal');
};

const refuse = (problem: EntryProblem | null): void => {
  dispatch('reject');
  setState({ problem });
  scheduleAutosave();
  restoreCaret();
};

interface Submission {
  /** Gives what to say when it is done. */
  task: (draft: Draft) => Promise<string>;
  failure: string;
  onDone?: () => void;
}

/**
 * Hands the draft to a last task and leaves, or stays with every word if it fails.
 * A stalled task gives the fields back too, and may still finish.
 */
export const submit = async ({
  task,
  failure,
  onDone = goBack,
}: Submission): Promise<void> => {
  const { draft } = getState();
  if (!draft || !dispatch('submit', { problem: null })) return;
  stopAutosave();
  const isUnchanged = (): boolean => {
    const open = getState().draft;
    return open?.id === draft.id && open.updatedAt === draft.updatedAt;
  };
  let hasStalled = false;
  const fail = (error: unknown): void => {
    hasStalled = error instanceof StallError;
    logError('editor.submit', error);
    const message = `${failure} ${adviceFor(error)}`;
    if (isUnchanged()) refuse({ field: 'storage', message });
    else showToast(message);
  };

  const done = await watchForStall(task(draft), fail).catch(fail);
  if (!done) return;
  if (isUnchanged() && hasStalled) dispatch('submit');
  if (isUnchanged() && getState().status === 'submitting') onDone();
  else if (getState().draft?.id === draft.id) {
    setState({ problem: null });
    void flushDraft();
  }
  showToast(done);
};

export const saveDraft = async (): Promise<void> => {
  await blurField();
  const { draft, dateProblem, status } = getState();
  if (!draft || status === 'submitting') return;
  const problem = entryProblem(draft);
  if (problem || dateProblem) return refuse(problem);

  // After a crash, or more typing, the draft knows the entry that it became.
  const updatedAt = nextVersion(draft, Date.now());
  setState({
    draft: {
      ...draft,
      updatedAt,
      baseVersions: [...draft.baseVersions, updatedAt],
    },
  });
  const flushed = flushDraft();
  await submit({
    task: async (saving) => {
      await flushed;
      const { id } = await saveAsEntry(saving);
      return id === saving.id
        ? 'Entry saved'
        : 'Saved as a new entry, since the other had changed';
    },
    failure: 'The entry could not be saved. Your words are still here.',
  });
};

export const discardDraft = (isForGood = false): Promise<void> =>
  submit({
    task: async (draft) => {
      await moveDraftToDeleted(draft, isForGood).catch(
        offerForGood(() => discardDraft(true)),
      );
      return 'Draft discarded';
    },
    failure: 'The draft could not be discarded.',
  });
