import type { Emotion } from './entry';
import type { PhaseName, ZodiacSign } from './sky';

/** Includes both of its days. */
export interface DateRange {
  label: string;
  from: string;
  to: string;
}

/** An empty list lets everything through. */
export interface Filters {
  dates: DateRange | null;
  emotions: Emotion[];
  phases: PhaseName[];
  signs: ZodiacSign[];
}

export const NO_FILTERS: Filters = {
  dates: null,
  emotions: [],
  phases: [],
  signs: [],
};

export interface Search {
  /** Folded words, all of which must occur. */
  terms: string[];
  filters: Filters;
}
