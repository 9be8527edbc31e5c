import { logAndReturn } from '@/services/log.service';
import { SLICE_MS, yieldToUi } from '@/services/scheduler.service';
import type { Entry } from '@/types/entry';
import type { UnreadablePart } from '@/types/storage';

import type { PageAddress } from './pages.service';
import {
  listPages,
  pageKey,
  POINTER_KEY,
  readPage,
  readPointer,
} from './pages.service';

/** Where each entry is stored. It is rebuilt from the pages, so it cannot go stale on disk. */
export interface PageIndex {
  /** The set that the pointer named, or null when there was no sound pointer. */
  pointer: number | null;
  /** The page that new entries try first. */
  last: PageAddress;
  /** An id has a second page only if it was saved while its first could not be read. */
  locations: Map<string, string[]>;
  unreadable: UnreadablePart[];
}

const PAGES_PER_READ = 4;

export const addLocation = (
  { locations }: PageIndex,
  id: string,
  key: string,
): void => {
  const known = locations.get(id) ?? [];
  if (!known.includes(key)) locations.set(id, [...known, key]);
};

/** Reads a page into the page index. One that cannot be read is noted and gives no entries. */
export const indexPage = async (
  pageIndex: PageIndex,
  key: string,
): Promise<Entry[]> => {
  const page = await readPage(key).catch(
    logAndReturn('pageIndex.indexPage', null),
  );
  pageIndex.unreadable = pageIndex.unreadable.filter(
    (part) => part.key !== key,
  );
  if (page?.state !== 'sound') {
    pageIndex.unreadable.push({ key, text: page?.text ?? null });
    return [];
  }
  page.value.forEach(({ id }) => addLocation(pageIndex, id, key));
  return page.value;
};

/** Reads the whole journal in slices, the latest pages first. */
export const buildPageIndex = async (
  onEntries?: (entries: Entry[]) => void,
): Promise<PageIndex> => {
  const stored = await readPointer().catch(
    () => ({ state: 'damaged', text: null }) as const,
  );
  const pointer = stored.state === 'sound' ? stored.value.set : null;
  // With no pointer to choose between sets, opening them all hides nothing.
  const pages = (await listPages()).filter(
    ({ set }) => pointer === null || set === pointer,
  );
  const pageIndex: PageIndex = {
    pointer,
    last: pages[0] ?? { set: pointer ?? 0, number: 0 },
    locations: new Map(),
    unreadable:
      stored.state === 'damaged'
        ? [{ key: POINTER_KEY, text: stored.text }]
        : [],
  };

  // The first slice is one read long, so that the newest entries show at once.
  let sliceEnd = 0;
  for (let at = 0; at < pages.length; at += PAGES_PER_READ) {
    if (at > 0 && performance.now() >= sliceEnd) {
      await yieldToUi();
      sliceEnd = performance.now() + SLICE_MS;
    }
    const read = await Promise.all(
      pages
        .slice(at, at + PAGES_PER_READ)
        .map((page) => indexPage(pageIndex, pageKey(page))),
    );
    onEntries?.(read.flat());
  }
  return pageIndex;
};
