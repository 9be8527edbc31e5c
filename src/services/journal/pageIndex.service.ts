import { NewerVersionError } from '@/helpers/errors';
import { logAndReturn, logError } from '@/services/log.service';
import { SLICE_MS, yieldToUi } from '@/services/scheduler.service';
import { unreadablePart } from '@/services/storage.service';
import type { Entry } from '@/types/entry';
import type { UnreadablePart } from '@/types/storage';

import type { PageAddress } from './pages.service';
import { addressOf, listPageKeys, pageKey, readPage } from './pages.service';
import type { Pointer } from './pointer.service';
import {
  isInJournal,
  NO_POINTER,
  POINTER_KEY,
  provenPointer,
  readPointer,
} from './pointer.service';

/** Where each entry is stored. It is rebuilt from the pages, so it cannot go stale on disk. */
export interface PageIndex {
  /** What the stored pointer proves. Null when it could not be read. */
  pointer: Pointer | null;
  /** The pages known to exist. One of these that reads as missing is damaged, not empty. */
  pageKeys: Set<string>;
  /** The page that new entries try first. */
  last: PageAddress;
  /** An id has a second page only if it was saved while its first could not be read, or was moving. */
  locations: Map<string, string[]>;
  unreadable: Map<string, UnreadablePart>;
}

const PAGES_PER_READ = 4;
/** The latest page may be nearly empty, and two fill a screen. */
const PAGES_IN_FIRST_READ = 2;

export const emptyIndex = (set: number): PageIndex => ({
  pointer: null,
  pageKeys: new Set(),
  last: { set, number: 0 },
  locations: new Map(),
  unreadable: new Map(),
});

export const addLocation = (
  { locations }: PageIndex,
  id: string,
  key: string,
): void => {
  const known = locations.get(id);
  if (!known) locations.set(id, [key]);
  else if (!known.includes(key)) locations.set(id, [...known, key]);
};

/** Reads a page into the index, and notes what of it cannot be read. */
export const indexPage = async (
  index: PageIndex,
  key: string,
): Promise<Entry[]> => {
  const stored = await readPage(key).catch(logAndReturn('journal.page', null));
  if (stored?.state !== 'sound') {
    index.unreadable.set(key, unreadablePart(key, stored));
    return [];
  }
  const { entries, badRows } = stored.value;
  if (badRows.length)
    index.unreadable.set(key, {
      key,
      text: JSON.stringify(badRows),
      isNewer: false,
    });
  else index.unreadable.delete(key);
  entries.forEach(({ id }) => addLocation(index, id, key));
  return entries;
};

/** Reads the whole journal in slices, the latest pages first. `expected` are pages seen earlier. */
export const buildPageIndex = async (
  expected: Iterable<string>,
  onEntries?: (entries: Entry[]) => void,
): Promise<PageIndex> => {
  const index = emptyIndex(0);
  const stored = await readPointer().catch((error) => {
    logError('journal.pointer', error);
    const isNewer = error instanceof NewerVersionError;
    index.unreadable.set(POINTER_KEY, {
      key: POINTER_KEY,
      text: null,
      isNewer,
    });
    return null;
  });
  const listed = await listPageKeys();
  const pointer = provenPointer(stored ?? NO_POINTER, listed);
  const pages = [...new Set([...listed, ...expected])]
    .filter((key) => isInJournal(key, pointer))
    .map(addressOf)
    .sort((a, b) => b.set - a.set || b.number - a.number);
  const keys = pages.map(pageKey);
  index.pointer = stored && pointer;
  index.pageKeys = new Set(keys);
  index.last = pages[0] ?? { set: pointer.set ?? 0, number: 0 };

  // The first slice is one read long, so that the newest entries show at once.
  let sliceEnd = 0;
  let size = PAGES_IN_FIRST_READ;
  for (let at = 0; at < keys.length; at += size, size = PAGES_PER_READ) {
    if (at > 0 && performance.now() >= sliceEnd) {
      await yieldToUi();
      sliceEnd = performance.now() + SLICE_MS;
    }
    const read = await Promise.all(
      keys.slice(at, at + size).map((key) => indexPage(index, key)),
    );
    onEntries?.(read.flat());
  }
  return index;
};
