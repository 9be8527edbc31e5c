import * as fc from 'fast-check';

import { markMatches } from '@/helpers/text/marks';
import { parseQuery } from '@/helpers/text/terms';

import { anyText, SEEDED } from '../../../test/support/arbitraries';
import { excerptOf } from './excerpt';

const shown = (body, query) => {
  const terms = parseQuery(query);
  return markMatches(excerptOf(body, terms), terms)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
};

test.each([
  ['> Asked?\n\nAnswered.\r\nTwice.', '', 'Answered. Twice.'],
  ['> Only a quote', '', 'Only a quote'],
  ['> Asked?\n\nAnswered.', 'asked', '[Asked]?'],
  ['Cafe\u0301 and CAFÉ', 'cafe', '[Cafe\u0301] and [CAFÉ]'],
  [`${'Straße '.repeat(30)}Ende`, 'ende', '…Straße Straße Straße [Ende]'],
  [`${'月'.repeat(50)}雨`, '雨', `…${'月'.repeat(8)}[雨]`],
  ['It’s rainy', "rain it's ainy", '[It’s] [rainy]'],
])('%j searched for %j reads %j', (body, query, expected) => {
  expect(shown(body, query)).toBe(expected);
});

test('highlighting changes no text, and an excerpt breaks no character', () => {
  fc.assert(
    fc.property(anyText, anyText, (text, query) => {
      const terms = parseQuery(query);
      expect(
        markMatches(text, terms)
          .map((run) => run.text)
          .join(''),
      ).toBe(text);
      expect(excerptOf(text.repeat(20) + query, terms).isWellFormed()).toBe(
        true,
      );
    }),
    SEEDED,
  );
});
