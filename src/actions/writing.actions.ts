import { movedEntryAt } from '@/helpers/journal/drafts';
import type { TextField } from '@/helpers/journal/rules';
import { DATE_RULE } from '@/helpers/journal/rules';
import { isSupportedDay } from '@/helpers/time/wallTime';
import type { EditorStore } from '@/stores/editor.store';
import { useEditorStore } from '@/stores/editor.store';
import type { Draft, EntryEmotion } from '@/types/entry';

import { scheduleAutosave } from './autosave.actions';
import { withdrawUndo } from './toast.actions';

/** Changes what is on the page, and has the draft follow. */
export const revise = (
  change: (draft: Draft) => Partial<Draft>,
  also: Partial<EditorStore> = {},
): void => {
  const { draft, keeping } = useEditorStore.getState();
  if (!draft) return;
  useEditorStore.setState({
    draft: { ...draft, ...change(draft), updatedAt: new Date().toISOString() },
    keeping: keeping === 'failed' ? keeping : 'pending',
    problem: null,
    ...also,
  });
  scheduleAutosave();
};

export const changeText = (field: TextField, text: string): void => {
  if (text === useEditorStore.getState().draft?.[field]) return;
  withdrawUndo();
  revise(() => ({ [field]: text }));
};

export const changeEmotions = (emotions: EntryEmotion[]): void =>
  revise(() => ({ emotions }));

/** Takes the date and time as they stand in the pickers, sound or not. */
export const changeMoment = (day: string, clock: string): void => {
  if (!isSupportedDay(day)) useEditorStore.setState({ dateProblem: DATE_RULE });
  else if (!clock) useEditorStore.setState({ dateProblem: 'Choose a time.' });
  else {
    revise((draft) => ({ entryAt: movedEntryAt(draft, day, clock) }), {
      dateProblem: null,
    });
  }
};

/** Gives up a date that was left half typed. */
export const keepMoment = (): void =>
  useEditorStore.setState({ dateProblem: null });
