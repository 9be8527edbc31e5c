/** A run of quoted lines, or of the writer's own. */
export interface Passage {
  isQuote: boolean;
  text: string;
}

const MARK = '> ';

export const asQuote = (text: string): string => MARK + text;

const isQuoteLine = (line: string): boolean => line.startsWith(MARK);

const unquote = (line: string): string => line.slice(MARK.length);

export const linesOf = (text: string): string[] => text.split(/\r\n?|\n/);

export const passagesOf = (body: string): Passage[] => {
  const passages: Passage[] = [];
  for (const line of linesOf(body)) {
    const isQuote = isQuoteLine(line);
    const text = isQuote ? unquote(line) : line;
    const last = passages.at(-1);
    if (last?.isQuote === isQuote) last.text += `\n${text}`;
    else passages.push({ isQuote, text });
  }
  return passages
    .map(({ isQuote, text }) => ({
      isQuote,
      text: text.replace(/^\s*\n/, '').trimEnd(),
    }))
    .filter(({ text }) => text);
};

/** Each line that has text in it, which on screen is a paragraph. */
export const paragraphsOf = (body: string): Passage[] =>
  linesOf(body).flatMap(passagesOf);

export const onOneLine = (text: string): string =>
  text.replace(/\s+/g, ' ').trim();

/** What the writer wrote, without carried quotes, on one line. */
export const ownWords = (body: string): string =>
  onOneLine(
    linesOf(body)
      .filter((line) => !isQuoteLine(line))
      .join(' '),
  );

/** What a carry leaves under a quote: a blank line, the line to answer on, and another blank line. */
export const ANSWER_ROOM = '\n\n\n\n';

/** A quoted line, and what the writer put under it. */
export interface Question {
  text: string;
  /** The writer's own text up to the next quote. Empty while it is unanswered. */
  answer: string;
  /** Offsets in the body: the line's two ends, and where the next quote or the body's end is. */
  start: number;
  end: number;
  next: number;
}

const quoteStarts = (body: string): number[] => {
  const starts: number[] = [];
  for (let at = body.indexOf(MARK); at >= 0; at = body.indexOf(MARK, at + 1))
    if (at === 0 || '\r\n'.includes(body[at - 1])) starts.push(at);
  return starts;
};

export const questionsIn = (body: string): Question[] =>
  quoteStarts(body).map((start, index, starts) => {
    const next = starts[index + 1] ?? body.length;
    const length = body.slice(start, next).search(/[\r\n]/);
    const end = length < 0 ? next : start + length;
    const text = unquote(body.slice(start, end)).trim();
    // What follows an untouched answer line was there before the quote.
    const answer = body.startsWith(ANSWER_ROOM, end)
      ? ''
      : body.slice(end, next).trim();
    return { text, answer, start, end, next };
  });
