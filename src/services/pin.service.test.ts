import { createPin, isRightPin } from './pin.service';

test('a PIN check waits for few timers, each of which is a frame on Android', async () => {
  const record = await createPin('2468', false);
  // A clock on which each round of the hash takes a tenth of a millisecond.
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 0.1));
  const timers = jest.spyOn(globalThis, 'setTimeout');

  expect(await isRightPin('2468', record)).toBe(true);
  expect(timers.mock.calls.length).toBeLessThan(10);
});
