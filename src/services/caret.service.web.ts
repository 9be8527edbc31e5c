import type { TextInput } from 'react-native';

import type * as native from './caret.service';

/** Room for a quote above the caret, and for the toast below it. */
const MARGIN = 96;

const elementOf = (input: TextInput): HTMLTextAreaElement =>
  input as unknown as HTMLTextAreaElement;

export const readPlace: typeof native.readPlace = (input) => {
  const { selectionStart, selectionEnd, scrollTop } = elementOf(input);
  return {
    selection: { start: selectionStart, end: selectionEnd },
    scroll: scrollTop,
  };
};

export const restorePlace: typeof native.restorePlace = (
  input,
  { selection, scroll },
  takesFocus,
) => {
  const field = elementOf(input);
  // In this order: focusing first scrolls a long text to its end.
  field.setSelectionRange(
    selection.start,
    selection.end,
    field.selectionDirection,
  );
  if (takesFocus) field.focus({ preventScroll: true });
  field.scrollTop = scroll;
};

/** A line to measure from: the first in view, unless it is covered or comes after the caret. */
const lineAboveCaret = (
  field: HTMLTextAreaElement,
): { start: number; top: number } => {
  const lineHeight = parseFloat(getComputedStyle(field).lineHeight);
  const top = Math.ceil(field.scrollTop / lineHeight) * lineHeight;
  const box = field.getBoundingClientRect();
  const hit = document.caretPositionFromPoint?.(
    field.matches(':dir(rtl)') ? box.right - 1 : box.left + 1,
    box.top + top - field.scrollTop + lineHeight * 0.75,
  );
  return hit?.offsetNode === field && hit.offset < field.selectionEnd
    ? { start: hit.offset, top }
    : { start: 0, top: 0 };
};

/** A textarea does not say where its caret is drawn, so a twin is given the text up to it. */
const caretBottom = (field: HTMLTextAreaElement): number => {
  const { start, top } = lineAboveCaret(field);
  const twin = document.createElement('div');
  twin.className = field.className;
  twin.style.cssText = `position:fixed;visibility:hidden;white-space:pre-wrap;overflow-wrap:break-word;padding-bottom:0;width:${field.clientWidth}px`;
  // The line break gives an empty last line its height.
  twin.textContent = `${field.value.slice(start, field.selectionEnd)}\n`;
  document.body.append(twin);
  const bottom = top + twin.scrollHeight;
  twin.remove();
  return bottom;
};

export const showCaret: typeof native.showCaret = (input) => {
  const field = elementOf(input);
  const { scrollTop, scrollHeight, clientHeight } = field;
  if (scrollHeight <= clientHeight) return;
  const bottom = caretBottom(field);
  const margin = Math.min(MARGIN, clientHeight / 2);
  field.scrollTop = Math.min(
    Math.max(scrollTop, bottom + margin - clientHeight),
    bottom - margin,
  );
};
