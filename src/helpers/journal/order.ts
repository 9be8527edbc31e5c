import type { Entry } from '@/types/entry';

import { instantOf } from './entries';

interface Timed {
  entry: Entry;
  instant: number;
}

const timed = (entry: Entry): Timed => ({ entry, instant: instantOf(entry) });

const tieBreak = ({ createdAt, id }: Entry): string => createdAt + id;

const compare = (a: Timed, b: Timed): number =>
  b.instant - a.instant || (tieBreak(a.entry) > tieBreak(b.entry) ? -1 : 1);

export const newestFirst = (entries: Iterable<Entry>): Entry[] =>
  Array.from(entries, timed)
    .sort(compare)
    .map(({ entry }) => entry);

/** Adds or replaces one entry in a list that is already newest first. */
export const withEntry = (entries: readonly Entry[], entry: Entry): Entry[] => {
  const list = entries.filter(({ id }) => id !== entry.id);
  const added = timed(entry);
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compare(timed(list[middle]), added) < 0) low = middle + 1;
    else high = middle;
  }
  list.splice(low, 0, entry);
  return list;
};
