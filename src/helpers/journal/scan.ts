import { memoize } from '@/helpers/memoize';
import type { Entry } from '@/types/entry';
import type { Search } from '@/types/search';

import { hasFilters, matches, searchableText } from './search';

interface Scan {
  /** The matches so far. */
  entries: Entry[];
  /** Searches the list from one index up to another. */
  visit: (first: number, end: number) => void;
}

/** What is known of a list's entries, by their index in it. */
interface Sightings {
  /** Their searchable texts, where a scan has needed them. */
  texts: string[];
  word: string;
  /** Where that word first occurs. */
  starts: number[];
}

const sightingsIn = memoize<readonly Entry[], Sightings>(
  () => ({ texts: [], word: '', starts: [] }),
  new WeakMap(),
);

/**
 * Searches a list, a batch at a time. Among an earlier scan's results, a word
 * that has grown is looked for only from where its beginning was found.
 */
export const startScan = (
  list: readonly Entry[],
  { terms, filters }: Search,
): Scan => {
  const word = terms.at(0)?.word ?? '';
  const rest = { terms: terms.slice(terms.at(0)?.phrase ? 0 : 1), filters };
  const hasRest = rest.terms.length > 0 || hasFilters(filters);
  const last = sightingsIn(list);
  const from = last.word && word.startsWith(last.word) ? last.starts : null;

  const entries: Entry[] = [];
  const { texts, starts } = Object.assign(sightingsIn(entries), { word });
  return {
    entries,
    visit: (first, end) => {
      for (let at = first; at < end; at += 1) {
        // Filters alone need no text, which may not be folded yet.
        const text = word && (last.texts[at] ||= searchableText(list[at]));
        const start = text.indexOf(word, from ? from[at] : 0);
        if (start < 0 || (hasRest && !matches(list[at], rest))) continue;
        entries.push(list[at]);
        texts.push(text);
        starts.push(start);
      }
    },
  };
};
