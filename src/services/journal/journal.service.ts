import { newestFirst } from '@/helpers/journal/order';
import { logAndReturn } from '@/services/log.service';
import { enqueue, yieldToUi } from '@/services/scheduler.service';
import type { Entry } from '@/types/entry';
import type { OnProgress } from '@/types/files';
import type { UnreadablePart } from '@/types/storage';

import type { PageIndex } from './pageIndex.service';
import { addLocation, buildPageIndex, indexPage } from './pageIndex.service';
import {
  fitsOneRow,
  PAGE_SIZE,
  pageKey,
  POINTER_KEY,
  readPage,
  readPointer,
  removeOtherSets,
  writePage,
  writePointer,
} from './pages.service';

export interface JournalContents {
  /** Newest first. */
  entries: Entry[];
  unreadable: UnreadablePart[];
}

const QUEUE = 'journal';

let known: PageIndex | null = null;

/** Runs a write in its turn, on a page index that agrees with what is stored. */
const change = <T>(task: (pageIndex: PageIndex) => Promise<T>): Promise<T> =>
  enqueue(QUEUE, async () => {
    const stored = await readPointer();
    const pointer = stored.state === 'sound' ? stored.value.set : null;
    const pageIndex =
      known?.pointer === pointer ? known : await buildPageIndex();
    if (pageIndex.pointer !== pointer)
      throw new Error('The journal pointer could not be read.');
    for (const { key, text } of pageIndex.unreadable) {
      if (text === null && key !== POINTER_KEY) await indexPage(pageIndex, key);
    }
    // A write that rejects may still have landed, so only success keeps the page index.
    known = null;
    const result = await task(pageIndex);
    known = pageIndex;
    return result;
  });

/** Puts as many of the entries on the last page as it can take, and says how many. */
const fillLastPage = async (
  pageIndex: PageIndex,
  entries: readonly Entry[],
): Promise<number> => {
  const key = pageKey(pageIndex.last);
  if (pageIndex.unreadable.some((part) => part.key === key)) return 0;
  const page = await readPage(key);
  if (page.state === 'damaged') return 0;

  const taken = entries.slice(0, Math.max(0, PAGE_SIZE - page.value.length));
  const fewest = page.value.length ? 0 : 1;
  while (taken.length > fewest && !fitsOneRow([...page.value, ...taken]))
    taken.pop();
  if (taken.length) await writePage(key, [...page.value, ...taken]);
  taken.forEach(({ id }) => addLocation(pageIndex, id, key));
  return taken.length;
};

const append = async (
  pageIndex: PageIndex,
  entries: readonly Entry[],
  onProgress?: OnProgress,
): Promise<void> => {
  let done = 0;
  for (let pages = 1; ; pages += 1) {
    done += await fillLastPage(
      pageIndex,
      entries.slice(done, done + PAGE_SIZE),
    );
    if (done === entries.length) return;
    pageIndex.last = { ...pageIndex.last, number: pageIndex.last.number + 1 };
    if (pages % 4 === 0) {
      onProgress?.(done / entries.length);
      await yieldToUi();
    }
  }
};

/** `onPartial` gets the entries read so far, each time that they have grown fourfold. */
export const readJournal = (
  onPartial?: (entries: Entry[]) => void,
): Promise<JournalContents> =>
  enqueue(QUEUE, async () => {
    const latest = new Map<string, Entry>();
    let shown = 0;
    known = null;
    known = await buildPageIndex((entries) => {
      for (const entry of entries) {
        const twin = latest.get(entry.id);
        if (!twin || Date.parse(entry.updatedAt) > Date.parse(twin.updatedAt))
          latest.set(entry.id, entry);
      }
      if (latest.size > shown * 4) {
        shown = latest.size;
        onPartial?.(newestFirst(latest.values()));
      }
    });
    // Leftovers only take up room, and the next launch tries again.
    if (known.pointer !== null)
      await removeOtherSets().catch(logAndReturn('journal.readJournal'));
    return {
      entries: newestFirst(latest.values()),
      unreadable: [...known.unreadable],
    };
  });

/** An upsert by id, in one atomic write. */
export const writeEntry = (entry: Entry): Promise<void> =>
  change(async (pageIndex) => {
    let written = false;
    for (const key of pageIndex.locations.get(entry.id) ?? []) {
      const page = await readPage(key);
      if (
        page.state === 'damaged' ||
        !page.value.some(({ id }) => id === entry.id)
      )
        continue;
      const entries = page.value.map((other) =>
        other.id === entry.id ? entry : other,
      );
      await writePage(key, entries);
      written = true;
    }
    if (!written) await append(pageIndex, [entry]);
  });

export const removeEntry = (id: string): Promise<void> =>
  change(async ({ locations }) => {
    for (const key of locations.get(id) ?? []) {
      const page = await readPage(key);
      if (page.state === 'damaged')
        throw new Error('A damaged page is never overwritten.');
      await writePage(
        key,
        page.value.filter((entry) => entry.id !== id),
      );
    }
    locations.delete(id);
  });

/** Adds the entries whose ids the journal lacks, and says how many those were. */
export const mergeEntries = (
  entries: readonly Entry[],
  onProgress?: OnProgress,
): Promise<number> =>
  change(async (pageIndex) => {
    const missing = entries.filter(({ id }) => !pageIndex.locations.has(id));
    await append(pageIndex, newestFirst(missing).reverse(), onProgress);
    return missing.length;
  });

/** Writes a whole new set of pages, then flips the pointer to it. */
export const replaceEntries = (
  entries: readonly Entry[],
  onProgress?: OnProgress,
): Promise<void> =>
  change(async ({ last }) => {
    const set = last.set + 1;
    await writePointer(last.set);
    await removeOtherSets();
    try {
      const fresh: PageIndex = {
        pointer: set,
        last: { set, number: 0 },
        locations: new Map(),
        unreadable: [],
      };
      await append(fresh, newestFirst(entries).reverse(), onProgress);
      await writePointer(set);
    } finally {
      // The losing set, old or half written. The next launch tries again.
      await removeOtherSets().catch(logAndReturn('journal.replaceEntries'));
    }
  });
