import { promptQuoted } from '@/helpers/inspiration/quoted';
import { caretAt } from '@/helpers/journal/drafts';
import { applyChange } from '@/helpers/text/change';
import type { Question } from '@/helpers/text/quotes';
import { ANSWER_ROOM, asQuote, questionsIn } from '@/helpers/text/quotes';
import type { Draft } from '@/types/entry';

/** Where the quote starts that this offset is in or under. Cheap enough for every keystroke. */
export const quoteStartAt = (body: string, offset: number): number | null => {
  const start = body.lastIndexOf(`\n${asQuote('')}`, offset - 1) + 1;
  return start <= offset && body.startsWith(asQuote(''), start) ? start : null;
};

export interface ReflectionPlace {
  name: string;
  /** From 1. */
  step: number;
  steps: number;
  /** The following step that is in the text. */
  next?: Question;
}

/** The guided reflection that the caret is in. */
export const reflectionAt = ({
  body,
  place,
}: Draft): ReflectionPlace | null => {
  const start =
    place.focus === 'body' ? quoteStartAt(body, place.body.end) : null;
  if (start === null) return null;
  const [current, ...later] = questionsIn(body).filter(
    (each) => each.start >= start,
  );
  const quoted = promptQuoted(current.text);
  if (!quoted?.prompt.steps) return null;
  return {
    name: quoted.prompt.text,
    step: quoted.step + 1,
    steps: quoted.prompt.steps.length,
    next: later.find(({ text }) => {
      const other = promptQuoted(text);
      return other?.prompt === quoted.prompt && other.step > quoted.step;
    }),
  };
};

export const lineEndAt = (body: string, offset: number): number =>
  `${body}\n`.indexOf('\n', offset);

/** Where an answer's first paragraph ends. Null while there is none. */
export const answerEnd = (
  body: string,
  { answer, end }: Question,
): number | null =>
  answer ? lineEndAt(body, body.indexOf(answer, end)) : null;

/** The caret in a question's answer, or on an empty line under it, made anew if it has gone. */
export const withCaretUnder = (draft: Draft, question: Question): Draft => {
  const { body, place } = draft;
  const { end, next } = question;
  const answered = answerEnd(body, question);
  const room = next < body.length ? ANSWER_ROOM : ANSWER_ROOM.slice(2);
  const missing = answered ? '' : room.slice(body.slice(end).search(/[^\n]|$/));
  return {
    ...draft,
    body: applyChange(body, { start: end, end, inserted: missing }),
    place: { ...place, focus: 'body', body: caretAt(answered ?? end + 2) },
  };
};

/** The first of these quotes, if they all stand in the body with no answer. */
export const waitingQuestion = (
  body: string,
  quotes: readonly string[],
): Question | undefined =>
  questionsIn(body).find((_, at, all) =>
    quotes.every(
      (quote, step) => all[at + step]?.text === quote && !all[at + step].answer,
    ),
  );
