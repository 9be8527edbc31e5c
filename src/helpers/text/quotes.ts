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

export const quotedLines = (body: string): string[] =>
  body.includes(MARK)
    ? linesOf(body)
        .filter(isQuoteLine)
        .map((line) => unquote(line).trim())
    : [];

export const onOneLine = (text: string): string =>
  text.replace(/\s+/g, ' ').trim();

/** What the writer wrote, without carried quotes, on one line. */
export const ownWords = (body: string): string =>
  onOneLine(
    linesOf(body)
      .filter((line) => !isQuoteLine(line))
      .join(' '),
  );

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

const QUOTE_LINE = new RegExp(`(^|[\\r\\n])(${MARK}[^\\r\\n]*)`, 'g');

export const questionsIn = (body: string): Question[] => {
  if (!body.includes(MARK)) return [];
  const lines = Array.from(body.matchAll(QUOTE_LINE), (match) => ({
    start: match.index + match[1].length,
    line: match[2],
  }));
  return lines.map(({ start, line }, index) => {
    const end = start + line.length;
    const next = lines[index + 1]?.start ?? body.length;
    const answer = body.slice(end, next).trim();
    return { text: unquote(line).trim(), answer, start, end, next };
  });
};
