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

/** Scrolls the caret into view, which a phone's field does by itself. */
export const showCaret = (_input: TextInput): void => undefined;
