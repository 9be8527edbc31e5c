import type { Entry } from './entry';
import type { PhaseName, ZodiacSign } from './sky';

export const THEMES = ['Any night', 'Hard days'] as const;
export type Theme = (typeof THEMES)[number];

export interface Prompt {
  /** Stable for good, since entries store it. */
  id: string;
  kind: 'reflection' | 'phase_prompt' | 'sign_prompt' | 'theme_prompt';
  phaseName: PhaseName | null;
  sign: ZodiacSign | null;
  /** The group of a prompt that suits any Moon. */
  theme?: Theme;
  /** The question, or a reflection's title. */
  text: string;
  /** A reflection's three to five questions. */
  steps?: readonly string[];
}

/** Anything that can be carried into an entry. */
export interface Carriable {
  /** Becomes the entry's `promptId`. Null for the writer's own earlier words. */
  id: string | null;
  kind: 'prompt' | 'reflection' | 'event' | 'quote';
  /** One line each. */
  quotes: readonly string[];
}

/** For each prompt's id, the latest saved entry that answers it. */
export type Answers = ReadonlyMap<string, Entry>;

/** What the writer means to do in a cycle, and the entry that says so. */
export interface Intention {
  text: string;
  entry: Entry;
}
