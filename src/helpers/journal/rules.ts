import { characterCount, countOf, formatNumber } from '@/helpers/text/words';
import {
  dayOf,
  FIRST_YEAR,
  isSupportedDay,
  LAST_YEAR,
} from '@/helpers/time/wallTime';
import type { Writing } from '@/types/entry';

export const TEXT_LIMITS = { title: 120, body: 20_000 } as const;
export type TextField = keyof typeof TEXT_LIMITS;

export const MAX_EMOTIONS = 3;

export const DAYS_KEPT_DELETED = 30;
export const IN_RECENTLY_DELETED = `in Recently deleted for ${DAYS_KEPT_DELETED} days`;

export const DATE_RULE = `Choose a date from ${FIRST_YEAR} to ${LAST_YEAR}.`;

export interface EntryProblem {
  field: TextField | 'entryAt' | 'storage';
  message: string;
}

/** How many characters a text is over its limit; zero or less when it fits. */
export const excessOf = (field: TextField, text: string): number =>
  characterCount(text) - TEXT_LIMITS[field];

const lengthProblem = (field: TextField, text: string): EntryProblem | null => {
  const excess = excessOf(field, text);
  if (excess <= 0) return null;
  const subject = field === 'title' ? 'A title' : 'An entry';
  return {
    field,
    message: `${subject} holds up to ${formatNumber(TEXT_LIMITS[field])} characters. Remove ${countOf(excess, 'character')}.`,
  };
};

/** Why a body has no room for the prompt, reflection or event just put in it. */
export const carryProblem = (
  body: string,
  kind: string,
): EntryProblem | null => {
  const problem = lengthProblem('body', body);
  return (
    problem && {
      ...problem,
      message: `There is no room for this ${kind}. ${problem.message}`,
    }
  );
};

/** Why this cannot be a saved entry, in words that say what to do. */
export const entryProblem = ({
  title,
  body,
  emotions,
  entryAt,
}: Writing): EntryProblem | null => {
  if (!isSupportedDay(dayOf(entryAt)))
    return { field: 'entryAt', message: DATE_RULE };
  if (!body.trim() && !emotions.length) {
    return {
      field: 'body',
      message: `An entry ${title.trim() ? 'needs more than a title' : 'cannot be empty'}. Write a few words or choose an emotion.`,
    };
  }
  return lengthProblem('title', title) ?? lengthProblem('body', body);
};
