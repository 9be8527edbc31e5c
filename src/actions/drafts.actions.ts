import {
  draftKey,
  readDrafts,
  removeDraft,
  setAside,
  writeDraft,
} from '@/services/drafts.service';
import { logAndReturn, logError } from '@/services/log.service';
import { unreadablePart, watchForStall } from '@/services/storage.service';
import { useDraftsStore } from '@/stores/drafts.store';
import type { Draft } from '@/types/entry';
import type { UnreadablePart } from '@/types/storage';

const { getState, setState } = useDraftsStore;

export const findDraft = (id: string): Draft | undefined =>
  getState().drafts.find((draft) => draft.id === id);

export const isDraftStored = (id: string): boolean =>
  !getState().unwritten.includes(id);

export const loadDrafts = async (): Promise<void> => {
  const fail = (error: unknown): void => {
    logError('drafts.load', error);
    setState({ status: 'failed' });
  };
  setState({ status: 'loading' });
  try {
    const stored = await watchForStall(readDrafts(), fail);
    setState(({ drafts }) => ({
      status: 'ready',
      unreadable: stored.unreadable,
      drafts: [
        ...drafts.filter(({ id }) => !isDraftStored(id)),
        ...stored.drafts.filter(({ id }) => isDraftStored(id)),
      ],
    }));
  } catch (error) {
    fail(error);
  }
};

/** Says whether a draft of this id can be written without burying one that could not be read. */
export const makeRoomForDraft = async (id: string): Promise<boolean> => {
  const key = draftKey(id);
  const obstacle = (): UnreadablePart | undefined => {
    const { status, unreadable } = getState();
    return status === 'failed'
      ? unreadablePart(key, null)
      : unreadable.find((part) => part.key === key);
  };
  const part = obstacle();
  if (!part) return true;
  if (part.text !== null && !part.isNewer)
    await setAside(key, part.text).catch(logAndReturn('drafts.setAside'));
  await loadDrafts();
  return !obstacle();
};

const without = (ids: string[], id: string): string[] =>
  ids.filter((other) => other !== id);

/** Rejects unless the draft reached storage. It is held in memory either way. */
export const persistDraft = async (draft: Draft): Promise<void> => {
  const { id } = draft;
  setState(({ drafts, unwritten }) => ({
    drafts: [draft, ...drafts.filter((other) => other.id !== id)],
    unwritten: [id, ...without(unwritten, id)],
  }));
  await writeDraft(draft);
  if (findDraft(id) === draft)
    setState(({ unwritten }) => ({ unwritten: without(unwritten, id) }));
};

/** Tries again to store the drafts that are only in memory. */
export const retryUnwritten = async (): Promise<void> => {
  await Promise.all(
    getState()
      .drafts.filter(({ id }) => !isDraftStored(id))
      .map((draft) => persistDraft(draft).catch(logAndReturn('drafts.write'))),
  );
};

/** Removes this version of a draft, and never a later one. Rejects when it could not be removed. */
export const deleteDraft = async ({ id, updatedAt }: Draft): Promise<void> => {
  const isCurrent = (): boolean => findDraft(id)?.updatedAt === updatedAt;
  if (!isCurrent()) return;
  // A removal that rejects may still have landed.
  await removeDraft(id).catch((error) => {
    setState(({ unwritten }) => ({
      unwritten: [id, ...without(unwritten, id)],
    }));
    throw error;
  });
  if (!isCurrent()) return;
  setState(({ drafts, unwritten }) => ({
    drafts: drafts.filter((draft) => draft.id !== id),
    unwritten: without(unwritten, id),
  }));
};
