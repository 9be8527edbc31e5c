import { create } from 'zustand';

import type { Entry } from '@/types/entry';
import type { Filters, Search } from '@/types/search';
import { NO_FILTERS } from '@/types/search';

export interface Found extends Search {
  entries: Entry[];
  /** The journal that was searched through. Null while these are only the first results. */
  among: Entry[] | null;
}

interface SearchStore {
  query: string;
  filters: Filters;
  /** Null when nothing is asked for. */
  found: Found | null;
}

export const useSearchStore = create<SearchStore>(() => ({
  query: '',
  filters: NO_FILTERS,
  found: null,
}));
