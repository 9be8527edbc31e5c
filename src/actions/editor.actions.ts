import { randomUUID } from 'expo-crypto';

import { carriableById } from '@/helpers/inspiration/carriables';
import {
  blankDraft,
  draftOf,
  draftToResume,
  readsTheSame,
  withPlainLineEnds,
} from '@/helpers/journal/drafts';
import { usesHour12 } from '@/services/locale.service';
import { useDraftsStore } from '@/stores/drafts.store';
import type { EditorStore } from '@/stores/editor.store';
import { useEditorStore } from '@/stores/editor.store';
import { useJournalStore } from '@/stores/journal.store';
import { hasLoaded, until } from '@/stores/until';
import type { Draft } from '@/types/entry';
import type { Carriable } from '@/types/inspiration';

import { flushDraft, stopAutosave } from './autosave.actions';
import { carryAtOnce, undoCarry } from './carry.actions';
import { makeRoomForDraft } from './drafts.actions';
import type { EditorRequest } from './navigation.actions';
import { goBack } from './navigation.actions';
import { finishWord } from './place.actions';
import { showToast, withdrawUndo } from './toast.actions';

const { getState, setState, getInitialState } = useEditorStore;

const show = (page: Partial<EditorStore>): void =>
  setState({ ...getInitialState(), ...page });

const showFreshPage = (carried: Carriable | null): void => {
  show({ draft: blankDraft(randomUUID(), Date.now()) });
  if (carried) carryAtOnce(carried);
  setState(({ draft }) => ({ origin: draft, keeping: 'nothing' }));
};

const resume = (found: Draft, carried: Carriable | null): void => {
  show({ draft: found, keeping: 'kept', resumption: { found, carried } });
  if (carried) carryAtOnce(carried);
};

/** A saved entry as a draft, as soon as the journal has loaded that far. */
const editOf = async (id: string): Promise<Draft | null> => {
  const isIt = (entry: { id: string }): boolean => entry.id === id;
  const { entries } = await until(
    useJournalStore,
    (journal) => hasLoaded(journal) || journal.entries.some(isIt),
  );
  const entry = entries.find(isIt);
  return entry ? draftOf(withPlainLineEnds(entry), true) : null;
};

/** The page for a draft or a saved entry. Null when the id names neither. */
const pageFor = async (id: string): Promise<Partial<EditorStore> | null> => {
  if (!(await makeRoomForDraft(id))) return { isUnreadable: true };
  const held = useDraftsStore.getState().drafts.find((each) => each.id === id);
  const origin = !held || held.isEdit ? await editOf(id) : null;
  if (held) return { draft: withPlainLineEnds(held), origin, keeping: 'kept' };
  return origin && { draft: origin, origin, recall: { showCaret: true } };
};

/** Opens what the route asks for, unless the Editor has closed by the time it is read. */
export const openPage = async (
  { id, carry }: EditorRequest,
  isWanted: () => boolean,
): Promise<void> => {
  if (id && id === getState().draft?.id) return;
  await flushDraft();
  const { drafts } = await until(useDraftsStore, hasLoaded);
  const page = id ? await pageFor(id) : null;
  if (!isWanted()) return;
  if (page) return show(page);

  const carried = carry ? carriableById(carry, usesHour12()) : null;
  const unfinished = id ? undefined : draftToResume(drafts, Date.now());
  if (unfinished) resume(withPlainLineEnds(unfinished), carried);
  else showFreshPage(carried);
};

/** Leaves the resumed draft in the Journal. What came with "Write about this" moves to the new page. */
export const startFreshPage = async (): Promise<void> => {
  await finishWord();
  const { resumption } = getState();
  if (!resumption) return;
  const { found, carried } = resumption;
  if (carried) undoCarry(found, carried);
  void flushDraft();
  withdrawUndo();
  showFreshPage(carried);
};

/** A fresh page left open and untouched takes the time at which the writer comes back to it. */
export const renewFreshPage = (): void => {
  const { draft, origin } = getState();
  if (!draft || draft.isEdit || !origin || !readsTheSame(draft, origin)) return;
  const { createdAt, entryAt } = blankDraft(draft.id, Date.now());
  const renewed = { ...draft, createdAt, entryAt };
  setState({ draft: renewed, origin: renewed });
};

/** Clears the page without keeping what is on it. */
export const abandonPage = (): void => {
  stopAutosave();
  withdrawUndo();
  show({});
};

export const closePage = async (): Promise<void> => {
  // The first tap of a double tap is still waiting for the keyboard.
  if (getState().isPaused) return;
  await finishWord();
  goBack();
};

/** Keeps the draft as the Editor goes, whatever closed it. */
export const leavePage = async (): Promise<void> => {
  const flushed = flushDraft();
  abandonPage();
  const keeping = await flushed;
  if (keeping === 'kept') showToast('Draft kept in the Journal');
  if (keeping === 'failed')
    showToast(
      'Your draft is not stored yet. Keep the app open and free some space.',
    );
};
