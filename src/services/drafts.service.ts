import { capped } from '@/helpers/editor/history';
import type { Draft } from '@/types/entry';
import { draftSchema } from '@/types/entry';
import type { UnreadablePart } from '@/types/storage';

import { logAndReturn } from './log.service';
import { enqueue } from './scheduler.service';
import {
  listKeys,
  readValue,
  removeKeys,
  unreadablePart,
  writeText,
  writeValue,
} from './storage.service';

const PREFIX = 'earthshine:draft:';

// Apart from the journal's queue, so that a draft never waits for the journal to load.
const QUEUE = 'drafts';

export interface StoredDrafts {
  drafts: Draft[];
  unreadable: UnreadablePart[];
}

export const readDrafts = (): Promise<StoredDrafts> =>
  enqueue(QUEUE, async () => {
    const found: StoredDrafts = { drafts: [], unreadable: [] };
    const collect = async (key: string): Promise<void> => {
      const stored = await readValue(key, draftSchema).catch(
        logAndReturn('drafts.readDrafts', null),
      );
      if (stored?.state === 'sound') found.drafts.push(stored.value);
      else found.unreadable.push(unreadablePart(key, stored));
    };
    await Promise.all((await listKeys(PREFIX)).map(collect));
    return found;
  });

export const draftKey = (id: string): string => PREFIX + id;

export const writeDraft = ({ history, ...draft }: Draft): Promise<void> =>
  enqueue(QUEUE, () =>
    writeValue(draftKey(draft.id), {
      ...draft,
      history: { undo: capped(history.undo), redo: capped(history.redo) },
    }),
  );

/** Moves damaged text to a key that no draft uses, where it can still be exported. */
export const setAside = (key: string, text: string): Promise<void> =>
  enqueue(QUEUE, async () => {
    await writeText(`${key}:${Date.now()}`, text);
    await removeKeys([key]);
  });

export const removeDraft = (id: string): Promise<void> =>
  enqueue(QUEUE, () => removeKeys([draftKey(id)]));

/** Removes damaged drafts, if each is still the text that was given. */
export const removeDamagedDrafts = (
  parts: readonly UnreadablePart[],
): Promise<void> =>
  enqueue(QUEUE, async () => {
    for (const { key, text } of parts) {
      const stored = await readValue(key, draftSchema);
      if (stored.state !== 'sound' && unreadablePart(key, stored).text === text)
        await removeKeys([key]);
    }
  });
