import { PHASE_PROMPTS } from '@/content/prompts';
import { blankDraft } from '@/helpers/journal/drafts';
import { stampWithMoon } from '@/helpers/journal/entries';
import { lunarDetailsAt } from '@/helpers/sky/moon';
import { asQuote } from '@/helpers/text/quotes';
import { addDays, phoneDay, phoneInstant } from '@/helpers/time/wallTime';
import type { Entry } from '@/types/entry';
import { PHASE_NAMES } from '@/types/sky';

import { SAMPLE_TEXTS } from './texts';

const DAYS = 120;

/** Entries that answer a prompt, by title. */
const ANSWERS: Record<string, [promptId: string, answer: string]> = {
  'The long way home': [
    'prompt-cannot-be-hurried',
    'The table. One more coat of oil, and the patience to leave it alone.',
  ],
  'Clearing out': [
    'prompt-do-not-miss',
    'The car. I know the names of the streets now.',
  ],
};

/** Four months of evenings up to yesterday, with days missed. Ids go by the date, so loading it twice adds nothing. */
export const sampleJournal = (now: number): Entry[] => {
  const used = PHASE_NAMES.map(() => 0);
  return Array.from({ length: DAYS }, (_, index) => index + 1)
    .filter((daysAgo) => [1, 3, 6].includes(daysAgo % 7))
    .map((daysAgo) => {
      const day = addDays(phoneDay(now), -daysAgo);
      const instant = phoneInstant(
        day,
        `${20 + (daysAgo % 3)}:${10 + ((daysAgo * 7) % 50)}`,
      );
      const phase = PHASE_NAMES.indexOf(lunarDetailsAt(instant).phaseName);
      const texts = SAMPLE_TEXTS[phase];
      const [title, text, ...emotions] = texts[used[phase]++ % texts.length];
      const [promptId = null, answer] = ANSWERS[title] ?? [];
      const prompt = PHASE_PROMPTS.find(({ id }) => id === promptId);
      return stampWithMoon({
        ...blankDraft(
          `${day.replace(/-/g, '')}-0000-4000-8000-000000000000`,
          instant,
        ),
        title,
        body: prompt ? [text, asQuote(prompt.text), answer].join('\n\n') : text,
        promptId,
        emotions: emotions.map((emotion, index) => ({
          emotion,
          intensity: index ? 2 : 3 + (daysAgo % 3),
          primary: index === 0,
        })),
      });
    });
};
