import { readDrafts, removeDraft, writeDraft } from '@/services/drafts.service';
import { useDraftsStore } from '@/stores/drafts.store';
import type { Draft } from '@/types/entry';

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
  } catch {
    useDraftsStore.setState({ status: 'failed' });
  }
};

const markWritten = (id: string, written: boolean): void =>
  useDraftsStore.setState(({ unwritten }) => ({
    unwritten: [
      ...unwritten.filter((other) => other !== id),
      ...(written ? [] : [id]),
    ],
  }));

/** Says whether the draft reached storage. It is held in memory either way. */
export const keepDraft = async (draft: Draft): Promise<boolean> => {
  useDraftsStore.setState(({ drafts }) => ({
    drafts: [draft, ...drafts.filter(({ id }) => id !== draft.id)],
  }));
  const written = await writeDraft(draft).then(
    () => true,
    () => false,
  );
  markWritten(draft.id, written);
  return written;
};

/** Rejects when the draft could not be removed. */
export const dropDraft = async (id: string): Promise<void> => {
  await removeDraft(id);
  useDraftsStore.setState(({ drafts }) => ({
    drafts: drafts.filter((draft) => draft.id !== id),
  }));
  markWritten(id, true);
};
