import * as fc from 'fast-check';

import { addDays, FIRST_DAY } from '@/helpers/time/wallTime';

import { SEEDED } from '../../../test/support/arbitraries';
import { feeling } from '../../../test/support/fixtures';
import { cycleOn, cycleSummary, dayOfCycle, isWithin } from './cycles';

test('cycles of 29 or 30 days cover every date, with no gap', () => {
  fc.assert(
    fc.property(fc.nat(73_413), (days) => {
      const day = addDays(FIRST_DAY, days);
      const cycle = cycleOn(day);
      expect(isWithin(cycle, day)).toBe(true);
      expect([29, 30]).toContain(dayOfCycle(cycle.to));
      expect(dayOfCycle(addDays(cycle.to, 1))).toBe(1);
    }),
    SEEDED,
  );
});

test('an entry belongs by its own date, whatever its instant', () => {
  expect(cycleOn('2027-01-07T00:30:00+13:00').from).toBe('2027-01-07');
  expect(cycleOn('2027-01-06T23:30:00-08:00').to).toBe('2027-01-06');
});

test.each([
  [
    [
      ['joy', 'calm'],
      ['hope', 'calm'],
    ],
    '2 entries · most often calm',
  ],
  [
    [
      ['joy', 'calm'],
      ['joy', 'calm'],
    ],
    '2 entries · most often joy',
  ],
  [[['joy'], ['calm']], '2 entries'],
  [[[], []], '2 entries'],
])('%j is summed up as %j', (felt, expected) => {
  expect(
    cycleSummary(felt.map((names) => ({ emotions: feeling(...names) }))),
  ).toBe(expected);
});
