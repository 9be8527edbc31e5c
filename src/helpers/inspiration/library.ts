import { cycleOf, instantOf } from '@/helpers/journal/entries';
import { entriesBetween } from '@/helpers/journal/order';
import { centreAngleOf } from '@/helpers/sky/moon';
import { ownWords } from '@/helpers/text/quotes';
import { DAY } from '@/helpers/time/wallTime';
import type { Entry, Moment } from '@/types/entry';
import type { Answers, Prompt } from '@/types/inspiration';
import type { PhaseName } from '@/types/sky';
import { PHASE_NAMES } from '@/types/sky';

import { fromPrompt } from './carriables';

/** The whole cycle, starting at this phase. */
export const phasesFrom = (first: PhaseName): PhaseName[] => {
  const at = PHASE_NAMES.indexOf(first);
  return [...PHASE_NAMES.slice(at), ...PHASE_NAMES.slice(0, at)];
};

/** The date of the latest saved entry that quotes the prompt, or any step of it. */
export const answeredAt = (
  prompt: Prompt,
  answers: Answers,
): string | undefined =>
  fromPrompt(prompt)
    .quotes.flatMap((quote) => answers.get(quote) ?? [])
    .sort()
    .at(-1);

/** Unanswered prompts in their own order, then the longest since answered. */
export const unansweredFirst = (
  prompts: readonly Prompt[],
  answers: Answers,
): Prompt[] =>
  prompts
    .map((prompt) => ({ prompt, at: answeredAt(prompt, answers) ?? '' }))
    .sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at))
    .map(({ prompt }) => prompt);

/** From the Full Moon on, what was written at this cycle's New Moon, in the order written. */
export const newMoonEntries = (
  entries: readonly Entry[],
  moment: Moment,
): Entry[] => {
  if (centreAngleOf(moment.phaseName) < centreAngleOf('Full')) return [];
  const instant = instantOf(moment);
  return entriesBetween(entries, instant - 32 * DAY, instant)
    .filter(
      (entry) =>
        entry.phaseName === 'New' &&
        cycleOf(entry) === cycleOf(moment) &&
        ownWords(entry.body),
    )
    .reverse();
};
