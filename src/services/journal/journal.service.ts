import { NewerVersionError } from '@/helpers/errors';
import { isNewer } from '@/helpers/journal/copies';
import { readsTheSame } from '@/helpers/journal/drafts';
import { newestFirst, withoutEntry } from '@/helpers/journal/order';
import { logAndReturn } from '@/services/log.service';
import { enqueue } from '@/services/scheduler.service';
import type { Entry } from '@/types/entry';
import type { OnProgress } from '@/types/files';
import type { UnreadablePart } from '@/types/storage';

import { appendEntries, startNewPage } from './append.service';
import type { PageIndex } from './pageIndex.service';
import { buildPageIndex, emptyIndex, indexPage } from './pageIndex.service';
import type { Page } from './pages.service';
import { fitsOneRow, readPage, writePage } from './pages.service';
import type { Pointer } from './pointer.service';
import {
  flipPointer,
  NO_POINTER,
  readPointer,
  removeDeadSets,
  writePointer,
} from './pointer.service';

export interface JournalContents {
  /** Newest first. */
  entries: Entry[];
  /** Older copies of those entries that read differently. */
  shadowed: Entry[];
  unreadable: UnreadablePart[];
  pageKeys: string[];
}

interface ReadOptions {
  /** The `pageKeys` of an earlier read. iOS drops a key from its list after one failed read. */
  expected?: readonly string[];
  /** Gets the entries read so far, each time that they have grown fourfold. */
  onPartial?: (entries: Entry[]) => void;
}

const QUEUE = 'journal';

let known = emptyIndex(0);

/** Runs a write in its turn, on a page index that agrees with what is stored. */
const change = <T>(
  task: (index: PageIndex, pointer: Pointer) => Promise<T>,
): Promise<T> =>
  enqueue(QUEUE, async () => {
    const stored = await readPointer();
    if (known.pointer?.set !== stored.set)
      known = await buildPageIndex(known.pageKeys);
    const index = known;
    const { pointer } = index;
    if (!pointer) throw new Error('The journal pointer could not be read.');

    // A write that rejects may still have landed, so only success keeps the index.
    known = { ...index, pointer: null };
    // New pages could make a set with a gap look whole, and so condemn the others.
    if (pointer.set !== stored.set) await writePointer(pointer);
    for (const { key, text } of [...index.unreadable.values()])
      if (text === null) await indexPage(index, key);
    const result = await task(index, pointer);
    known = index;
    return result;
  });

export const readJournal = ({
  expected = [],
  onPartial,
}: ReadOptions = {}): Promise<JournalContents> =>
  enqueue(QUEUE, async () => {
    const latest = new Map<string, Entry>();
    const shadowed: Entry[] = [];
    let shown = 0;
    known = { ...emptyIndex(0), pageKeys: new Set(expected) };
    known = await buildPageIndex(expected, (entries) => {
      for (const entry of entries) {
        const twin = latest.get(entry.id);
        const wins = !twin || isNewer(entry, twin);
        if (wins) latest.set(entry.id, entry);
        if (twin && !readsTheSame(entry, twin))
          shadowed.push(wins ? twin : entry);
      }
      if (latest.size > shown * 4) {
        shown = latest.size;
        onPartial?.(newestFirst(latest.values()));
      }
    });
    // Leftovers only take up room, and the next launch tries again.
    if (known.pointer !== NO_POINTER && !known.unreadable.size)
      await removeDeadSets().catch(logAndReturn('journal.removeDeadSets'));
    return {
      entries: newestFirst(latest.values()),
      shadowed,
      unreadable: [...known.unreadable.values()],
      pageKeys: [...known.pageKeys],
    };
  });

/** The pages that hold an entry, as they are now. A damaged one is null, and is never overwritten. */
const pagesHolding = (
  { locations }: PageIndex,
  id: string,
): Promise<{ key: string; page: Page | null }[]> =>
  Promise.all(
    (locations.get(id) ?? []).map(async (key) => {
      const stored = await readPage(key);
      return { key, page: stored.state === 'sound' ? stored.value : null };
    }),
  );

/** An upsert by id, in one atomic write. False, with nothing written, if a stored copy may not be replaced. */
export const writeEntry = (
  entry: Entry,
  canReplace: (stored: Entry) => boolean = () => true,
): Promise<boolean> =>
  change(async (index) => {
    const copies = (await pagesHolding(index, entry.id)).flatMap(
      ({ key, page }) => {
        const stored = page?.entries.find(({ id }) => id === entry.id);
        return page && stored ? { key, page, stored } : [];
      },
    );
    if (!copies.every(({ stored }) => canReplace(stored))) return false;
    if (!copies.length) await appendEntries(index, [entry]);

    for (const { key, page, stored } of copies) {
      let entries = page.entries.map((other) =>
        other === stored ? entry : other,
      );
      if (!fitsOneRow({ ...page, entries })) {
        startNewPage(index);
        await appendEntries(index, [entry]);
        entries = withoutEntry(entries, entry.id);
      }
      await writePage(key, { ...page, entries });
    }
    return true;
  });

/** `beforeRemoving` is given each stored copy, which goes only once that has resolved. */
export const removeEntry = (
  id: string,
  beforeRemoving?: (stored: Entry) => Promise<void>,
): Promise<void> =>
  change(async (index) => {
    const pages = await pagesHolding(index, id);
    for (const { key, page } of pages) {
      if (!page) throw new Error('A damaged page is never overwritten.');
      const stored = page.entries.find((entry) => entry.id === id);
      if (stored) await beforeRemoving?.(stored);
      await writePage(key, {
        ...page,
        entries: withoutEntry(page.entries, id),
      });
    }
    if (!pages.length && index.unreadable.size)
      throw new Error('The entry is on a page that could not be read.');
    index.locations.delete(id);
  });

/** Removes the damaged text of pages, if it is still the text that was given. Their sound entries stay. */
export const removeDamagedRows = (
  parts: readonly UnreadablePart[],
): Promise<void> =>
  change(async (index) => {
    for (const { key, text } of parts) {
      const entries = await indexPage(index, key);
      if (index.unreadable.get(key)?.text !== text) continue;
      await writePage(key, { entries, badRows: [] });
      index.unreadable.delete(key);
    }
  });

/** Adds the entries whose ids the journal lacks, and says how many those were. */
export const mergeEntries = (
  entries: readonly Entry[],
  onProgress?: OnProgress,
): Promise<number> =>
  change(async (index) => {
    const missing = entries.filter(({ id }) => !index.locations.has(id));
    await appendEntries(index, newestFirst(missing).reverse(), onProgress);
    return missing.length;
  });

/** Writes a whole new set of pages, then flips the pointer to it. */
export const replaceEntries = (
  entries: readonly Entry[],
  onProgress?: OnProgress,
): Promise<void> =>
  change(async ({ last, unreadable }, pointer) => {
    if ([...unreadable.values()].some((part) => part.isNewer))
      throw new NewerVersionError();
    const set = last.set + 1;
    await removeDeadSets();
    await writePointer({ ...pointer, unfinished: set });
    try {
      const fresh = emptyIndex(set);
      await appendEntries(fresh, newestFirst(entries).reverse(), onProgress);
      await flipPointer(set, fresh.pageKeys.size);
    } finally {
      // The losing set, old or half written. The next launch tries again.
      await removeDeadSets().catch(logAndReturn('journal.removeDeadSets'));
    }
  });
