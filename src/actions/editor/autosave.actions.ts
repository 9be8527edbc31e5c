import {
  deleteDraft,
  findDraft,
  isDraftStored,
  persistDraft,
} from '@/actions/drafts.actions';
import { adviceFor } from '@/helpers/errors';
import { isWorthKeeping } from '@/helpers/journal/drafts';
import { logAndReturn, logError } from '@/services/log.service';
import { watchForStall } from '@/services/storage.service';
import type { DraftStatus, EditorStore } from '@/stores/editor.store';
import { useEditorStore } from '@/stores/editor.store';
import type { Draft, Writing } from '@/types/entry';

const AFTER_LAST_CHANGE = 1000;
const AFTER_FIRST_CHANGE = 5000;

let debounce: ReturnType<typeof setTimeout> | undefined;
let deadline: ReturnType<typeof setTimeout> | undefined;

export const stopAutosave = (): void => {
  clearTimeout(debounce);
  clearTimeout(deadline);
  deadline = undefined;
};

const store = async (
  draft: Draft,
  origin: Writing | null,
): Promise<DraftStatus> => {
  const held = findDraft(draft.id);
  if (held === draft && isDraftStored(draft.id)) return 'stored';
  if (isWorthKeeping(draft, origin)) {
    await persistDraft(draft);
    return 'stored';
  }
  // A draft that will not go stays in the Journal, where it can be discarded.
  if (held) await deleteDraft(held).catch(logAndReturn('drafts.delete'));
  return 'none';
};

type FlushResult = Pick<EditorStore, 'draftStatus' | 'advice'>;

/** Shows what became of a write, if its draft is still open. */
const showResult = (
  draft: Draft,
  draftStatus: DraftStatus,
  advice = '',
): FlushResult => {
  const open = useEditorStore.getState().draft;
  if (open?.id === draft.id) {
    const isOutdated =
      open.updatedAt !== draft.updatedAt && draftStatus !== 'failed';
    useEditorStore.setState({
      draftStatus: isOutdated ? 'pending' : draftStatus,
      advice,
    });
  }
  return { draftStatus, advice };
};

/** Writes the open draft at once, and says what became of it. A stalled write shows as failed until it lands. */
export const flushDraft = async (): Promise<FlushResult> => {
  stopAutosave();
  const { draft, origin, status } = useEditorStore.getState();
  if (!draft || status === 'submitting')
    return { draftStatus: 'none', advice: '' };
  const fail = (error: unknown): FlushResult => {
    logError('drafts.write', error);
    return showResult(draft, 'failed', adviceFor(error));
  };
  return watchForStall(store(draft, origin), fail).then(
    (result) => showResult(draft, result),
    fail,
  );
};

export const scheduleAutosave = (): void => {
  clearTimeout(debounce);
  debounce = setTimeout(flushDraft, AFTER_LAST_CHANGE);
  deadline ??= setTimeout(flushDraft, AFTER_FIRST_CHANGE);
};
