import { screen } from '@testing-library/react-native';

import { buttons, openApp, press, sees, wait } from './support/app';
import { backupText } from './support/backups';
import { disk } from './support/disk';
import { files } from './support/files';
import { aDraft, anEntry, feeling, LISBON } from './support/fixtures';

const mine = anEntry({ title: 'Mine', emotions: feeling('calm') });
const theirs = anEntry({ title: 'From the file' });
const preferences = () => disk.read('earthshine:preferences')[0];

const openSettings = (stored) =>
  openApp({ url: '/settings', entries: [mine], ...stored });
const choose = (content, rest) => {
  files.chosen = { content, ...rest };
  return press('Restore from backup');
};

test('a backup has the published format, and Settings shows its date', async () => {
  await openSettings({ settings: { location: LISBON } });
  await press(/^Back up journal/);

  const { emotions, ...fields } = mine;
  expect(files.shared[0]).toMatchObject({
    name: 'earthshine-backup-2027-01-18.json',
    mimeType: 'application/json',
  });
  expect(JSON.parse(files.shared[0].text)).toEqual({
    version: 1,
    appVersion: '1.1.0',
    exportedAt: expect.stringMatching(/^2027-01-18T21:10:.*Z$/),
    entries: [{ ...fields, draft: false }],
    emotions: [{ entryId: mine.id, ...emotions[0] }],
    profile: {
      westernSign: null,
      chineseSign: null,
      birthday: null,
      onboarded: true,
    },
    settings: { reminderTime: null, notifyTypes: [], location: LISBON },
  });
  await press('I saved it');
  expect(sees('Last backup made on 18 January 2027')).toBe(true);
});

test('a share sheet that was cancelled records no backup', async () => {
  await openSettings();
  await press(/^Back up journal/);
  await press('Not yet');
  await press('Export as JSON');
  expect(sees('No backup yet')).toBe(true);
});

test('Merge leaves settings alone and keeps drafts, even from a file that is called binary', async () => {
  const beside = aDraft({ ...theirs, body: 'Still writing this.' });
  const unfinished = aDraft({ title: 'Only a title', body: '' });
  await openSettings({ drafts: [beside] });
  await choose(
    backupText({
      entries: [{ ...mine, title: 'Older' }, theirs],
      drafts: [unfinished],
      settings: { location: LISBON },
    }),
    {
      mimeType: 'application/octet-stream',
    },
  );
  expect(sees(/It holds 2 entries and 1 draft/)).toBe(true);
  await press('Merge');

  expect(sees('1 entry added, 1 skipped. 1 draft came back too.')).toBe(true);
  expect(disk.entries()).toEqual([mine, theirs]);
  expect(disk.drafts()).toEqual([
    { ...beside, id: expect.not.stringContaining(theirs.id) },
    unfinished,
  ]);
  expect(preferences().settings.location).toBeNull();
  expect(files.cache.size).toBe(0);
});

test('Replace asks again with the count, takes the file’s settings, and keeps drafts', async () => {
  const draft = aDraft({ ...mine, isEdit: true, body: 'Changes' });
  await openSettings({ drafts: [draft] });
  await choose(
    backupText({ entries: [theirs], settings: { location: LISBON } }),
  );
  await press('Replace');
  expect(sees(/The 1 entry on this device will go/)).toBe(true);
  await press('Cancel');
  expect(disk.entries()).toEqual([mine]);

  await press('Replace');
  await press('Replace');
  await press('OK');
  expect(disk.entries()).toEqual([theirs]);
  expect(buttons(/^Lisbon/)).toHaveLength(1);
  await press('Export as JSON');
  expect(JSON.parse(files.shared[0].text).entries.at(-1)).toMatchObject({
    body: 'Changes',
    draft: true,
  });
});

test.each([
  ['empty', ' \n', {}, /The file is empty/],
  ['cut-off', backupText({ entries: [theirs] }).slice(0, -40), {}, /cut off/],
  [
    'foreign JSON',
    '{"metadata":{"version":"1.0"},"entries":[]}',
    {},
    /not an Earthshine backup/,
  ],
  ['Markdown', '# Earthshine journal', {}, /not an Earthshine backup/],
  ['picture', Buffer.from([0x89, 0x50, 0x4e, 0x47]), {}, /not UTF-8 text/],
  [
    'newer',
    '{"version":2,"exportedAt":"2030-01-01T00:00:00Z"}',
    {},
    /Update Earthshine/,
  ],
  ['oversized', '{}', { size: 201 * 2 ** 20 }, /up to 200 MB/],
])(
  'a file that is %s is refused with the cause',
  async (_kind, content, rest, message) => {
    await openSettings();
    const before = new Map(disk.values);
    await choose(content, rest);
    expect(sees(message)).toBe(true);
    expect(disk.values).toEqual(before);
  },
);

test('cancelling the picker is not an error', async () => {
  await openSettings();
  await press('Restore from backup');
  expect(buttons('Export as JSON')).toHaveLength(1);
});

test('with a page unreadable, a backup says so and passes as nothing but incomplete', async () => {
  disk.fill({ 'earthshine:page:0:1': '{"ver' });
  await openSettings();
  await press(/^Back up journal/);
  expect(files.shared).toEqual([]);
  await press('Export the rest');

  expect(files.shared[0].name).toContain('incomplete');
  expect(sees('No backup yet')).toBe(true);
  await choose(files.shared[0].text);
  expect(sees(/This backup is incomplete/)).toBe(true);
});

test('a file that cannot be written is reported, and nothing is left or shared', async () => {
  await openSettings();
  files.before = (call) => {
    if (call === 'write') throw new Error('ENOSPC');
  };
  await press(/^Back up journal/);

  expect(sees(/could not be written/)).toBe(true);
  expect([
    files.shared.length,
    files.cache.size,
    preferences().lastBackupAt,
  ]).toEqual([0, 0, null]);
});

test('a backup that restore would refuse is not made', async () => {
  await openSettings({ entries: [{ ...mine, body: 'x'.repeat(20_001) }] });
  await press(/^Back up journal/);
  expect(sees(/Entry 1 \(“Mine”\) has a problem with “body”/)).toBe(true);
  expect(files.shared).toEqual([]);
});

test('a backup asked for while the journal loads shows progress and waits for all of it', async () => {
  disk.slow('earthshine:page:', 3000);
  await openSettings();
  await press(/^Back up journal/);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  await wait(3000);
  expect(JSON.parse(files.shared[0].text).entries).toHaveLength(1);
});
