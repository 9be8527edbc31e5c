import * as fc from 'fast-check';

import { matches } from '@/helpers/journal/search';
import { parseQuery } from '@/helpers/text/terms';
import { useJournalStore } from '@/stores/journal.store';
import { useSearchStore } from '@/stores/search.store';

import { SEEDED } from '../../test/support/arbitraries';
import { anEntry, feeling } from '../../test/support/fixtures';
import { changeFilters, changeQuery, clearSearch } from './search.actions';

const ENTRY = anEntry();
const anyKey = fc.constantFrom(...'aabbc "');
const anyEntry = fc
  .tuple(fc.string({ unit: anyKey }), fc.constantFrom('calm', 'joy'))
  .map(([body, emotion]) => ({ ...ENTRY, body, emotions: feeling(emotion) }));

const anyEdit = fc.oneof(
  { weight: 4, arbitrary: anyKey.map((key) => (query) => query + key) },
  anyKey.map((key) => (query) => key + query),
  fc.constant((query) => query.slice(0, -1)),
);

test('a search that builds on the last finds what a new one would', () =>
  fc.assert(
    fc.asyncProperty(
      // More than one batch.
      fc.array(anyEntry, { minLength: 70 }),
      fc.array(anyEdit),
      fc.subarray(['calm']),
      async (entries, edits, emotions) => {
        useJournalStore.setState({ entries });
        await clearSearch();
        await changeFilters({ emotions });
        for (const edit of edits) {
          await changeQuery(edit(useSearchStore.getState().query));
          const { query, filters, found } = useSearchStore.getState();
          const search = { terms: parseQuery(query), filters };
          expect(found?.entries ?? entries).toEqual(
            entries.filter((entry) => matches(entry, search)),
          );
        }
      },
    ),
    SEEDED,
  ));
