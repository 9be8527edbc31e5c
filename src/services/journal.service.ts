import { newestFirst } from '@/helpers/journal/order';
import type { Entry } from '@/types/entry';
import type { OnProgress } from '@/types/files';
import type { UnreadablePart } from '@/types/storage';

import type { Catalogue } from './catalogue.service';
import { addHome, buildCatalogue, cataloguePage } from './catalogue.service';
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
import { breathe } from './scheduler.service';
import { inTurn } from './storage.service';

export interface JournalContents {
  /** Newest first. */
  entries: Entry[];
  unreadable: UnreadablePart[];
}

const QUEUE = 'journal';

let known: Catalogue | null = null;

/** Runs a write in its turn, on a catalogue that agrees with what is stored. */
const change = <T>(task: (catalogue: Catalogue) => Promise<T>): Promise<T> =>
  inTurn(QUEUE, async () => {
    const stored = await readPointer();
    const pointer = stored.state === 'sound' ? stored.value.set : null;
    const catalogue =
      known?.pointer === pointer ? known : await buildCatalogue();
    if (catalogue.pointer !== pointer)
      throw new Error('The journal pointer could not be read.');
    for (const { key, text } of catalogue.unreadable) {
      if (text === null && key !== POINTER_KEY)
        await cataloguePage(catalogue, key);
    }
    // A write that rejects may still have landed, so only success keeps the catalogue.
    known = null;
    const result = await task(catalogue);
    known = catalogue;
    return result;
  });

/** Puts as many of the entries on the last page as it can take, and says how many. */
const fillLastPage = async (
  catalogue: Catalogue,
  entries: readonly Entry[],
): Promise<number> => {
  const key = pageKey(catalogue.last);
  if (catalogue.unreadable.some((part) => part.key === key)) return 0;
  const page = await readPage(key);
  if (page.state === 'damaged') return 0;

  const taken = entries.slice(0, Math.max(0, PAGE_SIZE - page.value.length));
  const fewest = page.value.length ? 0 : 1;
  while (taken.length > fewest && !fitsOneRow([...page.value, ...taken]))
    taken.pop();
  if (taken.length) await writePage(key, [...page.value, ...taken]);
  taken.forEach(({ id }) => addHome(catalogue, id, key));
  return taken.length;
};

const append = async (
  catalogue: Catalogue,
  entries: readonly Entry[],
  onProgress?: OnProgress,
): Promise<void> => {
  let done = 0;
  for (let pages = 1; ; pages += 1) {
    done += await fillLastPage(
      catalogue,
      entries.slice(done, done + PAGE_SIZE),
    );
    if (done === entries.length) return;
    catalogue.last = { ...catalogue.last, number: catalogue.last.number + 1 };
    if (pages % 4 === 0) {
      onProgress?.(done / entries.length);
      await breathe();
    }
  }
};

/** `onPartial` gets the entries read so far, each time that they have grown fourfold. */
export const readJournal = (
  onPartial?: (entries: Entry[]) => void,
): Promise<JournalContents> =>
  inTurn(QUEUE, async () => {
    const latest = new Map<string, Entry>();
    let shown = 0;
    known = null;
    known = await buildCatalogue((entries) => {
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
    if (known.pointer !== null) await removeOtherSets().catch(() => undefined);
    return {
      entries: newestFirst(latest.values()),
      unreadable: [...known.unreadable],
    };
  });

/** An upsert by id, in one atomic write. */
export const writeEntry = (entry: Entry): Promise<void> =>
  change(async (catalogue) => {
    let written = false;
    for (const key of catalogue.homes.get(entry.id) ?? []) {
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
    if (!written) await append(catalogue, [entry]);
  });

export const removeEntry = (id: string): Promise<void> =>
  change(async ({ homes }) => {
    for (const key of homes.get(id) ?? []) {
      const page = await readPage(key);
      if (page.state === 'damaged')
        throw new Error('A damaged page is never overwritten.');
      await writePage(
        key,
        page.value.filter((entry) => entry.id !== id),
      );
    }
    homes.delete(id);
  });

/** Adds the entries whose ids the journal lacks, and says how many those were. */
export const mergeEntries = (
  entries: readonly Entry[],
  onProgress?: OnProgress,
): Promise<number> =>
  change(async (catalogue) => {
    const missing = entries.filter(({ id }) => !catalogue.homes.has(id));
    await append(catalogue, newestFirst(missing).reverse(), onProgress);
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
      const fresh: Catalogue = {
        pointer: set,
        last: { set, number: 0 },
        homes: new Map(),
        unreadable: [],
      };
      await append(fresh, newestFirst(entries).reverse(), onProgress);
      await writePointer(set);
    } finally {
      // The losing set, old or half written. The next launch tries again.
      await removeOtherSets().catch(() => undefined);
    }
  });
