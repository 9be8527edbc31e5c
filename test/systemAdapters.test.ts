import { Platform } from 'react-native';

import { MINUTE } from '@/helpers/time/wallTime';
import { pause } from '@/services/scheduler.service';

import { button, openApp, press, sees, wait } from './support/app';
import { failWith, noAnswer, on } from './support/faults';
import { files } from './support/files';
import { anEntry } from './support/fixtures';
import { log } from './support/log';
import { notifications } from './support/notifications';

beforeEach(() => openApp({ url: '/settings', entries: [anEntry()] }));

describe('notifications', () => {
  const turnOn = () => press(/^Daily reminder/, 'switch');

  test('a refusal schedules nothing, and points to the system’s settings', async () => {
    notifications.willAllow = false;
    await turnOn();
    expect(button('Enable in system settings')).toBeOnTheScreen();
    expect(notifications.pending.size).toBe(0);
  });

  test.each([
    [
      'schedule',
      'fails',
      failWith(
        'ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE',
        'Failed to schedule the notification.',
      ),
    ],
    [
      'cancelAll',
      'fails',
      failWith(
        'ERR_NOTIFICATIONS_FAILED_TO_CANCEL',
        'Failed to cancel all notifications.',
      ),
    ],
    ['schedule', 'never answers', noAnswer],
    ['cancelAll', 'never answers', noAnswer],
    ['permission', 'never answers', noAnswer],
  ])(
    'when %s %s, that is said and another try works',
    async (call, _, fault) => {
      await wait(5000);
      notifications.before = on(call, fault);
      await turnOn();
      await wait(10_000);
      expect(sees('Your reminders could not be scheduled.')).toBe(true);

      notifications.before = null;
      await press('Try again');
      expect(notifications.pending.size).toBeGreaterThan(50);
    },
  );

  test('the system’s question may wait for as long as the person likes', async () => {
    notifications.before = on('request', () => pause(5 * MINUTE));
    await turnOn();
    await wait(5 * MINUTE + 1000);
    expect(sees(/could not be scheduled|turned off/)).toBe(false);
    expect(notifications.pending.size).toBeGreaterThan(50);
  });
});

describe('the document picker', () => {
  const chooseOwnExport = async () => {
    await press('Export as JSON');
    files.chosen = { content: files.shared[0].text };
  };

  test('once cancelled, it opens again', async () => {
    await press('Restore from backup');
    await chooseOwnExport();
    await press('Restore from backup');
    expect(button('Merge')).toBeOnTheScreen();
  });

  test('a file that it cannot copy is reported, with the cause kept', async () => {
    files.before = on(
      'pick',
      failWith(
        'ERR_FAILED_TO_READ_DOCUMENT',
        'Failed to read the selected document.',
      ),
    );
    await press('Restore from backup');
    expect(sees(/could not be read. Your journal is unchanged/)).toBe(true);
    expect(log.join()).toContain('Failed to read the selected document');
  });

  test('while it gives no answer Settings works, and a late choice counts', async () => {
    files.before = on('pick', () => pause(5 * MINUTE));
    await press('Restore from backup');
    await press('Restore from backup');
    await chooseOwnExport();
    await wait(5 * MINUTE);
    expect(button('Merge')).toBeOnTheScreen();
  });
});

describe('the share sheet', () => {
  test('one that cannot open is reported, and leaves no file behind', async () => {
    files.before = on(
      'share',
      Platform.select({
        ios: failWith(
          'ERR_FILE_PERMISSION',
          'You don’t have access to the provided file',
        ),
        android: failWith(
          'ERR_SHARING_IN_PROGRESS',
          'Another share request is being processed now.',
        ),
      }),
    );
    await press(/^Back up journal/);
    expect(sees('No file was made')).toBe(true);
    expect(files.cache.size).toBe(0);
  });

  test('one that never answers gives Settings back', async () => {
    files.before = on('share', noAnswer);
    await press('Export as Markdown');
    await wait(10_000);

    files.before = null;
    await press('Export as JSON');
    expect(files.shared).toHaveLength(1);
  });

  test('its file stays for as long as it is open, and ten minutes more', async () => {
    files.before = on('share', () => pause(15 * MINUTE));
    await press('Export as Markdown');
    await wait(24 * MINUTE);
    expect([files.shared.length, files.cache.size]).toEqual([1, 1]);

    await wait(2 * MINUTE);
    expect(files.cache.size).toBe(0);
  });
});
