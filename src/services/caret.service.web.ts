import type { TextInput } from 'react-native';

import type * as native from './caret.service';

export const elementOf = (input: TextInput): HTMLTextAreaElement =>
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

export const repeatSelection: typeof native.repeatSelection = () => undefined;

/** The top of the line at each offset. A textarea does not say, so a twin is laid out. */
const lineTops = (
  field: HTMLTextAreaElement,
  first: number,
  second: number,
): number[] => {
  const { value } = field;
  const twin = document.createElement('div');
  twin.className = field.className;
  twin.style.cssText = `position:fixed;visibility:hidden;white-space:pre-wrap;overflow-wrap:break-word;width:${field.clientWidth}px`;
  const rest = `${value.slice(second).split('\n', 1)[0]}\u200b`;
  const spans = [value.slice(first, second), rest].map((textContent) =>
    Object.assign(document.createElement('span'), { textContent }),
  );
  twin.append(value.slice(0, first), ...spans);
  document.body.append(twin);
  const tops = spans.map(({ offsetTop }) => offsetTop);
  twin.remove();
  return tops;
};

export const showCaret: typeof native.showCaret = (input, from) => {
  const field = elementOf(input);
  const { scrollTop, scrollHeight, clientHeight, selectionEnd } = field;
  if (scrollHeight <= clientHeight) return;
  const line = parseFloat(getComputedStyle(field).lineHeight);
  const [fromTop, caretTop] = lineTops(
    field,
    from ?? selectionEnd,
    selectionEnd,
  );
  const top = caretTop + line - fromTop <= clientHeight ? fromTop : caretTop;
  const spare = Math.min(line, (clientHeight - (caretTop + line - top)) / 2);
  field.scrollTop = Math.min(
    Math.max(scrollTop, caretTop + line + spare - clientHeight),
    top - spare / 2,
  );
};
