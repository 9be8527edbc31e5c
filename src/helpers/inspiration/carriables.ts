import { REVIEW_QUESTION } from '@/content/intentions';
import { eventById } from '@/helpers/sky/events';
import { eventTime } from '@/helpers/sky/eventText';
import { onOneLine } from '@/helpers/text/quotes';
import { formatDay } from '@/helpers/time/format';
import type { Entry } from '@/types/entry';
import type { Carriable, Intention, Prompt } from '@/types/inspiration';
import type { SkyEvent } from '@/types/sky';

import { eventQuestion } from './eventQuestion';
import { intentionIn, intentionLeadIn } from './intention';
import { promptById } from './quoted';

export const fromPrompt = ({ id, text, steps }: Prompt): Carriable => ({
  id,
  kind: steps ? 'reflection' : 'prompt',
  quotes: steps ?? [text],
});

export const fromEvent = (event: SkyEvent, hour12: boolean): Carriable => ({
  id: event.id,
  kind: 'event',
  quotes: [
    `${event.name}, ${eventTime(event, hour12)}. ${eventQuestion(event)}`,
  ],
});

const fromOwnWords = (quote: string): Carriable => ({
  id: null,
  kind: 'quote',
  quotes: [onOneLine(quote)],
});

/** A title or a paragraph of an earlier entry, whole and dated. */
export const fromEntry = ({ entryAt }: Entry, text: string): Carriable =>
  fromOwnWords(
    `On ${formatDay(entryAt, 'D MMMM YYYY')} I wrote: “${text.trim()}”`,
  );

export const fromIntention = (
  intention: Intention,
  isReview: boolean,
): Carriable =>
  fromOwnWords(
    `${intentionLeadIn(intention)} “${intention.text}” ${isReview ? REVIEW_QUESTION : ''}`,
  );

/** The id by which a route asks to review an intention. */
export const reviewId = ({ entry }: Intention): string => `review-${entry.id}`;

/** Null for any text that is not the id of a prompt, reflection, event or review. */
export const carriableById = (
  id: string,
  hour12: boolean,
  entries: readonly Entry[] = [],
): Carriable | null => {
  const entryId = /^review-(.+)/.exec(id)?.[1];
  if (entryId) {
    const intention = intentionIn(
      entries.filter((entry) => entry.id === entryId),
    );
    return intention && fromIntention(intention, true);
  }
  const prompt = promptById(id);
  if (prompt) return fromPrompt(prompt);
  const event = eventById(id);
  return event && fromEvent(event, hour12);
};
