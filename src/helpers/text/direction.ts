/** Paragraphs in a row that run the same way. */
export interface TextBlock {
  text: string;
  isRtl: boolean;
}

// Hebrew, Arabic and the scripts between them, their presentation forms, and the right-to-left mark.
const RTL = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;
const FIRST_STRONG = /[\p{L}\u200e\u200f]/u;
const PARAGRAPH_WITH_GAP = /\s*[^\n]*/g;

/** A text view has one direction, so text is split where its paragraphs change theirs. Each goes by its first letter. */
export const blocksByDirection = (text: string): TextBlock[] => {
  if (!RTL.test(text)) return [{ text, isRtl: false }];
  const blocks: TextBlock[] = [];
  for (const paragraph of text.match(PARAGRAPH_WITH_GAP) ?? []) {
    const letter = FIRST_STRONG.exec(paragraph)?.[0];
    const isRtl = RTL.test(letter ?? '');
    const last = blocks.at(-1);
    if (last && (!letter || last.isRtl === isRtl)) last.text += paragraph;
    else blocks.push({ text: last ? paragraph.slice(1) : paragraph, isRtl });
  }
  return blocks;
};
