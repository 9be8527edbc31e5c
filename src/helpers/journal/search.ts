import { memoize } from '@/helpers/memoize';
import { fold } from '@/helpers/text/fold';
import { dayOf } from '@/helpers/time/wallTime';
import type { Entry } from '@/types/entry';
import type { Filters, Search } from '@/types/search';

export const searchableText = memoize(
  ({ title, body }: Entry) => fold(`${title}\n${body}`),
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
  (!dates ||
    (dayOf(entry.entryAt) >= dates.from && dayOf(entry.entryAt) <= dates.to)) &&
  (!phases.length || phases.includes(entry.phaseName)) &&
  (!signs.length || signs.includes(entry.moonSign)) &&
  (!emotions.length ||
    entry.emotions.some(({ emotion }) => emotions.includes(emotion))) &&
  terms.every((term) => searchableText(entry).includes(term));

/**
 * What is left to ask of the last search's results, as when a letter is added.
 * Null when the next search may match entries that the last one did not.
 */
export const remainderOf = (next: Search, last: Search): Search | null =>
  next.filters === last.filters &&
  last.terms.every((term) => next.terms.some((other) => other.includes(term)))
    ? {
        ...next,
        terms: next.terms.filter((term) => !last.terms.includes(term)),
      }
    : null;
