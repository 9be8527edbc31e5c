import { firstIndex } from '@/helpers/firstIndex';
import { promptsIn } from '@/helpers/inspiration/quoted';
import { cleanCut, shorten } from '@/helpers/text/cut';
import { fold } from '@/helpers/text/fold';
import { onOneLine, ownWords, questionsIn } from '@/helpers/text/quotes';
import { findTerm } from '@/helpers/text/terms';
import type { Entry } from '@/types/entry';
import type { Term } from '@/types/search';

import { emotionsText } from './entries';

const LENGTH = 180;
const NAME_LENGTH = 60;
const LEAD_IN = 22;
/** For scripts written without spaces, whose characters are wider too. */
const UNSPACED_LEAD_IN = 8;

/** The text from just before its most telling match, or null when it has none. */
const fromFirstMatch = (
  text: string,
  terms: readonly Term[],
): string | null => {
  const folded = terms.length ? fold(text) : '';
  const first = terms
    .map((term) => findTerm(folded, term))
    .find(Boolean)?.start;
  if (first === undefined) return null;
  // Folding changes lengths, so the match is traced back to the text as written.
  const at = firstIndex(
    text.length,
    (index) => fold(text.slice(0, index + 1)).length > first,
  );
  const space = text.slice(0, at).indexOf(' ', Math.max(0, at - LEAD_IN));
  if (at <= (space < 0 ? UNSPACED_LEAD_IN : LEAD_IN)) return text;
  return `…${text.slice(space < 0 ? cleanCut(text, at - UNSPACED_LEAD_IN) : space + 1)}`;
};

/** The title, or else the name of a reflection in the entry. Empty when it has neither. */
export const headlineOf = (entry: Entry): string =>
  entry.title.trim() || (promptsIn(entry).reflections.at(0) ?? '');

/** The writer's own words, from the first match on. Anything else shows only if it alone matches, or is all there is. */
export const excerptOf = (
  body: string,
  terms: readonly Term[],
  reflections: readonly string[] = [],
): string => {
  const own = ownWords(body);
  const quoted = onOneLine(
    questionsIn(body)
      .map(({ text }) => text)
      .join(' '),
  );
  return shorten(
    fromFirstMatch(own, terms) ??
      fromFirstMatch(reflections.join(', '), terms) ??
      fromFirstMatch(quoted, terms) ??
      (own || quoted),
    LENGTH,
  );
};

/** What a row shows under its headline. */
export const previewOf = (entry: Entry, terms: readonly Term[]): string =>
  excerptOf(
    entry.body,
    terms,
    promptsIn(entry).reflections.filter((name) => name !== headlineOf(entry)),
  ) || emotionsText(entry);

/** A few words to know an entry by. */
export const shortNameOf = (entry: Entry): string =>
  headlineOf(entry) || shorten(previewOf(entry, []), NAME_LENGTH);
