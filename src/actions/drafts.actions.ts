import {
  draftKey,
  readDrafts,
  removeDraft,
  setAside,
  writeDraft,
} from '@/services/drafts.service';
import { logAndReturn, logError } from '@/services/log.service';
import { useDraftsStore } from '@/stores/drafts.store';
import type { Draft } from '@/types/entry';
import type { UnreadablePart } from '@/types/storage';

export const loadDrafts = async (): Promise<void> => {
  useDraftsStore.setState({ status: 'loading' });
  try {
    const stored = await readDrafts();
    useDraftsStore.setState(({ drafts, unwritten }) => ({
      status: 'ready',
      unreadable: stored.unreadable,
      drafts: [
        ...drafts.filter(({ id }) => unwritten.includes(id)),
        ...stored.drafts.filter(({ id }) => !unwritten.includes(id)),
      ],
    }));
  } catch (error) {
    logError('drafts.loadDrafts', error);
    useDraftsStore.setState({ status: 'failed' });
  }
};

/** Says whether a draft of this id can be written without burying one that could not be read. */
export const makeRoomForDraft = async (id: string): Promise<boolean> => {
  const key = draftKey(id);
  const obstacle = (): UnreadablePart | undefined => {
    const { status, unreadable } = useDraftsStore.getState();
    return status === 'failed'
      ? { key, text: null }
      : unreadable.find((part) => part.key === key);
  };
  const part = obstacle();
  if (!part) return true;
  if (part.text !== null)
    await setAside(key, part.text).catch(
      logAndReturn('drafts.makeRoomForDraft'),
    );
  await loadDrafts();
  return !obstacle();
};

const markWritten = (id: string, written: boolean): void =>
  useDraftsStore.setState(({ unwritten }) => ({
    unwritten: [
      ...unwritten.filter((other) => other !== id),
      ...(written ? [] : [id]),
    ],
  }));

/** Says whether the draft reached storage. It is held in memory either way. */
export const persistDraft = async (draft: Draft): Promise<boolean> => {
  useDraftsStore.setState(({ drafts }) => ({
    drafts: [draft, ...drafts.filter(({ id }) => id !== draft.id)],
  }));
  const written = await writeDraft(draft).then(
    () => true,
    logAndReturn('drafts.write', false),
  );
  markWritten(draft.id, written);
  return written;
};

/** Tries again to store the drafts that are only in memory. */
export const retryUnwritten = async (): Promise<void> => {
  const { drafts, unwritten } = useDraftsStore.getState();
  await Promise.all(
    drafts.filter(({ id }) => unwritten.includes(id)).map(persistDraft),
  );
};

/** Rejects when the draft could not be removed. One that is kept again meanwhile stays. */
export const deleteDraft = async (id: string): Promise<void> => {
  const dropped = useDraftsStore
    .getState()
    .drafts.find((draft) => draft.id === id);
  await removeDraft(id);
  useDraftsStore.setState(({ drafts }) => ({
    drafts: drafts.filter(
      (draft) => draft.id !== id || draft.updatedAt !== dropped?.updatedAt,
    ),
  }));
  markWritten(id, true);
};
