import type { Direction } from '@/helpers/editor/history';
import { questionsIn } from '@/helpers/text/quotes';

import { elementOf } from './caret.service.web';
import type * as native from './textField.service';

const MENU_COMMANDS: Partial<Record<string, Direction>> = {
  historyUndo: 'undo',
  historyRedo: 'redo',
};

const directionOf = ({
  key,
  code,
  ctrlKey,
  metaKey,
  altKey,
  shiftKey,
}: KeyboardEvent): Direction | undefined => {
  if (!(ctrlKey || metaKey) || altKey) return undefined;
  // A layout with no Latin letters has its shortcuts at QWERTY's places.
  const letter = /^[ -~]$/.test(key)
    ? key.toUpperCase()
    : code.replace('Key', '');
  if (letter === 'Z') return shiftKey ? 'redo' : 'undo';
  return letter === 'Y' && ctrlKey ? 'redo' : undefined;
};

export const watchUndoKeys: typeof native.watchUndoKeys = (input, onKey) => {
  const listening = new AbortController();
  const { signal } = listening;
  const take = (
    event: KeyboardEvent | InputEvent,
    direction?: Direction,
  ): void => {
    if (!direction || event.isComposing) return;
    event.preventDefault();
    onKey(direction);
  };
  // On the field itself, since react-native-web stops its key events.
  const field = elementOf(input);
  field.addEventListener(
    'keydown',
    (event) => take(event, directionOf(event)),
    { signal },
  );
  field.addEventListener(
    'beforeinput',
    (event) => take(event, MENU_COMMANDS[event.inputType]),
    { signal },
  );
  return () => listening.abort();
};

interface HasValueRanges {
  createValueRange?: (
    start: number,
    end: number,
  ) => AbstractRange & { disconnect: () => void };
}

/** Browsers without value ranges stay plain. index.html has the colour. */
export const tintQuotes: typeof native.tintQuotes = (input, text) => {
  const field: HTMLTextAreaElement & HasValueRanges = elementOf(input);
  const ranges = questionsIn(text).flatMap(
    ({ start, end }) => field.createValueRange?.(start, end) ?? [],
  );
  if (ranges.length) CSS.highlights.set('quote', new Highlight(...ranges));
  return () => ranges.forEach((range) => range.disconnect());
};
