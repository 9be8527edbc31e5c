import { EVENT_QUESTIONS } from '@/content/eventQuestions';
import { PHASE_PROMPTS } from '@/content/prompts';
import { REFLECTIONS } from '@/content/reflections';
import { SIGN_PROMPTS } from '@/content/signPrompts';
import { eventById } from '@/helpers/sky/events';
import { eventTime } from '@/helpers/sky/eventText';
import { shorten } from '@/helpers/text/cut';
import { ownWords } from '@/helpers/text/quotes';
import { formatDay } from '@/helpers/time/format';
import type { Entry } from '@/types/entry';
import type { Carriable, Prompt } from '@/types/inspiration';
import type { SkyEvent } from '@/types/sky';

const RECALLED_LENGTH = 200;

export const fromPrompt = ({ id, text, steps }: Prompt): Carriable => ({
  id,
  kind: steps ? 'reflection' : 'prompt',
  quotes: steps ?? [text],
});

export const fromEvent = (event: SkyEvent, hour12: boolean): Carriable => ({
  id: event.id,
  kind: 'event',
  quotes: [
    `${event.name}, ${eventTime(event, hour12)}. ${EVENT_QUESTIONS[event.type]}`,
  ],
});

export const fromNewMoonEntry = ({ entryAt, body }: Entry): Carriable => ({
  id: null,
  kind: 'quote',
  quotes: [
    `At the New Moon, ${formatDay(entryAt, 'D MMMM YYYY')}, I wrote: “${shorten(ownWords(body), RECALLED_LENGTH)}”`,
  ],
});

/** Null for any text that is not the id of a prompt, reflection or event. */
export const carriableById = (
  id: string,
  hour12: boolean,
  _entries: readonly Entry[] = [],
): Carriable | null => {
  const prompt = [...PHASE_PROMPTS, ...REFLECTIONS, ...SIGN_PROMPTS].find(
    (each) => each.id === id,
  );
  if (prompt) return fromPrompt(prompt);
  const event = eventById(id);
  return event && fromEvent(event, hour12);
};
