import type { QuotedPrompt } from '@/helpers/inspiration/quoted';
import { promptQuoted } from '@/helpers/inspiration/quoted';
import type { Passage } from '@/helpers/text/quotes';
import { linesOf, passagesOf } from '@/helpers/text/quotes';

export interface SectionPassage extends Passage {
  /** A reflection's step with nothing under it. */
  isUnanswered: boolean;
}

/** A stretch of a body: one reflection, or what lies between them. */
export interface EntrySection {
  reflection: string | null;
  passages: SectionPassage[];
}

const sourceOf = ({ isQuote, text }: Passage): QuotedPrompt | undefined =>
  isQuote ? promptQuoted(text.trim()) : undefined;

/** Steps run together into one quote when the empty lines between them are deleted. */
const withStepsApart = (passage: Passage): Passage[] => {
  if (!passage.isQuote) return [passage];
  const lines = linesOf(passage.text).map((text) => ({ isQuote: true, text }));
  return lines.some(sourceOf) ? lines : [passage];
};

export const sectionsOf = (body: string): EntrySection[] => {
  const passages = passagesOf(body).flatMap(withStepsApart);
  const sections: EntrySection[] = [];
  let previous: QuotedPrompt | undefined;
  passages.forEach((passage, index) => {
    const source = sourceOf(passage);
    const reflection = source?.prompt.steps ? source.prompt.text : null;
    const goesOn = source
      ? source.prompt === previous?.prompt && source.step > previous.step
      : index > 0;
    if (!goesOn) sections.push({ reflection, passages: [] });
    previous = source ?? previous;
    // Earlier words quoted under a step keep it in view, as they make no sense without it.
    const next = passages.at(index + 1);
    const isUnanswered =
      reflection !== null && (!next || sourceOf(next) !== undefined);
    sections[sections.length - 1].passages.push({ ...passage, isUnanswered });
  });
  return sections;
};
