import { deleteDraft, persistDraft } from '@/actions/drafts.actions';
import { isWorthKeeping } from '@/helpers/journal/drafts';
import { logAndReturn } from '@/services/log.service';
import { useDraftsStore } from '@/stores/drafts.store';
import type { DraftStatus } from '@/stores/editor.store';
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
  const { drafts, unwritten } = useDraftsStore.getState();
  const held = drafts.find(({ id }) => id === draft.id);
  if (held === draft && !unwritten.includes(draft.id)) return 'stored';
  if (isWorthKeeping(draft, origin))
    return (await persistDraft(draft)) ? 'stored' : 'failed';
  // A draft that will not go stays in the Journal, where it can be discarded.
  if (held) await deleteDraft(draft.id).catch(logAndReturn('drafts.delete'));
  return 'none';
};

/** Writes the open draft at once, and says what became of it. */
export const flushDraft = async (): Promise<DraftStatus> => {
  stopAutosave();
  const { draft, origin, status } = useEditorStore.getState();
  if (!draft || status === 'submitting') return 'none';
  const draftStatus = await store(draft, origin);
  const open = useEditorStore.getState().draft;
  const isLatest = open?.updatedAt === draft.updatedAt;
  if (open?.id === draft.id) {
    useEditorStore.setState({
      draftStatus:
        isLatest || draftStatus === 'failed' ? draftStatus : 'pending',
    });
  }
  return draftStatus;
};

export const scheduleAutosave = (): void => {
  clearTimeout(debounce);
  debounce = setTimeout(flushDraft, AFTER_LAST_CHANGE);
  deadline ??= setTimeout(flushDraft, AFTER_FIRST_CHANGE);
};
