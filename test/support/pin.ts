import { moveAppTo, press, wait } from './app';

export const PIN = '482913';

export const enterPin = async (pin) => {
  for (const key of [...pin, 'Enter']) await press(key);
};

/** From Home, and back to it. */
export const setPin = async (pin = PIN) => {
  await press('Settings');
  await press('Set PIN');
  await enterPin(pin);
  await enterPin(pin);
  await press('Back');
};

export const goAwayFor = async (milliseconds) => {
  await moveAppTo('background');
  await wait(milliseconds);
  await moveAppTo('active');
  await wait();
};
