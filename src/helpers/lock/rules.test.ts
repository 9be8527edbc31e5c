import { afterWrongPin, waitLeft } from './rules';

test('the wait starts at the fifth wrong PIN and doubles up to 15 minutes', () => {
  const seconds = [3, 4, 5, 6, 8, 9, 2000].map(
    (failedAttempts) =>
      waitLeft(afterWrongPin({ failedAttempts }, 0), 0) / 1000,
  );
  expect(seconds).toEqual([0, 30, 60, 120, 480, 900, 900]);
});
