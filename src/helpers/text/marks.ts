import { memoize } from '@/helpers/memoize';
import type { Term } from '@/types/search';

import { fold, foldingUnits } from './fold';
import { findTerm, hasTerm } from './terms';

export interface TextRun {
  text: string;
  isMatch: boolean;
}

const foldUnit = memoize(fold);

export const hasMatch = (text: string, terms: readonly Term[]): boolean => {
  const folded = terms.length ? fold(text) : '';
  return terms.some((term) => hasTerm(folded, term));
};

/** Splits text, as it was written, into what matches a term and what does not. */
export const markMatches = (
  text: string,
  terms: readonly Term[],
): TextRun[] => {
  if (!hasMatch(text, terms)) return [{ text, isMatch: false }];
  const units = foldingUnits(text);
  const forms = units.map(foldUnit);
  const folded = forms.join('');
  const marked = new Uint8Array(folded.length);
  for (const term of terms) {
    let span = findTerm(folded, term);
    for (; span; span = findTerm(folded, term, span.start + 1))
      marked.fill(1, span.start, span.end);
  }

  const runs: TextRun[] = [];
  let offset = 0;
  units.forEach((unit, index) => {
    let isMatch = false;
    for (const end = offset + forms[index].length; offset < end; offset += 1)
      isMatch ||= marked[offset] === 1;
    const last = runs.at(-1);
    if (last?.isMatch === isMatch) last.text += unit;
    else runs.push({ text: unit, isMatch });
  });
  return runs;
};
