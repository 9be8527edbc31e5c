import { z } from 'zod';

import { NewerVersionError, UnconfirmedError } from '@/helpers/errors';
import { logAndReturn } from '@/services/log.service';
import { readValue, removeKeys, writeValue } from '@/services/storage.service';

import { addressOf, listPageKeys } from './pages.service';

/** Says which sets of pages are the journal. It first exists with a Replace. */
export const POINTER_KEY = 'earthshine:journal';

const pointerSchema = z.object({
  /** The set that the last finished Replace wrote, and its number of pages then. */
  set: z.int().nullable(),
  pages: z.int(),
  /** The set of a Replace that has begun. */
  unfinished: z.int().nullable(),
});
export type Pointer = z.infer<typeof pointerSchema>;

/** Opens every set, which hides nothing. */
export const NO_POINTER: Pointer = { set: null, pages: 0, unfinished: null };

/** A torn pointer proves nothing, and holds no writing, so it counts as none. */
export const readPointer = async (): Promise<Pointer> => {
  const stored = await readValue(POINTER_KEY, pointerSchema);
  if (stored.state === 'newer') throw new NewerVersionError();
  return stored.state === 'sound' ? stored.value : NO_POINTER;
};

export const writePointer = (pointer: Pointer): Promise<void> =>
  writeValue(POINTER_KEY, pointer);

/** Ends a Replace. A write that rejects may still have landed, so the pointer is read back. */
export const flipPointer = (set: number, pages: number): Promise<void> =>
  writePointer({ set, pages, unfinished: null }).catch(async (error) => {
    const stored = await readPointer().catch(
      logAndReturn('journal.pointer', null),
    );
    if (!stored) throw new UnconfirmedError();
    if (stored.set !== set) throw error;
  });

/** The pointer, less its claim to a set that is not all there. */
export const provenPointer = (
  pointer: Pointer,
  keys: readonly string[],
): Pointer => {
  const own = keys.map(addressOf).filter(({ set }) => set === pointer.set);
  const isWhole =
    own.length >= pointer.pages &&
    own.every(({ number }) => number < own.length);
  return isWhole ? pointer : { ...NO_POINTER, unfinished: pointer.unfinished };
};

export const isInJournal = (key: string, proven: Pointer): boolean => {
  const { set } = addressOf(key);
  return proven.set === null ? set !== proven.unfinished : set === proven.set;
};

/** Removes the sets that the stored pointer proves superseded or unfinished. */
export const removeDeadSets = async (): Promise<void> => {
  const pointer = await readPointer();
  const keys = await listPageKeys();
  const proven = provenPointer(pointer, keys);
  await removeKeys(keys.filter((key) => !isInJournal(key, proven)));
};
