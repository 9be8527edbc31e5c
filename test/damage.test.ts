import { readBackup } from '@/services/backup.service';

import {
  button,
  buttons,
  launchApp,
  openApp,
  press,
  restartApp,
  sees,
  type,
} from './support/app';
import { backupText } from './support/backups';
import { disk } from './support/disk';
import { writeEntry } from './support/editor';
import { files } from './support/files';
import { anEntry, LISBON } from './support/fixtures';

const PAGE = 'earthshine:page:0:0';
const NOTICE = /Part of your journal could not be read/;

const many = (count, body = 'Kept') =>
  Array.from({ length: count }, () => anEntry({ body }));
const stored = (value, version = 1) => JSON.stringify({ version, value });
const preferences = () => disk.read('earthshine:preferences')[0];

const expectCount = async (count) => {
  await type('Search', 'kept');
  expect(sees(`${count} entries`)).toBe(true);
};

describe('the pointer', () => {
  test.each([
    ['names a set with no pages', stored({ set: 3 })],
    [
      'names a set that lacks a page',
      stored({ set: 1, pages: 2, unfinished: null }, 2),
    ],
  ])(
    '%s: nothing is removed, also once more is written, and the journal opens',
    async (_case, pointer) => {
      disk.fill({
        'earthshine:journal': pointer,
        'earthshine:page:1:0': stored(many(25)),
      });
      await openApp({ entries: many(3) });
      await writeEntry('Kept too');
      await restartApp({ url: '/journal' });

      await expectCount(29);
    },
  );

  test('is torn, a leftover set exists and a Replace fails: nothing is removed', async () => {
    disk.fill({
      'earthshine:journal': '{"ver',
      'earthshine:page:1:0': stored(many(2)),
    });
    await openApp({ url: '/settings', entries: many(3) });
    disk.fail('setItem', 'earthshine:page:2:1');
    files.chosen = {
      content: backupText({ entries: many(30, 'Kept in the file') }),
    };
    for (const name of ['Restore from backup', 'Replace', 'Replace'])
      await press(name);
    expect(sees(/Your journal is as it was/)).toBe(true);
    await restartApp({ url: '/journal' });

    await expectCount(5);
  });
});

describe('on a phone', () => {
  const dropKeyOnNextRead = () => {
    disk.before = (call, key) => {
      if (call !== 'getItem' || key !== PAGE) return;
      disk.before = null;
      disk.unlisted.add(key);
      throw new Error('Failed to read storage file.');
    };
  };

  test('a page that fails once at launch, and then reads as missing, is never written over', async () => {
    dropKeyOnNextRead();
    await openApp({ url: '/journal', entries: many(3) });
    await press('Try again');
    expect(sees(NOTICE)).toBe(true);
    await writeEntry('Kept too');

    expect(disk.entries()).toHaveLength(4);
  });

  test('nor is one that fails during a save', async () => {
    await openApp({ entries: many(3) });
    dropKeyOnNextRead();
    await writeEntry('Kept too');
    await press('Save');

    expect(disk.entries()).toHaveLength(4);
  });

  test('a database that fails to open once is not taken for an empty one', async () => {
    disk.before = () => Promise.reject(new Error('Database Error'));
    await openApp({ url: '/journal', entries: many(3) });
    expect(sees(/restart this device/)).toBe(true);
    disk.before = null;
    await press('Try again');

    await expectCount(3);
  });
});

test('bad lunar details are computed again, and a bad entry costs only itself', async () => {
  const entries = many(24);
  entries[3] = { ...entries[3], moonSign: 'Ophiuchus' };
  entries[4] = { body: 'Kept, with no date' };
  await openApp({ url: '/journal', entries });
  await writeEntry('Kept too');
  await expectCount(24);
  await restartApp({ url: `/editor?id=${entries[3].id}` });
  await press('Save');

  expect(disk.entries()[3].moonSign).toBe('Gemini');
  expect(disk.entries()).toContainEqual(entries[4]);
});

test('damaged text can be let go once it is exported, and backups are complete again', async () => {
  disk.fill({
    'earthshine:page:0:1': '{"torn page',
    'earthshine:draft:x': '{"torn draft',
  });
  await openApp({
    url: '/settings',
    entries: [...many(2), { body: 'torn entry' }],
  });
  expect(buttons('Let it go')).toEqual([]);
  await press('Export damaged text');
  expect(files.shared[0].text.match(/torn \w+/g).sort()).toEqual([
    'torn draft',
    'torn entry',
    'torn page',
  ]);
  await press('Let it go');
  await press('Remove');
  await press(/^Back up journal/);

  expect(files.shared[1].name).toBe('earthshine-backup-2027-01-18.json');
  expect(JSON.parse(files.shared[1].text).entries).toHaveLength(2);
});

describe('preferences', () => {
  test('with unknown values lose only those', async () => {
    await openApp({
      url: '/settings',
      profile: { birthday: '1990-09-04', westernSign: 'Ophiuchus' },
      settings: {
        location: LISBON,
        reminderTime: '20:00',
        notifyTypes: ['comet', 'full_moon'],
      },
    });
    await press(/^Back up journal/);
    await press('I saved it');

    expect(preferences()).toMatchObject({
      profile: { birthday: '1990-09-04', westernSign: null, onboarded: true },
      settings: {
        location: LISBON,
        reminderTime: '20:00',
        notifyTypes: ['full_moon'],
      },
    });
  });

  test('with an unknown time zone still open Home', async () => {
    await openApp({
      settings: { location: { ...LISBON, tz: 'Mars/Olympus' } },
    });

    expect(button('Settings')).toBeOnTheScreen();
    expect(button(/^Set location/)).toBeOnTheScreen();
  });
});

describe('data from a newer version is left alone, and asks for an update', () => {
  test('in the preferences', async () => {
    disk.fill({ 'earthshine:preferences': stored({}, 2) });
    await launchApp();

    expect(sees('Update Earthshine')).toBe(true);
    expect(disk.values.get('earthshine:preferences')).toBe(stored({}, 2));
  });

  test('in a page', async () => {
    disk.fill({ [PAGE]: stored([], 2) });
    await openApp({ url: '/settings' });
    expect(sees(/update Earthshine/)).toBe(true);
    expect(buttons('Export damaged text')).toEqual([]);
    files.chosen = { content: backupText({ entries: many(1) }) };
    for (const name of ['Restore from backup', 'Replace', 'Replace'])
      await press(name);

    expect(disk.values.get(PAGE)).toBe(stored([], 2));
  });
});

test('a large file that is not JSON is refused from its first chunk', async () => {
  const read = jest.fn(
    async (_at, length) => new Uint8Array(Buffer.alloc(length, 'date,mood\n')),
  );

  await expect(readBackup({ size: 199 * 2 ** 20, read })).rejects.toThrow(
    /not an Earthshine backup/,
  );
  expect(read).toHaveBeenCalledTimes(1);
});

test('a page or draft that stays listed with no value can be let go', async () => {
  const keys = ['earthshine:page:0:1', 'earthshine:draft:x'];
  disk.fill(Object.fromEntries(keys.map((key) => [key, null])));
  await openApp({ url: '/settings', entries: many(2) });
  for (const name of ['Export damaged text', 'Let it go', 'Remove'])
    await press(name);

  expect(sees(NOTICE)).toBe(false);
  expect(disk.entries()).toHaveLength(2);
});
