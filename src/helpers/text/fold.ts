// Only marks that writers leave out: accents, Hebrew and Arabic vowel points and
// emoji selectors. In Hindi, Thai or Japanese a mark makes another word.
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u05b0-\u05bc\u05c1\u05c2\u064b-\u0652\ufe0e\ufe0f]/g;

/** Characters that Unicode does not take apart. */
const PLAIN_FORMS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '‚': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const HAS_PLAIN_FORM = new RegExp(
  `[${Object.keys(PLAIN_FORMS).join('')}]`,
  'g',
);

/** Text as a search compares it: no case, no accents, straight quotes. */
export const fold = (text: string): string =>
  /[\u0080-\uffff]/.test(text)
    ? text
        .normalize('NFD')
        .toLowerCase()
        .replace(OPTIONAL_MARKS, '')
        .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character])
        .normalize('NFC')
    : text.toLowerCase();

/** The folded words of a query. */
export const searchTerms = (query: string): string[] =>
  fold(query).match(/\S+/g) ?? [];
