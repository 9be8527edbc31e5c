import type { Entry } from '@/types/entry';
import type { Search } from '@/types/search';

import { hasFilters, matches, searchableText } from './search';

interface Scan {
  /** The matches so far. */
  entries: Entry[];
  visit: (entry: Entry, index: number) => void;
}

/** For a scan's results, where one of its words first occurs in each. */
const sightings = new WeakMap<
  readonly Entry[],
  { word: string; starts: number[] }
>();

/**
 * Searches a list, an entry at a time. Among an earlier scan's results, a word
 * that has grown is looked for only from where its beginning was found.
 */
export const startScan = (
  list: readonly Entry[],
  { terms, filters }: Search,
): Scan => {
  const word = terms.at(0)?.word ?? '';
  const rest = { terms: terms.slice(terms.at(0)?.phrase ? 0 : 1), filters };
  const hasRest = rest.terms.length > 0 || hasFilters(filters);
  const last = sightings.get(list);
  const from = last && word.startsWith(last.word) ? last.starts : null;

  const entries: Entry[] = [];
  const starts: number[] = [];
  sightings.set(entries, { word, starts });
  return {
    entries,
    visit: (entry, index) => {
      const start = word
        ? searchableText(entry).indexOf(word, from ? from[index] : 0)
        : 0;
      if (start < 0 || (hasRest && !matches(entry, rest))) return;
      entries.push(entry);
      starts.push(start);
    },
  };
};
