import { promptsIn } from '@/helpers/inspiration/quoted';
import { memoize } from '@/helpers/memoize';
import { fold } from '@/helpers/text/fold';
import { hasTerm, implies, termKey } from '@/helpers/text/terms';
import type { Entry } from '@/types/entry';
import type { Filters, Search } from '@/types/search';
import { NO_FILTERS } from '@/types/search';

import { isWithin } from './cycles';

export const searchableText = memoize(
  (entry: Entry) =>
    fold(
      [entry.title, entry.body, ...promptsIn(entry).reflections].join('\n\n'),
    ),
  new WeakMap(),
);

export const hasFilters = ({
  dates,
  emotions,
  phases,
  signs,
}: Filters): boolean =>
  dates !== null || emotions.length + phases.length + signs.length > 0;

export const matches = (
  entry: Entry,
  { terms, filters: { dates, emotions, phases, signs } }: Search,
): boolean =>
  (!dates || isWithin(dates, entry.entryAt)) &&
  (!phases.length || phases.includes(entry.phaseName)) &&
  (!signs.length || signs.includes(entry.moonSign)) &&
  (!emotions.length ||
    entry.emotions.some(({ emotion }) => emotions.includes(emotion))) &&
  terms.every((term) => hasTerm(searchableText(entry), term));

/**
 * What is left to ask of the last search's results, as when a letter is added.
 * Null when the next search may match entries that the last one did not.
 */
export const remainderOf = (next: Search, last: Search): Search | null =>
  next.filters === last.filters &&
  last.terms.every((term) => implies(next.terms, term))
    ? {
        filters: NO_FILTERS,
        terms: next.terms.filter((term) => !implies(last.terms, term)),
      }
    : null;

/** The same for two searches that ask the same, also once a preset's days have moved on. */
export const searchKey = (search: Search | null): string | null =>
  search &&
  JSON.stringify({
    ...search.filters,
    dates: search.filters.dates?.label,
    terms: search.terms.map(termKey),
  });
