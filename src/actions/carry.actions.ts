import { carryInto, withoutCarry } from '@/helpers/inspiration/carry';
import { carryProblem } from '@/helpers/journal/rules';
import { capitalise } from '@/helpers/text/words';
import { useEditorStore } from '@/stores/editor.store';
import type { Draft } from '@/types/entry';
import type { Carriable } from '@/types/inspiration';

import { finishWord, returnToPlace } from './place.actions';
import { showToast, withdrawUndo } from './toast.actions';
import { revise } from './writing.actions';

/** Takes the carry back, unless the text has changed since: it never removes writing. */
export const undoCarry = (before: Draft, carried: Carriable): void => {
  withdrawUndo();
  const { draft } = useEditorStore.getState();
  if (draft?.body !== carryInto(before, carried).body) return;
  revise(() => withoutCarry(draft, before), { recall: { showCaret: false } });
};

/** Puts something in at the caret, or says why it does not fit. */
export const carryAtOnce = (carried: Carriable): void => {
  const { draft: before, isEnding } = useEditorStore.getState();
  if (!before || isEnding) return;
  const after = carryInto(before, carried);
  const problem = carryProblem(after.body, carried.kind);
  if (problem) {
    useEditorStore.setState({ problem });
    return returnToPlace();
  }
  revise(() => after, { isPaused: false, recall: { showCaret: true } });
  showToast(`${capitalise(carried.kind)} added`, () =>
    undoCarry(before, carried),
  );
};

/** Carries a choice from Inspiration, which stays open where it lies beside the writing. */
export const carry = async (
  carried: Carriable,
  staysOpen: boolean,
): Promise<void> => {
  await finishWord();
  if (!useEditorStore.getState().isInspiring) return;
  useEditorStore.setState({ isInspiring: staysOpen });
  carryAtOnce(carried);
};

const showInspiration = (isInspiring: boolean): void => {
  const { hasFocus, isPaused } = useEditorStore.getState();
  useEditorStore.setState({ isInspiring });
  // A field that kept its focus is left alone, since a phone would scroll it to the caret.
  if (!hasFocus || isPaused) returnToPlace();
};

export const openInspiration = (): void => showInspiration(true);

export const closeInspiration = (): void => showInspiration(false);
