import type { EditorEvent } from '@/helpers/editor/status';
import { statusAfter } from '@/helpers/editor/status';
import type { EditorStore } from '@/stores/editor.store';
import { useEditorStore } from '@/stores/editor.store';

/** Moves the Editor's status, with what else changes then. Says whether the event applied. */
export const dispatch = (
  event: EditorEvent,
  change: Partial<EditorStore> = {},
): boolean => {
  const status = statusAfter(useEditorStore.getState().status, event);
  if (status) useEditorStore.setState({ ...change, status });
  return status !== undefined;
};
