import * as fc from 'fast-check';

import { anyText, SEEDED } from '../../../test/support/arbitraries';
import { changeBetween } from './change';

test('the change gives the other text, and is no larger than the edit that made it', () => {
  fc.assert(
    fc.property(anyText, anyText, anyText, anyText, (head, cut, put, tail) => {
      const before = head + cut + tail;
      const after = head + put + tail;
      const { start, end, inserted } = changeBetween(before, after);
      expect(before.slice(0, start) + inserted + before.slice(end)).toBe(after);
      expect(end - start).toBeLessThanOrEqual(cut.length);
    }),
    SEEDED,
  );
});

test.each([
  ['a\n', 'a\n\n\n', { start: 2, end: 2, inserted: '\n\n' }],
  ['a\n\n\n', 'a\n', { start: 2, end: 4, inserted: '' }],
])(
  'from %j to %j, a repeated character counts once',
  (before, after, change) => {
    expect(changeBetween(before, after)).toEqual(change);
  },
);
