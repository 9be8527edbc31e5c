import { yieldToUi } from '@/services/scheduler.service';
import type { Entry } from '@/types/entry';
import type { OnProgress } from '@/types/files';

import type { PageIndex } from './pageIndex.service';
import { addLocation } from './pageIndex.service';
import type { Page } from './pages.service';
import {
  EMPTY_PAGE,
  fitsOneRow,
  PAGE_SIZE,
  pageKey,
  readPage,
  writePage,
} from './pages.service';

const PAGES_PER_SLICE = 4;

/** Puts as many of the entries on the last page as it can take, and says how many. */
const fillLastPage = async (
  index: PageIndex,
  entries: readonly Entry[],
): Promise<number> => {
  const key = pageKey(index.last);
  if (index.unreadable.has(key)) return 0;
  const stored = await readPage(key);
  const isNew = stored.state === 'missing' && !index.pageKeys.has(key);
  if (stored.state !== 'sound' && !isNew) return 0;

  const page = stored.state === 'sound' ? stored.value : EMPTY_PAGE;
  const taken = entries.slice(0, Math.max(0, PAGE_SIZE - page.entries.length));
  const filled = (): Page => ({
    ...page,
    entries: [...page.entries, ...taken],
  });
  while (taken.length > (isNew ? 1 : 0) && !fitsOneRow(filled())) taken.pop();
  if (!taken.length) return 0;
  await writePage(key, filled());
  index.pageKeys.add(key);
  taken.forEach(({ id }) => addLocation(index, id, key));
  return taken.length;
};

export const startNewPage = (index: PageIndex): void => {
  index.last = { ...index.last, number: index.last.number + 1 };
};

export const appendEntries = async (
  index: PageIndex,
  entries: readonly Entry[],
  onProgress?: OnProgress,
): Promise<void> => {
  let done = 0;
  for (let pages = 1; done < entries.length; pages += 1) {
    if (pages > 1) startNewPage(index);
    done += await fillLastPage(index, entries.slice(done, done + PAGE_SIZE));
    if (pages % PAGES_PER_SLICE === 0) {
      onProgress?.(done / entries.length);
      await yieldToUi();
    }
  }
};
