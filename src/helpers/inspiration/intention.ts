import { INTENTION_QUESTIONS, REVIEW_QUESTION } from '@/content/intentions';
import type { Cycle } from '@/helpers/journal/cycles';
import { cycleOn, isWithin } from '@/helpers/journal/cycles';
import { entriesDated } from '@/helpers/journal/order';
import { centreAngleOf } from '@/helpers/sky/moon';
import type { Question } from '@/helpers/text/quotes';
import { linesOf, onOneLine, questionsIn } from '@/helpers/text/quotes';
import { formatDay } from '@/helpers/time/format';
import { addDays, dayOf } from '@/helpers/time/wallTime';
import type { Entry, Moment } from '@/types/entry';
import type { Intention } from '@/types/inspiration';

import { promptQuoted, promptsIn } from './quoted';

type Night = Pick<Moment, 'entryAt' | 'phaseName'>;

/** No phase is named New for this many days before its New Moon's date. */
const NEW_PHASE_DAYS = 4;

/** A day of the cycle that is in mind: while the phase is New, the one that is opening. */
const dayInMind = ({ entryAt, phaseName }: Night): string =>
  phaseName === 'New'
    ? addDays(dayOf(entryAt), NEW_PHASE_DAYS)
    : dayOf(entryAt);

const writtenFor = (entries: readonly Entry[], cycle: Cycle): Entry[] =>
  entriesDated(entries, addDays(cycle.from, -NEW_PHASE_DAYS), cycle.to).filter(
    (entry) => isWithin(cycle, dayInMind(entry)),
  );

/** One line, unless it opens a list. */
const firstParagraph = (answer: string): string => {
  const [line] = linesOf(answer);
  return onOneLine(/[:：]\s*$/.test(line) ? answer.split(/\n\s*\n/)[0] : line);
};

/** The latest answer to the best intention question that these entries answer. */
export const intentionIn = (entries: readonly Entry[]): Intention | null => {
  for (const steps of INTENTION_QUESTIONS) {
    for (const entry of entries) {
      if (!promptsIn(entry).answered.some((id) => steps[id])) continue;
      const found = questionsIn(entry.body).findLast(({ text, answer }) => {
        const quoted = promptQuoted(text);
        return (
          answer && quoted && steps[quoted.prompt.id]?.includes(quoted.step)
        );
      });
      if (found) return { entry, text: firstParagraph(found.answer) };
    }
  }
  return null;
};

export const intentionOf = (
  entries: readonly Entry[],
  cycle: Cycle,
): Intention | null => intentionIn(writtenFor(entries, cycle));

/** How a quote of the intention begins. */
export const intentionLeadIn = ({ entry }: Intention): string =>
  `My intention on ${formatDay(entry.entryAt, 'D MMMM YYYY')}:`;

/** Whether the first of these has an answer, perhaps after quotes from Past. */
const isWrittenUnder = (questions: readonly Question[]): boolean => {
  const next = questions.find(
    ({ text, answer }) => answer || promptQuoted(text),
  );
  return next !== undefined && !promptQuoted(next.text);
};

const isReviewed = (
  entries: readonly Entry[],
  intention: Intention,
  { to }: Cycle,
): boolean =>
  entriesDated(entries, dayOf(intention.entry.entryAt), to).some(
    ({ body }) =>
      body.includes(REVIEW_QUESTION) &&
      questionsIn(body).some(
        ({ text }, at, all) =>
          text.endsWith(REVIEW_QUESTION) &&
          text.startsWith(intentionLeadIn(intention)) &&
          isWrittenUnder(all.slice(at)),
      ),
  );

export interface IntentionStatus {
  intention: Intention | null;
  /** True from the New Moon's date until the phase is Full. */
  isWaxing: boolean;
  isReviewDue: boolean;
}

/** Where the cycle's intention stands on one night. */
export const intentionStatus = (
  entries: readonly Entry[],
  night: Night,
): IntentionStatus => {
  const cycle = cycleOn(night.entryAt);
  const isEve = !isWithin(cycle, dayInMind(night));
  const early = isEve && intentionOf(entries, cycleOn(dayInMind(night)));
  if (early) return { intention: early, isWaxing: false, isReviewDue: false };

  const intention = intentionOf(entries, cycle);
  const isWaxing =
    !isEve && centreAngleOf(night.phaseName) < centreAngleOf('Full');
  const isReviewDue =
    !isWaxing &&
    intention !== null &&
    dayOf(intention.entry.entryAt) < dayOf(night.entryAt) &&
    !isReviewed(entries, intention, cycle);
  return { intention, isWaxing, isReviewDue };
};

/** What was written at a cycle's New Moon, in the order written. */
export const newMoonEntries = (
  entries: readonly Entry[],
  cycle: Cycle,
): Entry[] =>
  writtenFor(entries, cycle)
    .filter(({ phaseName }) => phaseName === 'New')
    .reverse();
