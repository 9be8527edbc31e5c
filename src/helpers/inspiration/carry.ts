import { caretAt } from '@/helpers/journal/drafts';
import { cleanCut } from '@/helpers/text/cut';
import { asQuote } from '@/helpers/text/quotes';
import type { Draft } from '@/types/entry';
import type { Carriable } from '@/types/inspiration';

const BLANK_LINE = '\n\n';

/** The line breaks still needed for a blank line, given the neighbouring characters, nearest first. */
const gapBeside = (nearest?: string, next?: string): string => {
  if (nearest === undefined) return '';
  if (nearest !== '\n') return BLANK_LINE;
  return next === '\n' ? '' : '\n';
};

/**
 * The one insertion rule. Each quote becomes a paragraph with an empty line to
 * answer on, at the end of the selection. Nothing is removed, and the caret
 * lands under the first quote.
 */
export const carryInto = (draft: Draft, { id, quotes }: Carriable): Draft => {
  const { body, place } = draft;
  const at = cleanCut(body, Math.max(place.body.start, place.body.end));
  const [first, ...rest] = quotes.map((quote) => asQuote(quote) + BLANK_LINE);
  const upToCaret =
    body.slice(0, at) + gapBeside(body[at - 1], body[at - 2]) + first;
  return {
    ...draft,
    body:
      [upToCaret, ...rest].join(BLANK_LINE) +
      gapBeside(body[at], body[at + 1]) +
      body.slice(at),
    promptId: id ?? draft.promptId,
    place: { ...place, focus: 'body', body: caretAt(upToCaret.length) },
  };
};

/** Takes a carry back. Emotions and the date are not part of one, and stay. */
export const withoutCarry = (
  draft: Draft,
  { body, promptId, place }: Draft,
): Draft => ({ ...draft, body, promptId, place });
