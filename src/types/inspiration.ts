import type { PhaseName, ZodiacSign } from './sky';

export interface Prompt {
  /** Stable for good, since entries store it. */
  id: string;
  kind: 'reflection' | 'phase_prompt' | 'sign_prompt';
  phaseName: PhaseName | null;
  sign: ZodiacSign | null;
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

/** For each line quoted in a saved entry, the `entryAt` of the latest that quotes it. */
export type Answers = ReadonlyMap<string, string>;
