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
