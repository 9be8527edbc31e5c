import { fromIntention, fromPrompt } from '@/helpers/inspiration/carriables';
import { promptById } from '@/helpers/inspiration/quoted';
import type { Cycle } from '@/helpers/journal/cycles';
import { cycleOn } from '@/helpers/journal/cycles';
import { blankDraft } from '@/helpers/journal/drafts';
import { stampWithMoon } from '@/helpers/journal/entries';
import { lunarDetailsAt } from '@/helpers/sky/moon';
import { asQuote } from '@/helpers/text/quotes';
import {
  addDays,
  dayOf,
  phoneDay,
  phoneInstant,
} from '@/helpers/time/wallTime';
import type { Emotion, Entry, Writing } from '@/types/entry';
import type { Carriable } from '@/types/inspiration';
import { PHASE_NAMES } from '@/types/sky';

import type { SampleCycle } from './cycles';
import { SAMPLE_CYCLES } from './cycles';
import { SAMPLE_TEXTS } from './texts';

/** Three evenings a week for four months, and those of a year ago. */
const DAYS_AGO = Array.from({ length: 120 }, (_, index) => index + 1)
  .filter((daysAgo) => [1, 3, 6].includes(daysAgo % 7))
  .concat(365, 366);

/** Entries that answer a prompt, by title. */
const ANSWERS: Partial<Record<string, [promptId: string, answer: string]>> = {
  'The long way home': [
    'prompt-cannot-be-hurried',
    'The table. One more coat of oil, and the patience to leave it alone.',
  ],
  'Clearing out': [
    'prompt-do-not-miss',
    'The car. I know the names of the streets now.',
  ],
};

type Words = Pick<Writing, 'body' | 'promptId'>;

const answering = ({ id, quotes }: Carriable, answers: string[]): Words => ({
  promptId: id,
  body: quotes
    .flatMap((quote, step) => [asQuote(quote), answers[step] ?? ''])
    .join('\n\n'),
});

const answeringPrompt = (id: string, ...answers: string[]): Words => {
  const prompt = promptById(id);
  if (!prompt) throw new Error(`No prompt has the id ${id}.`);
  return answering(fromPrompt(prompt), answers);
};

const dateOf = (day: string): number => Number(day.slice(8));

const eveningOf = (day: string): number =>
  phoneInstant(
    day,
    `${20 + (dateOf(day) % 3)}:${10 + ((dateOf(day) * 7) % 50)}`,
  );

/** Ids go by the date, so loading the sample twice adds nothing. */
const entryOn = (
  day: string,
  words: Partial<Writing>,
  emotions: Emotion[],
): Entry =>
  stampWithMoon({
    ...blankDraft(
      `${day.replace(/-/g, '')}-0000-4000-8000-000000000000`,
      eveningOf(day),
    ),
    ...words,
    emotions: emotions.map((emotion, index) => ({
      emotion,
      intensity: index ? 2 : 3 + (dateOf(day) % 3),
      primary: index === 0,
    })),
  });

const ordinaryEntries = (today: string): Entry[] => {
  const used = PHASE_NAMES.map(() => 0);
  return DAYS_AGO.map((daysAgo) => {
    const day = addDays(today, -daysAgo);
    const phase = PHASE_NAMES.indexOf(lunarDetailsAt(eveningOf(day)).phaseName);
    const texts = SAMPLE_TEXTS[phase];
    const [title, text, ...emotions] = texts[used[phase]++ % texts.length];
    const answer = ANSWERS[title] && answeringPrompt(...ANSWERS[title]);
    const body = answer ? `${text}\n\n${answer.body}` : text;
    return entryOn(day, { ...answer, title, body }, emotions);
  });
};

/** The intention, its review and the closing, in that order. */
const cycleEntries = ({ from, to }: Cycle, words: SampleCycle): Entry[] => {
  const entry = entryOn(
    from,
    answeringPrompt('reflection-one-intention', ...words.intention),
    ['hope'],
  );
  const review = fromIntention({ entry, text: words.intention[3] }, true);
  return [
    entry,
    entryOn(addDays(from, 15), answering(review, [words.review]), [
      'gratitude',
      'calm',
    ]),
    entryOn(
      addDays(to, -2),
      answeringPrompt('reflection-closing-the-month', ...words.closing),
      ['calm'],
    ),
  ];
};

/** Evenings up to yesterday, with days missed. This cycle's intention is left to be reviewed. */
export const sampleJournal = (now: number): Entry[] => {
  const today = phoneDay(now);
  const ofCycles = SAMPLE_CYCLES.flatMap((words, cyclesAgo) => {
    const cycle = cycleOn(addDays(cycleOn(today).from, 15 - 30 * cyclesAgo));
    return cycleEntries(cycle, words).slice(0, cyclesAgo ? undefined : 1);
  });
  const byDay = new Map(
    [...ordinaryEntries(today), ...ofCycles].map((entry) => [
      dayOf(entry.entryAt),
      entry,
    ]),
  );
  byDay.delete(today);
  return [...byDay.values()];
};
