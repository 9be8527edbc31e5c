import { Keyboard } from 'react-native';

import { lastNight, movedEntryAt } from '@/helpers/editor/moment';
import { blankDraft, readsTheSame } from '@/helpers/journal/drafts';
import { instantOf } from '@/helpers/journal/entries';
import { DATE_RULE } from '@/helpers/journal/rules';
import { isSupportedDay, MINUTE } from '@/helpers/time/wallTime';
import { useEditorStore } from '@/stores/editor.store';

import { restoreCaret } from './caret.actions';
import { editDraft } from './edits.actions';

const { getState, setState } = useEditorStore;

/** Closing it gives up a date that was left half typed. */
export const showDatePanel = (isDatePanelOpen: boolean): void => {
  setState({ isDatePanelOpen, dateProblem: null });
  if (isDatePanelOpen) Keyboard.dismiss();
  else restoreCaret();
};

/** Takes the date and time as they stand in the pickers, sound or not. */
export const changeMoment = (day: string, clock: string): void => {
  const { draft, origin } = getState();
  if (!draft) return;
  if (!isSupportedDay(day)) return setState({ dateProblem: DATE_RULE });
  if (!clock) return setState({ dateProblem: 'Choose a time.' });
  editDraft(
    { entryAt: movedEntryAt((origin ?? draft).entryAt, day, clock) },
    { dateProblem: null },
  );
};

export const moveToLastNight = (): void => {
  changeMoment(...lastNight(Date.now()));
  showDatePanel(false);
};

/** A blank draft left open takes the time at which the writer comes back to it, unless it is for another day. */
export const renewBlankDraft = (): void => {
  const { draft, origin } = getState();
  if (!draft || draft.isEdit || !origin || !readsTheSame(draft, origin)) return;
  if (Math.abs(Date.parse(draft.createdAt) - instantOf(draft)) > MINUTE) return;
  const { createdAt, entryAt } = blankDraft(draft.id, Date.now());
  const renewed = { ...draft, createdAt, entryAt };
  setState({ draft: renewed, origin: renewed });
};
