import { Refusal } from '@/helpers/backup/refusal';

import { asFile, backupText } from '../../test/support/backups';
import { anEntry, feeling, LISBON } from '../../test/support/fixtures';
import { readBackup } from './backup.service';

const entries = [
  anEntry({ body: 'Café\r\n満月 🌕' }),
  anEntry({ title: 'Second', emotions: feeling('calm', 'hope') }),
];
const clean = backupText({
  entries,
  settings: { location: LISBON, notifyTypes: ['full_moon'] },
});

const read = (text) => readBackup(asFile(text));
const changed = (change) => {
  const backup = JSON.parse(clean);
  change(backup, backup.entries[1], backup.emotions[1]);
  return JSON.stringify(backup);
};
const mapObjects = (change) =>
  JSON.stringify(JSON.parse(clean), (_key, value) =>
    value?.constructor?.name === 'Object'
      ? Object.fromEntries(change(Object.entries(value)))
      : value,
  );

test.each([
  ['a byte-order mark', `\ufeff${clean}`],
  ['Windows line ends', clean.replace(/\n/g, '\r\n')],
  ['tabs', JSON.stringify(JSON.parse(clean), null, '\t')],
  ['keys reordered', mapObjects((pairs) => pairs.reverse())],
  ['unknown keys', mapObjects((pairs) => [...pairs, ['note', 1]])],
  [
    'names in another case',
    clean.replace(/Waxing Gibbous|Gemini|calm|full_moon|manual/g, (name) =>
      name.toUpperCase(),
    ),
  ],
  ['spaces around names', clean.replace(/"(calm|manual)"/g, '" $1 "')],
  ['a space between date and time', clean.replace(/(\d)T(\d)/g, '$1 $2')],
  ['offsets with no colon', clean.replace(/\+00:00/g, '+0000')],
])('a backup saved again with %s restores the same', async (_case, text) => {
  expect(text).not.toBe(clean);
  const backup = await read(text);
  expect(backup).toEqual(await read(clean));
  expect(backup.entries).toEqual(entries);
});

test('a character that straddles two reads comes through whole', async () => {
  const long = Array.from({ length: 20 }, () =>
    anEntry({ body: '月'.repeat(20_000) }),
  );
  expect((await read(backupText({ entries: long }))).entries).toEqual(long);
});

test('a time in UTC takes the phone’s offset then, and a changed date gets its own Moon', async () => {
  const backup = await read(
    changed((_, entry) => (entry.entryAt = '2023-08-31T01:35:00.000Z')),
  );
  expect(backup.entries[1]).toMatchObject({
    entryAt: '2023-08-31T02:35:00+01:00',
    phaseName: 'Full',
    moonSign: 'Pisces',
  });
});

test.each([
  ['entryAt', (_, entry) => (entry.entryAt = '2027-02-30T10:00:00+00:00')],
  ['entryAt', (_, entry) => (entry.entryAt = '2027-01-18T10:00:00')],
  ['entryAt', (_, entry) => (entry.entryAt = '2101-01-01T10:00:00+00:00')],
  ['title', (_, entry) => (entry.title += 'x'.repeat(120))],
  ['body', (_, entry) => delete entry.body],
  ['moonSign', (_, entry) => (entry.moonSign = 'Ophiuchus')],
  ['id', (backup, entry) => (entry.id = backup.entries[0].id)],
  ['intensity', (_, __, emotion) => (emotion.intensity = 6)],
  ['emotions', (_, __, emotion) => (emotion.primary = true)],
  ['emotions', (_, __, emotion) => (emotion.emotion = 'calm')],
])(
  'an entry with a bad %s is named, and rejects the file',
  async (field, change) => {
    await expect(read(changed(change))).rejects.toThrow(
      new RegExp(`^Entry 2 \\(“Second.*“${field}”`),
    );
  },
);

test.each([
  ['entryId', (_, __, emotion) => (emotion.entryId = 'nobody')],
  [
    'settings.location.tz',
    ({ settings }) => (settings.location.tz = 'Moon/Tycho'),
  ],
  ['version', (backup) => (backup.version = 0)],
])('a bad %s is named', async (field, change) => {
  await expect(read(changed(change))).rejects.toThrow(`“${field}”`);
});

test('text pasted around a backup is named as the cause', async () => {
  await expect(read(`My journal\n${clean}`)).rejects.toThrow(
    'other text around the backup',
  );
});

test('a file over 200 MB is refused before it is read', async () => {
  const file = { size: 200 * 2 ** 20 + 1, read: jest.fn() };
  await expect(readBackup(file)).rejects.toThrow(Refusal);
  expect(file.read).not.toHaveBeenCalled();
});
