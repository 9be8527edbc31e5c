import { screen } from '@testing-library/react-native';

import { openApp, press } from './support/app';
import { disk } from './support/disk';
import { anEntry } from './support/fixtures';

test('Home shows tonight’s Moon without waiting for the journal', async () => {
  disk.before = (_call, key) =>
    key?.startsWith('earthshine:page:') &&
    new Promise((resolve) => setTimeout(resolve, 5000));
  await openApp({ entries: [anEntry()] });

  expect(screen.getByText('Waxing Gibbous')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Write' })).toBeOnTheScreen();
});

test('settings that cannot be read are reported, left alone and tried again', async () => {
  disk.before = (_call, key) =>
    key === 'earthshine:preferences' && Promise.reject(new Error('I/O'));
  await openApp();
  expect(screen.getByText('Your settings could not be read')).toBeOnTheScreen();

  disk.before = null;
  await press('Try again');
  expect(screen.getByText('Waxing Gibbous')).toBeOnTheScreen();
});
