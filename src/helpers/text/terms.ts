import type { Term } from '@/types/search';

import { fold } from './fold';

export interface Span {
  start: number;
  end: number;
}

// Thai, Lao, Tibetan, Burmese, Khmer, kana and Han, which put no spaces between words.
const UNSPACED =
  '[\\u0e00-\\u109f\\u1780-\\u17ff\\u3000-\\u30ff\\u3400-\\u9fff\\u{20000}-\\u{3ffff}]';
const WORD_CHARACTER = `(?!${UNSPACED})[\\p{L}\\p{N}\\p{M}]`;
// Kept out of each phrase's pattern, since its classes take milliseconds to compile.
const INSIDE_WORD = new RegExp(`(?<=${WORD_CHARACTER})${WORD_CHARACTER}`, 'uy');
/** Rules out most near misses before that slower test. */
const LATIN_EDGE = '(?!(?<=[a-z])[a-z])';
/** White space short of an empty line. */
const GAP = '(?![^\\S\\n]*\\n\\s*\\n)\\s+';

const escapeRegExp = (text: string): string =>
  text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

const phraseOf = (words: string[]): Term => {
  const [first, ...others] = words.map(escapeRegExp);
  // A pattern that starts with plain text can skip ahead to it.
  const opening = `${first}(?<=${LATIN_EDGE}${first})`;
  return {
    word: words[0],
    phrase: new RegExp([opening, ...others].join(GAP) + LATIN_EDGE, 'g'),
  };
};

export const termKey = ({ word, phrase }: Term): string =>
  phrase?.source ?? word;

/**
 * Each run in double quotation marks is a term, and then each other word, the
 * longest first. An unclosed mark runs to the end.
 */
export const parseQuery = (query: string): Term[] =>
  fold(query)
    .split('"')
    .flatMap((part, index) => {
      const words = part.match(/\S+/g);
      if (!words) return [];
      return index % 2 ? phraseOf(words) : words.map((word) => ({ word }));
    })
    .sort((a, b) => termKey(b).length - termKey(a).length);

const isInsideWord = (text: string, offset: number): boolean => {
  INSIDE_WORD.lastIndex = offset;
  return INSIDE_WORD.test(text);
};

const findPhrase = (
  folded: string,
  phrase: RegExp,
  from: number,
): Span | null => {
  phrase.lastIndex = from;
  for (let match = phrase.exec(folded); match; match = phrase.exec(folded)) {
    const start = match.index;
    const end = phrase.lastIndex;
    if (!isInsideWord(folded, end) && !isInsideWord(folded, start))
      return { start, end };
    phrase.lastIndex = start + 1;
  }
  return null;
};

/** A term's first match in folded text, from an offset on. */
export const findTerm = (
  folded: string,
  { word, phrase }: Term,
  from = 0,
): Span | null => {
  const start = folded.indexOf(word, from);
  if (start < 0) return null;
  return phrase
    ? findPhrase(folded, phrase, start)
    : { start, end: start + word.length };
};

export const hasTerm = (folded: string, term: Term): boolean =>
  term.phrase ? findTerm(folded, term) !== null : folded.includes(term.word);

/** Whether any text that has all these terms is sure to have the other. */
export const implies = (terms: readonly Term[], other: Term): boolean =>
  terms.some(({ word, phrase }) =>
    other.phrase
      ? phrase?.source === other.phrase.source
      : word.includes(other.word),
  );
