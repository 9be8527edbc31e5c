import type { Emotion } from './entry';
import type { PhaseName, ZodiacSign } from './sky';

/** Includes both of its days. */
export interface DateRange {
  label: string;
  from: string;
  to: string;
  /** Counted from today, so its days move on at midnight. */
  isPreset?: boolean;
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

export interface Term {
  /** Folded. A phrase's first word. */
  word: string;
  /** Matches a whole phrase, from where its first word starts. */
  phrase?: RegExp;
}

export interface Search {
  /** All of them must occur. The most telling comes first. */
  terms: Term[];
  filters: Filters;
}
