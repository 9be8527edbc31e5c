import { answerEnd, lineEndAt } from '@/helpers/editor/questions';
import { caretAt } from '@/helpers/journal/drafts';
import { cleanCut } from '@/helpers/text/cut';
import { asQuote, questionsIn } from '@/helpers/text/quotes';
import type { Draft } from '@/types/entry';
import type { Carriable } from '@/types/inspiration';

const BLANK_LINE = '\n\n';

/** The line breaks still needed for a blank line, given the neighbouring characters, nearest first. */
const gapBeside = (nearest?: string, next?: string): string => {
  if (nearest === undefined) return '';
  if (nearest !== '\n') return BLANK_LINE;
  return next === '\n' ? '' : '\n';
};

/** A quote is never split, nor parted from the start of its answer. */
const insertionPoint = (
  { body, place }: Draft,
  isCaretSeen: boolean,
): number => {
  const caret = cleanCut(body, Math.max(place.body.start, place.body.end));
  const at = isCaretSeen ? caret : lineEndAt(body, caret);
  const inside = questionsIn(body).find(
    ({ start, end }) => start < at && at <= end,
  );
  return inside ? (answerEnd(body, inside) ?? inside.end) : at;
};

/**
 * The one insertion rule. Each quote becomes a paragraph with an empty line to
 * answer on, at the end of the selection, or of its paragraph if the writer cannot
 * see it. Nothing is removed, and the caret lands under the first quote.
 */
export const carryInto = (
  draft: Draft,
  { id, quotes }: Carriable,
  isCaretSeen = true,
): Draft => {
  const { body, place } = draft;
  const at = insertionPoint(draft, isCaretSeen);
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
