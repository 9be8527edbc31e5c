import { PHASE_PROMPTS } from '@/content/prompts';
import { REFLECTIONS } from '@/content/reflections';
import { SIGN_PROMPTS } from '@/content/signPrompts';
import type { Prompt } from '@/types/inspiration';

export interface QuotedPrompt {
  prompt: Prompt;
  /** Which of a reflection's steps it is, from 0. */
  step: number;
}

const BY_TEXT = new Map(
  [...PHASE_PROMPTS, ...REFLECTIONS, ...SIGN_PROMPTS].flatMap((prompt) =>
    (prompt.steps ?? [prompt.text]).map((text, step) => [
      text,
      { prompt, step },
    ]),
  ),
);

/** The prompt or reflection step that a quoted line came from. */
export const promptQuoted = (text: string): QuotedPrompt | undefined =>
  BY_TEXT.get(text);
