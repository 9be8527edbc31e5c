import type { TextInput } from 'react-native';

import type { Direction } from '@/helpers/editor/history';

/** Reports the undo and redo keys, until the returned function is called. A phone's own undo arrives as an edit. */
export const watchUndoKeys =
  (_input: TextInput, _onKey: (direction: Direction) => void): (() => void) =>
  () =>
    undefined;

/**
 * Colours the quote lines of this text, until the returned function is called. A
 * phone stays plain: nested Text resets the selection on iOS whenever a run's edge moves.
 */
export const tintQuotes =
  (_input: TextInput, _text: string): (() => void) =>
  () =>
    undefined;
