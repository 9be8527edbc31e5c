import { changeBetween } from '@/helpers/text/change';

import type * as native from './fieldText.service';

/** None, since React would replace the whole value. */
export const textProps: typeof native.textProps = () => ({});

const escapeHtml = (text: string): string => new Option(text).innerHTML;

/**
 * Setting a value lays out every paragraph again and empties the browser's undo
 * history. `execCommand` is deprecated, but nothing else avoids both.
 */
const editInPlace = (field: HTMLTextAreaElement, text: string): void => {
  const { start, end, inserted } = changeBetween(field.value, text);
  field.setSelectionRange(start, end);
  field.focus({ preventScroll: true });
  // The command goes to whichever field has focus.
  if (document.activeElement !== field) return;
  // The edit would be taken for typing.
  field.oninput = (event) => event.stopPropagation();
  // `insertText` would lay out the page once for each line.
  document.execCommand('insertHTML', false, escapeHtml(inserted));
  field.oninput = null;
};

export const showText: typeof native.showText = (input, text, takesFocus) => {
  const field = input as unknown as HTMLTextAreaElement;
  if (field.value === text) return;
  // The text that a page opens with is no edit, and must not be undone.
  if (takesFocus && field.value) editInPlace(field, text);
  // The draft has the last word. This costs nothing when the edit came out right.
  field.value = text;
};
