import { CHINESE_LINES, WESTERN_LINES } from '@/content/signLines';
import { SIGN_PROMPTS } from '@/content/signPrompts';
import type { Signs } from '@/helpers/sky/signs';
import { DAY } from '@/helpers/time/wallTime';
import type { Answers, Prompt } from '@/types/inspiration';
import type { ChineseSign, ZodiacSign } from '@/types/sky';
import { CHINESE_SIGNS, ZODIAC_SIGNS } from '@/types/sky';

import { startingAt, unansweredFirst } from './library';

export interface SignCardText {
  heading: string;
  /** How the Moon's sign stands to the person's. Null when none is set. */
  line: string | null;
  prompt: Prompt;
}

/** The animal of each Western sign's month, from Aries on. */
const HOSTS = startingAt(CHINESE_SIGNS, 'Dragon');

const westernLine = (own: ZodiacSign, moonSign: ZodiacSign): string =>
  WESTERN_LINES[startingAt(ZODIAC_SIGNS, own).indexOf(moonSign)];

const chineseLine = (own: ChineseSign, moonSign: ZodiacSign): string => {
  const host = HOSTS[ZODIAC_SIGNS.indexOf(moonSign)];
  const steps = startingAt(HOSTS, own).indexOf(host);
  return CHINESE_LINES[Math.min(steps, HOSTS.length - steps)]
    .replace('{own}', own)
    .replace('{host}', host);
};

/** The prompts of the Moon's sign take a day each, passing over those answered. So do the person's two signs. */
export const signCardFor = (
  { western, chinese }: Signs,
  moonSign: ZodiacSign,
  day: string,
  answers: Answers,
): SignCardText => {
  const turn = Math.abs(Date.parse(day) / DAY);
  const prompts = SIGN_PROMPTS.filter(({ sign }) => sign === moonSign);
  const inTurn = startingAt(prompts, prompts[turn % prompts.length]);
  const names = [western, chinese].filter(Boolean).join(' and ');
  const lines = [
    western && westernLine(western, moonSign),
    chinese && chineseLine(chinese, moonSign),
  ].filter(Boolean);
  return {
    heading: `${names ? `${names}, with the` : 'The'} Moon in ${moonSign}`,
    line: lines[turn % lines.length] ?? null,
    prompt: unansweredFirst(inTurn, answers)[0],
  };
};
