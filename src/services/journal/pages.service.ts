import { z } from 'zod';

import type { Stored } from '@/services/storage.service';
import {
  encodeValue,
  isWithinRow,
  listKeys,
  readValue,
  removeKeys,
  ROW_BYTES,
  writeValue,
} from '@/services/storage.service';
import type { Entry } from '@/types/entry';
import { entrySchema } from '@/types/entry';

/** Names the set of pages that is the journal. It first exists after a Replace. */
export const POINTER_KEY = 'earthshine:journal';
const PAGE_PREFIX = 'earthshine:page:';

export const PAGE_SIZE = 25;

const pointerSchema = z.object({ set: z.int() });
const pageSchema = z.array(entrySchema);

export interface PageAddress {
  set: number;
  number: number;
}

export const pageKey = ({ set, number }: PageAddress): string =>
  `${PAGE_PREFIX}${set}:${number}`;

/** Pages of every set, the last written first. */
export const listPages = async (): Promise<PageAddress[]> =>
  (await listKeys(PAGE_PREFIX))
    .map((key) => {
      const [set, number] = key
        .slice(PAGE_PREFIX.length)
        .split(':')
        .map(Number);
      return { set, number };
    })
    .sort((a, b) => b.set - a.set || b.number - a.number);

export const readPointer = (): Promise<Stored<{ set: number }>> =>
  readValue(POINTER_KEY, pointerSchema);

export const writePointer = (set: number): Promise<void> =>
  writeValue(POINTER_KEY, { set });

export type Page = Exclude<Stored<Entry[]>, { state: 'missing' }>;

export const readPage = async (key: string): Promise<Page> => {
  const page = await readValue(key, pageSchema);
  return page.state === 'missing' ? { state: 'sound', value: [] } : page;
};

export const writePage = (
  key: string,
  entries: readonly Entry[],
): Promise<void> =>
  entries.length ? writeValue(key, entries) : removeKeys([key]);

/** Only a page of nothing but emoji or control characters can fail this. */
export const fitsOneRow = (entries: readonly Entry[]): boolean => {
  // JSON spends at most six bytes on a UTF-16 unit; the rest of an entry is under 1 kB.
  const most = entries.reduce(
    (sum, { title, body }) => sum + 6 * (title.length + body.length) + 1000,
    0,
  );
  return most <= ROW_BYTES || isWithinRow(encodeValue(entries));
};

/** Clears what a Replace left behind. Without a sound pointer it removes nothing. */
export const removeOtherSets = async (): Promise<void> => {
  const pointer = await readPointer();
  if (pointer.state !== 'sound') return;
  await removeKeys(
    (await listPages())
      .filter(({ set }) => set !== pointer.value.set)
      .map(pageKey),
  );
};
