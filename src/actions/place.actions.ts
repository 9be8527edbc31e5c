import type { TextField } from '@/helpers/journal/rules';
import { pause } from '@/services/scheduler.service';
import { useEditorStore } from '@/stores/editor.store';
import { until } from '@/stores/until';
import type { Place } from '@/types/entry';

import { scheduleAutosave } from './autosave.actions';

const LONGEST_BLUR = 400;

const { getState, setState } = useEditorStore;

export const recordPlace = (change: Partial<Place>): void => {
  const { draft } = getState();
  if (!draft) return;
  const place = { ...draft.place, ...change };
  if (JSON.stringify(place) === JSON.stringify(draft.place)) return;
  setState({ draft: { ...draft, place } });
  scheduleAutosave();
};

export const recordFocus = (field: TextField): void => {
  recordPlace({ focus: field });
  setState({ hasFocus: true });
};

export const recordBlur = (field: TextField): void => {
  if (getState().draft?.place.focus === field) setState({ hasFocus: false });
};

/** Puts focus, caret and scroll back where the writer had them. */
export const returnToPlace = (): void =>
  setState({ isPaused: false, recall: { showCaret: false } });

export const moveToBody = (): void => {
  recordPlace({ focus: 'body' });
  returnToPlace();
};

/**
 * Has the keyboard settle a word that it is still composing or correcting. It
 * does so as the field lets go, and reports the word before the blur.
 */
export const finishWord = async (): Promise<void> => {
  if (!getState().hasFocus) return;
  setState({ isPaused: true });
  await Promise.race([
    until(useEditorStore, ({ hasFocus }) => !hasFocus),
    pause(LONGEST_BLUR),
  ]);
};
