import { renewedRange } from '@/helpers/journal/dateRanges';
import { startScan } from '@/helpers/journal/scan';
import { hasFilters, remainderOf } from '@/helpers/journal/search';
import { parseQuery } from '@/helpers/text/terms';
import { phoneDay } from '@/helpers/time/wallTime';
import { inBatches } from '@/services/scheduler.service';
import { useJournalStore } from '@/stores/journal.store';
import { useSearchStore } from '@/stores/search.store';
import type { Filters } from '@/types/search';
import { NO_FILTERS } from '@/types/search';

const { getState, setState } = useSearchStore;

const MAX_QUERY = 200;
/** Without a JIT, a call for each entry costs nearly as much as searching it. */
const BATCH_SIZE = 32;

let latestRun = 0;

const renewDates = (): void => {
  const { filters } = getState();
  const dates =
    filters.dates && renewedRange(filters.dates, phoneDay(Date.now()));
  if (dates !== filters.dates) setState({ filters: { ...filters, dates } });
};

/** Finds what the query and filters ask for. A new question shows its first results early. */
export const runSearch = async (isNewQuestion = false): Promise<void> => {
  const run = (latestRun += 1);
  renewDates();
  const { query, filters, found } = getState();
  const search = { terms: parseQuery(query), filters };
  if (!search.terms.length && !hasFilters(filters))
    return setState({ found: null });

  const among = useJournalStore.getState().entries;
  const remainder = found?.among === among && remainderOf(search, found);
  const list = remainder ? found.entries : among;
  const { entries, visit } = startScan(list, remainder || search);
  let shown = isNewQuestion ? 0 : Infinity;
  const isComplete = await inBatches(list.length, BATCH_SIZE, visit, {
    isWanted: () => run === latestRun,
    onProgress: () => {
      if (entries.length <= shown * 4) return;
      shown = entries.length;
      setState({ found: { ...search, entries: [...entries], among: null } });
    },
  });
  if (isComplete && run === latestRun)
    setState({ found: { ...search, entries, among } });
};

export const changeQuery = (query: string): Promise<void> => {
  // The cut may leave half of a surrogate pair.
  setState({
    query: query.slice(0, MAX_QUERY).replace(/[\ud800-\udbff]$/, ''),
  });
  return runSearch(true);
};

export const changeFilters = (change: Partial<Filters>): Promise<void> => {
  setState(({ filters }) => ({ filters: { ...filters, ...change } }));
  return runSearch(true);
};

export const clearSearch = (): Promise<void> => {
  setState({ filters: NO_FILTERS });
  return changeQuery('');
};
