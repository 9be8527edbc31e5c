import type { TextInput } from 'react-native';

import type { Selection } from '@/types/entry';

export interface FieldPlace {
  selection: Selection;
  scroll: number;
}

/** Null where a field cannot be asked: a phone tells only through its events. */
export const readPlace = (_input: TextInput): FieldPlace | null => null;

/** Focus comes first, since taking it can move the selection. A phone then scrolls to the caret. */
export const restorePlace = (
  input: TextInput,
  { selection }: FieldPlace,
  takesFocus: boolean,
): void => {
  if (takesFocus) input.focus();
  input.setSelection(selection.start, selection.end);
};

/** Sends a phone its selection once more, which also scrolls to it. */
export const repeatSelection = (
  input: TextInput,
  { start, end }: Selection,
): void => input.setSelection(start, end);

/** Scrolls the caret into view, with the text from `from` if that fits. A phone scrolls as its selection is set. */
export const showCaret = (_input: TextInput, _from: number | null): void =>
  undefined;
