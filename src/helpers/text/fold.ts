// Only marks that writers leave out: accents, Hebrew and Arabic points, and the
// hamza. In Hindi, Thai or Japanese a mark makes another word.
const OPTIONAL_MARKS =
  '\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u064b-\u065f\u0670';
// The soft hyphen, the tatweel, joiners, direction marks and variation selectors.
const UNSEEN =
  '\u00ad\u061c\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff';

/** Under each plain form, the characters for it that Unicode does not take apart. */
const VARIANTS = {
  "'": '‘’‚‛‹›ʼʻ′׳',
  '"': '“”„‟«»「」『』〝〞〟״',
  '-': '‐‒–—―−־',
  '/': '⁄∕',
  x: '×',
  ss: 'ß',
  ae: 'æ',
  oe: 'œ',
  o: 'ø',
  l: 'ł',
  d: 'đ',
  h: 'ħ',
  i: 'ı',
  σ: 'ς',
  // Alef, kaf, heh and yeh, as Arabic, Persian and Urdu keyboards type them.
  '\u0627': '\u0671',
  '\u0643': '\u06a9',
  '\u0647': '\u0629\u06c1\u06d5',
  '\u064a': '\u0649\u06cc',
};

const ARABIC_AND_PERSIAN_DIGITS = Array.from({ length: 10 }, (_, digit) => [
  String(digit),
  String.fromCharCode(0x660 + digit, 0x6f0 + digit),
]);

const PLAIN_FORMS: Partial<Record<string, string>> = Object.fromEntries(
  [...Object.entries(VARIANTS), ...ARABIC_AND_PERSIAN_DIGITS].flatMap(
    ([plain, variants]) => [...variants].map((variant) => [variant, plain]),
  ),
);

// One pattern for all three, since without a JIT each pass costs more than both normalizations.
const REPLACED = new RegExp(
  `[${OPTIONAL_MARKS}${UNSEEN}${Object.keys(PLAIN_FORMS).join('')}]`,
  'g',
);

const foldUnicode = (text: string): string =>
  text
    // Typed for an apostrophe, and NFKD would make a space of it.
    .replaceAll('´', "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(REPLACED, (character) => PLAIN_FORMS[character] ?? '')
    .normalize('NFC');

/** Text as a search compares it, without the differences that keyboards and autocorrect make. */
export const fold = (text: string): string => {
  const lowered = /[\u0080-\uffff]/.test(text)
    ? foldUnicode(text)
    : text.toLowerCase();
  // Also typed for an apostrophe.
  const folded = lowered.replaceAll('`', "'");
  // Autocorrect makes one dash of two hyphens.
  return folded.includes('--') ? folded.replace(/--+/g, '-') : folded;
};

/** Characters that fold together: dashes in a row, or a letter with its marks or Hangul jamo. */
const FOLDING_UNIT = new RegExp(
  `[-‑－${VARIANTS['-']}]+|[^][\\p{M}\u1160-\u11ff\u314f-\u3163\uff9e\uff9f${UNSEEN}]*`,
  'gu',
);

export const foldingUnits = (text: string): string[] =>
  text.match(FOLDING_UNIT) ?? [];
