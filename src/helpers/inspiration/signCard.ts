import { CHINESE_LINES, WESTERN_LINES } from '@/content/signLines';
import { SIGN_PROMPTS } from '@/content/signPrompts';
import type { Signs } from '@/helpers/sky/signs';
import { DAY } from '@/helpers/time/wallTime';
import type { Prompt } from '@/types/inspiration';
import type { ZodiacSign } from '@/types/sky';

export interface SignCardText {
  heading: string;
  /** A thought for each of the person's signs. Empty when none is set. */
  advice: string;
  prompt: Prompt;
}

/** Goes by the day and the Moon's sign alone, so it holds still until one of them changes. */
export const signCardFor = (
  { western, chinese }: Signs,
  moonSign: ZodiacSign,
  day: string,
): SignCardText => {
  const prompts = SIGN_PROMPTS.filter(({ sign }) => sign === moonSign);
  const names = [western, chinese].filter(Boolean).join(' and ');
  return {
    heading: `${names ? `${names}, with the` : 'The'} Moon in ${moonSign}`,
    advice: [
      western && WESTERN_LINES[western],
      chinese && CHINESE_LINES[chinese],
    ]
      .filter(Boolean)
      .join(' '),
    prompt: prompts[Math.abs(Date.parse(day) / DAY) % prompts.length],
  };
};
