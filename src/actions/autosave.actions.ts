import { isWorthKeeping } from '@/helpers/journal/drafts';
import { useDraftsStore } from '@/stores/drafts.store';
import type { EditorStore } from '@/stores/editor.store';
import { useEditorStore } from '@/stores/editor.store';
import type { Draft, Writing } from '@/types/entry';

import { dropDraft, keepDraft } from './drafts.actions';

const AFTER_LAST_CHANGE = 1000;
const AFTER_FIRST_CHANGE = 5000;

let quiet: ReturnType<typeof setTimeout> | undefined;
let deadline: ReturnType<typeof setTimeout> | undefined;

export const stopAutosave = (): void => {
  clearTimeout(quiet);
  clearTimeout(deadline);
  deadline = undefined;
};

const store = async (
  draft: Draft,
  origin: Writing | null,
): Promise<EditorStore['keeping']> => {
  const { drafts, unwritten } = useDraftsStore.getState();
  const held = drafts.find(({ id }) => id === draft.id);
  if (held === draft && !unwritten.includes(draft.id)) return 'kept';
  if (isWorthKeeping(draft, origin))
    return (await keepDraft(draft)) ? 'kept' : 'failed';
  // A draft that will not go stays in the Journal, where it can be discarded.
  if (held) await dropDraft(draft.id).catch(() => undefined);
  return 'nothing';
};

/** Writes the open draft at once, and says what became of it. */
export const flushDraft = async (): Promise<EditorStore['keeping']> => {
  stopAutosave();
  const { draft, origin, isEnding } = useEditorStore.getState();
  if (!draft || isEnding) return 'nothing';
  const keeping = await store(draft, origin);
  const open = useEditorStore.getState().draft;
  const isLatest = open?.updatedAt === draft.updatedAt;
  if (open?.id === draft.id) {
    useEditorStore.setState({
      keeping: isLatest || keeping === 'failed' ? keeping : 'pending',
    });
  }
  return keeping;
};

export const scheduleAutosave = (): void => {
  clearTimeout(quiet);
  quiet = setTimeout(flushDraft, AFTER_LAST_CHANGE);
  deadline ??= setTimeout(flushDraft, AFTER_FIRST_CHANGE);
};
