import { firstIndex } from '@/helpers/firstIndex';
import { DAY, dayOf } from '@/helpers/time/wallTime';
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

/** The order of every list that the functions below take. */
export const newestFirst = (entries: Iterable<Entry>): Entry[] =>
  Array.from(entries, timed)
    .sort(compare)
    .map(({ entry }) => entry);

export const withoutEntry = (entries: readonly Entry[], id: string): Entry[] =>
  entries.filter((entry) => entry.id !== id);

/** Where an entry is, or where it would go. */
export const positionOf = (entries: readonly Entry[], entry: Entry): number => {
  const sought = timed(entry);
  return firstIndex(
    entries.length,
    (index) => compare(timed(entries[index]), sought) > 0,
  );
};

export const withEntry = (entries: readonly Entry[], entry: Entry): Entry[] => {
  const at = positionOf(entries, entry);
  return entries.slice(0, at).concat(entry, entries.slice(at));
};

/** The index of the latest entry before an instant. */
export const firstBefore = (
  entries: readonly Entry[],
  instant: number,
): number =>
  firstIndex(entries.length, (index) => instantOf(entries[index]) < instant);

/** Those whose instant is in [from, to). */
const entriesBetween = (
  entries: readonly Entry[],
  from: number,
  to: number,
): Entry[] =>
  entries.slice(firstBefore(entries, to), firstBefore(entries, from));

/** Those whose own date is from the first day to the last, wherever they were written. */
export const entriesDated = (
  entries: readonly Entry[],
  first: string,
  last: string,
): Entry[] =>
  entriesBetween(
    entries,
    Date.parse(first) - DAY,
    Date.parse(last) + 2 * DAY,
  ).filter(({ entryAt }) => dayOf(entryAt) >= first && dayOf(entryAt) <= last);
