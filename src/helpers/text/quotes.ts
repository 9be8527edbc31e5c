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
