import { caretAt } from '@/helpers/journal/drafts';
import type { TextField } from '@/helpers/journal/rules';
import type { TextChange } from '@/helpers/text/change';
import {
  applyChange,
  changeAt,
  changeBetween,
  inverseOf,
} from '@/helpers/text/change';
import { characterCount } from '@/helpers/text/words';
import type { Draft, HistoryStep, Selection, UndoHistory } from '@/types/entry';

export type Direction = keyof UndoHistory;

const MAX_STEPS = 300;
const MAX_CHARACTERS = 100_000;
/** A key, or autocorrect swapping a word, changes no more than this. */
const LONGEST_WORD = 30;

/** The latest steps that fit the cap. */
export const capped = (steps: readonly HistoryStep[]): HistoryStep[] => {
  const recent = steps.slice(-MAX_STEPS);
  let characters = 0;
  const lastOver = recent.findLastIndex(
    ({ inserted }) => (characters += inserted.length) > MAX_CHARACTERS,
  );
  return recent.slice(lastOver + 1);
};

/** The draft after a change to one field, with a step that takes the change back. */
export const withStep = (
  before: Draft,
  after: Draft,
  field: TextField,
  change = changeBetween(before[field], after[field]),
): Draft => ({
  ...after,
  history: {
    undo: [
      ...capped(before.history.undo),
      {
        field,
        ...inverseOf(before[field], change),
        selection: before.place[field],
        oppositeSelection: after.place[field],
        promptId: before.promptId,
      },
    ],
    redo: [],
  },
});

/** The draft after one Undo or Redo. The same draft when there is none. */
export const stepThrough = (draft: Draft, direction: Direction): Draft => {
  const step = draft.history[direction].at(-1);
  if (!step) return draft;
  const { field, selection, oppositeSelection, promptId } = step;
  const { undo, redo } = draft.history;
  const opposite = {
    field,
    ...inverseOf(draft[field], step),
    selection: oppositeSelection,
    oppositeSelection: selection,
    promptId: draft.promptId,
  };
  return {
    ...draft,
    [field]: applyChange(draft[field], step),
    promptId,
    place: { ...draft.place, focus: field, [field]: selection },
    history:
      direction === 'undo'
        ? { undo: undo.slice(0, -1), redo: [...redo, opposite] }
        : { undo: [...undo, opposite], redo: redo.slice(0, -1) },
  };
};

/** Not a paste, nor a selection's deletion. A field reports them all alike. */
const isKeystroke = (
  { start, end, inserted }: TextChange,
  selection: Selection,
): boolean =>
  selection.start === selection.end &&
  (start === end
    ? characterCount(inserted) === 1
    : Math.max(end - start, inserted.length) <= LONGEST_WORD);

interface Typed {
  draft: Draft;
  /** Whether the next keystroke may join this step. */
  isRun: boolean;
}

/** The draft after a field reports this text. A keystroke joins a run that it touches. */
export const withText = (
  draft: Draft,
  field: TextField,
  text: string,
  isInRun: boolean,
): Typed => {
  const change = changeAt(draft[field], text, draft.place[field]);
  // A correction lies before the caret, and moves it along.
  const { length } = draft[field];
  const caret = caretAt(
    Math.min(length, Math.max(change.end, draft.place[field].end)) +
      text.length -
      length,
  );
  const after = {
    ...draft,
    [field]: text,
    place: { ...draft.place, [field]: caret },
  };
  const isRun = isKeystroke(change, draft.place[field]);
  const run = draft.history.undo.at(-1);
  const joins =
    isRun &&
    isInRun &&
    run?.field === field &&
    change.start <= run.end &&
    change.end >= run.start;
  if (!joins) return { draft: withStep(draft, after, field, change), isRun };

  const before = stepThrough(draft, 'undo');
  if (before[field] === text)
    return {
      draft: { ...after, history: { ...before.history, redo: [] } },
      isRun: false,
    };
  const start = Math.min(run.start, change.start);
  const tail = draft[field].length - Math.max(run.end, change.end);
  const whole = {
    start,
    end: before[field].length - tail,
    inserted: text.slice(start, text.length - tail),
  };
  return { draft: withStep(before, after, field, whole), isRun };
};
