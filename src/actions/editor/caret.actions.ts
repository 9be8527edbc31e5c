import type { TextField } from '@/helpers/journal/rules';
import { pause } from '@/services/scheduler.service';
import { useEditorStore } from '@/stores/editor.store';
import { waitFor } from '@/stores/waitFor';
import type { Place } from '@/types/entry';

import { scheduleAutosave } from './autosave.actions';
import { dispatch } from './dispatch';

const BLUR_TIMEOUT = 400;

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

/** Puts focus, caret and scroll where the draft has them. */
export const restoreCaret = (showCaret = false): void => {
  const change = { caretRequest: { showCaret } };
  if (!dispatch('resume', change)) setState(change);
};

export const moveToBody = (): void => {
  recordPlace({ focus: 'body' });
  restoreCaret();
};

/**
 * Has the keyboard commit a word that it is still composing or correcting. It
 * does so as the field lets go, and reports the word before the blur.
 */
export const blurField = async (): Promise<void> => {
  if (!getState().hasFocus) return;
  dispatch('blur');
  await Promise.race([
    waitFor(useEditorStore, ({ hasFocus }) => !hasFocus),
    pause(BLUR_TIMEOUT),
  ]);
};
