import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { phoneDay } from '@/helpers/time/wallTime';

import { button, openApp, press, sees, wait } from './support/app';
import { disk } from './support/disk';
import { log } from './support/log';
import { pickerDialog } from './support/pickerDialog';
import { iosPicker, pick } from './support/pickers';

const isIos = Platform.OS === 'ios';
const storedBirthday = () =>
  disk.read('earthshine:preferences')[0].profile.birthday;

test('a picker that is left open, or closed with no choice, stores nothing', async () => {
  await openApp({ url: '/settings' });
  await press('Birthday');
  await wait(60_000);
  expect(storedBirthday()).toBeNull();

  if (isIos) await press('Close');
  else await act(pickerDialog.dismiss);
  await wait(1000);
  expect(storedBirthday()).toBeNull();
  expect(button('Birthday')).toHaveTextContent('Choose');
});

test('the picker offers no birthday after today', async () => {
  await openApp({ url: '/settings' });
  await press('Birthday');
  const { maximumDate } = isIos
    ? iosPicker('Birthday').props
    : pickerDialog.shown.options;
  expect(phoneDay(maximumDate)).toBe('2027-01-18');
});

test('a refused birthday leaves no earlier one in force behind it', async () => {
  await openApp({ url: '/settings', profile: { birthday: '1990-01-26' } });
  await pick('Birthday', '2027-01-19T12:00');

  expect(sees('A birthday cannot be in the future. None is saved.')).toBe(true);
  expect(sees(/from your birthday/)).toBe(false);
  expect(storedBirthday()).toBeNull();
});

if (!isIos) {
  test('a dialog that cannot open says so, and the next try works', async () => {
    await openApp({ url: '/settings' });
    pickerDialog.hasActivity = false;
    await press('Birthday');
    expect(sees('The picker could not be opened. Try again.')).toBe(true);
    expect(log.join()).toContain('not attached to an Activity');

    pickerDialog.hasActivity = true;
    await pick('Birthday', '1990-01-26T12:00');
    expect(sees(/could not be opened/)).toBe(false);
    expect(storedBirthday()).toBe('1990-01-26');
  });

  test('a dialog that cannot be closed under a sheet is only logged', async () => {
    await openApp({ url: '/settings' });
    pickerDialog.hasActivity = false;
    await press(/^Western sign/);
    expect(log.join()).toContain('Tried to close');
  });
}
