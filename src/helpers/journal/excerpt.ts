import { firstIndex } from '@/helpers/firstIndex';
import { cleanCut, shorten } from '@/helpers/text/cut';
import { fold } from '@/helpers/text/fold';
import { onOneLine, ownWords, quotedLines } from '@/helpers/text/quotes';

const LENGTH = 180;
const LEAD_IN = 22;
/** For scripts written without spaces, whose characters are wider too. */
const UNSPACED_LEAD_IN = 8;

export interface TextRun {
  text: string;
  isMatch: boolean;
}

/** The text from just before its first match, or null when it has none. */
const fromFirstMatch = (
  text: string,
  terms: readonly string[],
): string | null => {
  const folded = terms.length ? fold(text) : '';
  const first = Math.min(
    ...terms.map((term) => folded.indexOf(term)).filter((at) => at >= 0),
  );
  if (first === Infinity) return null;
  // Folding changes lengths, so the match is traced back to the text as written.
  const at = firstIndex(
    text.length,
    (index) => fold(text.slice(0, index + 1)).length > first,
  );
  const space = text.slice(0, at).indexOf(' ', Math.max(0, at - LEAD_IN));
  if (at <= (space < 0 ? UNSPACED_LEAD_IN : LEAD_IN)) return text;
  return `…${text.slice(space < 0 ? cleanCut(text, at - UNSPACED_LEAD_IN) : space + 1)}`;
};

/** The writer's own words, from the first match on. A quote shows only if it alone matches, or is all there is. */
export const excerptOf = (body: string, terms: readonly string[]): string => {
  const own = ownWords(body);
  const quoted = onOneLine(quotedLines(body).join(' '));
  return shorten(
    fromFirstMatch(own, terms) ??
      fromFirstMatch(quoted, terms) ??
      (own || quoted),
    LENGTH,
  );
};

/** Splits a short text into what matches a term and what does not. */
export const markMatches = (
  text: string,
  terms: readonly string[],
): TextRun[] => {
  if (!terms.length) return [{ text, isMatch: false }];
  const letters = text.match(/[^]\p{M}*/gu) ?? [];
  const forms = letters.map(fold);
  const folded = forms.join('');
  const runs: TextRun[] = [];
  let offset = 0;
  let matchEnd = 0;
  letters.forEach((letter, index) => {
    const start = offset;
    for (; offset < start + forms[index].length; offset += 1) {
      for (const term of terms) {
        if (folded.startsWith(term, offset))
          matchEnd = Math.max(matchEnd, offset + term.length);
      }
    }
    const isMatch = start < matchEnd;
    const last = runs.at(-1);
    if (last?.isMatch === isMatch) last.text += letter;
    else runs.push({ text: letter, isMatch });
  });
  return runs;
};
