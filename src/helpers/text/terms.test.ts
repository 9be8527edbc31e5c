import * as fc from 'fast-check';

import { anyText, SEEDED } from '../../../test/support/arbitraries';
import { fold } from './fold';
import { markMatches } from './marks';
import { hasTerm, implies, parseQuery } from './terms';

const finds = (query, text) =>
  parseQuery(query).every((term) => hasTerm(fold(text), term));

const marked = (query, text) =>
  markMatches(text, parseQuery(query))
    .map((run) => (run.isMatch ? `[${run.text}]` : run.text))
    .join('');

test.each([
  ['"let it go"', 'We [let it go] at last.'],
  ['“let it go”', 'We [Let\u00a0it\ngo].'],
  ['«let it go» last', 'We [let it go] at [last]. Let it be.'],
  ['"let it', 'An outlet it is, so [let it].'],
  ['"(so) what?"', 'And [(so) what?]'],
  ['"満月"', '今夜は[満月]がきれい'],
  ['"zoom"', '今日[Zoom]で'],
  ['zoom', 'On [Ｚｏｏｍ] and [zoom]ing'],
  ['1/2', 'Add [½] a cup'],
  ['3x4', 'A [3×4] bed'],
  ['wait...', 'But [wait…]'],
  ['wait…', 'But [wait...]'],
  ["won't", '[won`t], [won｀t]'],
  ['won`t', "[won't], [won’t]"],
  ['self-care', '[self–care], [self‑care], [self—care]'],
  ['so—then', '[so--then]'],
  ["it's", '[it´s] and [it’s]'],
  ['office', 'The [oﬃce]'],
  ['moonlight', '[moon\u00adlight] and [moon\u200blight]'],
  ['احمد', 'مع [أَحْمَد] اليوم'],
  ['كتاب', '[کتـــاب]'],
  ['میروم', '[مي\u200cروم]'],
  ['12', '[۱۲] [١٢]'],
  ['שלום', '[שָׁלוֹם]'],
  ['달빛', '오늘 [달빛]이'.normalize('NFD')],
  ['ガス', '[ｶﾞｽ]代'],
  ['οδος', '[ΟΔΌΣ]'],
])('%j finds and marks %j', (query, expected) => {
  const text = expected.replace(/[[\]]/g, '');
  expect(finds(query, text)).toBe(true);
  expect(marked(query, text)).toBe(expected);
});

test.each([
  ['"let it go"', 'Go on, let the dog have it.'],
  ['"let it go"', 'The outlet it goes to.'],
  ['"let it go"', 'So let it\n\nGo home.'],
  ['"дом"', 'домой'],
  ['다', '달'.normalize('NFD')],
  ['かき', 'かぎ'],
])('%j does not find %j', (query, text) => {
  expect(finds(query, text)).toBe(false);
  expect(marked(query, text)).toBe(text);
});

test('text is found and marked in any normal form', () => {
  const anyForm = fc.constantFrom('NFC', 'NFD', 'NFKC', 'NFKD');
  fc.assert(
    fc.property(anyText, anyForm, (query, form) => {
      fc.pre(parseQuery(query).length > 0);
      const text = `Before ${query.normalize(form)} after`;
      const words = fold(query).replaceAll('"', ' ');
      expect(finds(words, text)).toBe(true);
      expect(marked(words, text)).not.toBe(text);
    }),
    SEEDED,
  );
});

test.each([
  ['rain', 'rai', true],
  ['"rain fell"', 'rai', true],
  ['"rain"', '"rai"', false],
  ['rain fell', '"rain fell"', false],
])('whether %j narrows %j is %j', (next, last, expected) => {
  expect(implies(parseQuery(next), parseQuery(last)[0])).toBe(expected);
});
