import { PHASE_NAMES } from '@/types/sky';

import { entriesAt } from '../../../test/support/fixtures';
import { insightsFrom } from './insights';
import { tallyBy } from './tally';

const cards = (...groups) => {
  const entries = groups.flatMap((group) => entriesAt(...group));
  return insightsFrom(entries, tallyBy(entries, 'phaseName', PHASE_NAMES)).map(
    ({ emotion, phaseName, support, outOf, strength }) =>
      `${emotion} ${phaseName} ${support.length}/${outOf} ${strength}`,
  );
};

test('a group of 4 gets no card', () => {
  expect(cards(['Full', 4, 'joy'], ['New', 20])).toEqual([]);
});

test.each([
  [5, 'early'],
  [14, 'early'],
  [15, 'growing'],
  [29, 'growing'],
  [30, 'stronger'],
])('a group of %d is %s', (size, strength) => {
  expect(cards(['Full', size, 'joy'], ['New', 20])).toEqual([
    `joy Full ${size}/${size} ${strength}`,
  ]);
});

test('a lead of exactly 15 points counts, and entries with no emotion count in both shares', () => {
  // 35% against 20%, whose difference is just under 0.15 in floating point.
  const full = [
    ['Full', 7, 'joy'],
    ['Full', 13],
  ];
  expect(cards(...full, ['New', 1, 'joy'], ['New', 19])).toEqual([
    'joy Full 7/20 growing',
  ]);
  expect(cards(...full, ['New', 1, 'joy'], ['New', 18])).toEqual([]);
});

test('every recorded emotion counts, and each gets one card, where most entries record it', () => {
  expect(
    cards(
      ['Full', 5, 'joy', 'love'],
      ['New', 8, 'joy'],
      ['New', 1],
      ['Last Quarter', 30],
    ),
  ).toEqual(['joy New 8/9 early', 'love Full 5/5 early']);
});

test('the card over a whole small journal needs 5 to 14 entries and more than half of them', () => {
  expect(cards(['Full', 4, 'joy'])).toEqual([]);
  expect(cards(['Full', 3, 'joy'], ['New', 2])).toEqual(['joy Full 3/5 early']);
  expect(cards(['Full', 3, 'joy'], ['New', 3])).toEqual([]);
  expect(cards(['Full', 14, 'joy'])).toEqual(['joy Full 14/14 early']);
  expect(cards(['Full', 15, 'joy'])).toEqual([]);
});
