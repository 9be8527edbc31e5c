import { randomUUID } from 'expo-crypto';

import { findEntry, reconcileWithEntry } from '@/actions/copies.actions';
import { moveDraftToDeleted } from '@/actions/deleted.actions';
import {
  findDraft,
  isDraftStored,
  makeRoomForDraft,
} from '@/actions/drafts.actions';
import type { EditorRequest } from '@/actions/navigation.actions';
import { hideToast } from '@/actions/toast.actions';
import { EVENING, movedEntryAt } from '@/helpers/editor/moment';
import { waitingQuestion } from '@/helpers/editor/questions';
import { carriableById } from '@/helpers/inspiration/carriables';
import {
  blankDraft,
  draftOf,
  readsTheSame,
  recentDrafts,
  withPlainLineEnds,
} from '@/helpers/journal/drafts';
import { dayOf, isSupportedDay, phoneDay } from '@/helpers/time/wallTime';
import { usesHour12 } from '@/services/locale.service';
import { logError } from '@/services/log.service';
import { watchForStall } from '@/services/storage.service';
import { useDraftsStore } from '@/stores/drafts.store';
import type { EditorStore, Resumption } from '@/stores/editor.store';
import { useEditorStore } from '@/stores/editor.store';
import { useJournalStore } from '@/stores/journal.store';
import { hasLoaded, waitFor } from '@/stores/waitFor';
import type { Draft, Entry } from '@/types/entry';
import type { Carriable } from '@/types/inspiration';

import { flushDraft } from './autosave.actions';
import { blurField } from './caret.actions';
import { submit } from './close.actions';
import { dispatch } from './dispatch';
import { goToQuestion, insertQuote, stepHistory } from './edits.actions';

const { getState, setState, getInitialState } = useEditorStore;

const show = (session: Partial<EditorStore>): void =>
  void dispatch('open', {
    ...getInitialState(),
    caretRequest: { showCaret: true },
    ...session,
  });

const showBlankDraft = (carried: Carriable | null, pastDay?: string): void => {
  const blank = blankDraft(randomUUID(), Date.now());
  const entryAt = pastDay
    ? movedEntryAt(blank.entryAt, pastDay, EVENING)
    : blank.entryAt;
  show({ draft: { ...blank, entryAt } });
  if (carried) insertQuote(carried);
  setState(({ draft }) => ({ origin: draft, draftStatus: 'none' }));
};

/** One that is only in memory gets another attempt at once. */
const showHeldDraft = (held: Draft, session: Partial<EditorStore>): void => {
  const isStored = isDraftStored(held.id);
  show({
    draft: withPlainLineEnds(held),
    draftStatus: isStored ? 'stored' : 'pending',
    ...session,
  });
  if (!isStored) void flushDraft();
};

const showSavedEntry = (origin: Draft): void => show({ draft: origin, origin });

/** Waits only until the journal has loaded that far. */
const loadEntry = async (id: string): Promise<Entry | undefined> => {
  await waitFor(
    useJournalStore,
    (journal) => hasLoaded(journal) || findEntry(id) !== undefined,
  );
  return findEntry(id);
};

/** Says whether there is a draft or an entry of that id. */
const openById = async (
  id: string,
  isWanted: () => boolean,
): Promise<boolean> => {
  if (!(await makeRoomForDraft(id)))
    throw new Error('The stored draft could not be read.');
  const isNewEntry = findDraft(id)?.isEdit === false;
  const entry = isNewEntry ? findEntry(id) : await loadEntry(id);
  await reconcileWithEntry(id);
  if (!isWanted()) return true;

  const held = findDraft(id);
  const origin = entry
    ? withPlainLineEnds(draftOf(entry, true, [entry.updatedAt]))
    : null;
  if (held)
    showHeldDraft(held, {
      origin,
      resumption:
        origin && !readsTheSame(held, origin)
          ? { found: held, carried: null }
          : null,
    });
  else if (origin) showSavedEntry(origin);
  return Boolean(held ?? origin);
};

/** What a route names. An id that is not the library's may be an entry's. */
const loadCarriable = async (id: string): Promise<Carriable | null> =>
  carriableById(id, usesHour12()) ??
  carriableById(
    id,
    usesHour12(),
    (await waitFor(useJournalStore, hasLoaded)).entries,
  );

const bringAlong = (carried: Carriable): Resumption['outcome'] => {
  const waiting = waitingQuestion(getState().draft?.body ?? '', carried.quotes);
  if (!waiting) return insertQuote(carried, false) ? 'added' : undefined;
  goToQuestion(waiting);
  return 'waiting';
};

const openForWriting = async (
  { id, carry, day }: EditorRequest,
  isWanted: () => boolean,
): Promise<void> => {
  const carried = carry ? await loadCarriable(carry) : null;
  if (!isWanted()) return;
  const now = Date.now();
  const pastDay =
    day && isSupportedDay(day) && day < phoneDay(now) ? day : undefined;
  const found = id
    ? undefined
    : recentDrafts(useDraftsStore.getState().drafts, now).find(
        // One that outlived its Save would overwrite its entry.
        (draft) =>
          (!day || dayOf(draft.entryAt) === day) && !findEntry(draft.id),
      );
  if (!found) return showBlankDraft(carried, pastDay);

  showHeldDraft(found, {});
  const outcome = carried ? bringAlong(carried) : undefined;
  setState({ resumption: { found, carried, outcome, pastDay } });
};

/** Opens what the route asks for, unless the Editor has closed by the time it is read. */
export const openDraft = async (
  request: EditorRequest,
  isWanted: () => boolean,
): Promise<void> => {
  const { id } = request;
  if (id && id === getState().draft?.id) return;
  // What was said about the last screen would take a line from the writing.
  hideToast();
  const open = async (): Promise<void> => {
    await flushDraft();
    await waitFor(useDraftsStore, hasLoaded);
    if (!id || !(await openById(id, isWanted)))
      await openForWriting(request, isWanted);
  };
  const fail = (error: unknown): void => {
    logError('editor.open', error);
    if (isWanted()) dispatch('failToRead', getInitialState());
  };
  await watchForStall(open(), fail).catch(fail);
};

/** Leaves the resumed draft in the Journal. What came with "Write about this" moves to the new one. */
export const startNewDraft = async (): Promise<void> => {
  const { resumption } = getState();
  await blurField();
  if (!resumption || resumption.found.id !== getState().draft?.id) return;
  // Any typing, even a word that the keyboard has just committed, ends the resumption.
  if (getState().resumption?.outcome === 'added') stepHistory('undo');
  const flushed = flushDraft();
  showBlankDraft(resumption.carried, resumption.pastDay);
  await flushed;
  await reconcileWithEntry(resumption.found.id);
};

/** Moves the unsaved changes to Recently deleted, and opens the entry as it was last saved. */
export const startFromSavedEntry = async (): Promise<void> => {
  await blurField();
  const { origin } = getState();
  if (!origin) return;
  await submit({
    task: async (draft) => {
      await moveDraftToDeleted(draft);
      return 'Your changes are in Recently deleted';
    },
    failure: 'Your changes could not be put aside.',
    onDone: () => showSavedEntry(origin),
  });
};
