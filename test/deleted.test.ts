import { DAY } from '@/helpers/time/wallTime';

import { openApp, press, restartApp, sees } from './support/app';
import { backupText } from './support/backups';
import { disk } from './support/disk';
import { write } from './support/editor';
import { files } from './support/files';
import { aDraft, anEntry, feeling } from './support/fixtures';

const entry = anEntry({
  title: 'Heron',
  body: 'It stood all evening.',
  emotions: feeling('calm', 'joy'),
});

const deleteIt = async (stored) => {
  await openApp({ url: `/entry/${entry.id}`, entries: [entry], ...stored });
  await press('Delete');
  expect(sees(/in Recently deleted for 30 days/)).toBe(true);
  await press('Delete');
};

test('the wrong entry, deleted last night, is recovered with its emotions', async () => {
  await deleteIt();
  expect(disk.entries()).toEqual([]);
  await restartApp({ url: '/deleted', now: Date.now() + 1.5 * DAY });
  expect(sees('Entry · 18 Jan 2027 · 29 days left')).toBe(true);
  await press('Recover');

  expect([disk.entries(), disk.deleted()]).toEqual([[entry], []]);
  expect(sees('Nothing has been deleted lately')).toBe(true);
});

test('a discarded draft comes back as a draft, with the words typed in its last second', async () => {
  await openApp({ url: '/editor' });
  await write('Second thoughts');
  await press('Discard draft');
  await press('Discard');
  await restartApp({ url: '/deleted' });
  await press('Recover');

  expect(disk.drafts()).toMatchObject([
    { body: 'Second thoughts', isEdit: false },
  ]);
});

test('an entry’s unsaved edit goes with it', async () => {
  await deleteIt({
    drafts: [
      aDraft({
        ...entry,
        isEdit: true,
        baseVersions: [entry.updatedAt],
        body: 'It flew.',
      }),
    ],
  });

  expect(disk.drafts()).toEqual([]);
  expect(disk.deleted().map(({ body }) => body)).toEqual([
    entry.body,
    'It flew.',
  ]);
});

test.each([
  [29.9, 1],
  [30.1, 0],
])('after %d days, %d is left in storage', async (days, left) => {
  await deleteIt();
  await restartApp({ now: Date.now() + days * DAY });

  expect(disk.deleted()).toHaveLength(left);
});

test('Delete now asks, and leaves no trace', async () => {
  await deleteIt();
  await restartApp({ url: '/deleted' });
  await press('Delete now');
  await press('Delete');

  expect([...disk.values.values()].join()).not.toContain('Heron');
});

test('it is in no export, and leaves once a restore brings it back unchanged', async () => {
  await deleteIt();
  await restartApp({ url: '/settings' });
  await press('Export as JSON');
  expect(files.shared[0].text).not.toContain('Heron');

  for (const [copy, left] of [
    [{ ...entry, body: 'Older.' }, 1],
    [entry, 0],
  ]) {
    files.chosen = { content: backupText({ entries: [copy] }) };
    for (const name of ['Restore from backup', 'Replace', 'Replace', 'OK'])
      await press(name);
    expect(disk.deleted()).toHaveLength(left);
  }
});

test('an entry stays when there is no room to keep its copy', async () => {
  disk.fail('setItem', 'earthshine:deleted:');
  await deleteIt();

  expect(disk.entries()).toEqual([entry]);
  expect(sees(/could not be deleted/)).toBe(true);
});

test('a full store can be freed, after a second question', async () => {
  disk.fail('setItem', 'earthshine:deleted:');
  await deleteIt({ drafts: [aDraft()] });
  await press('Delete for good');
  expect(disk.entries()).toEqual([]);
  for (const name of ['Write', 'Discard draft', 'Discard', 'Delete for good'])
    await press(name);

  expect(disk.drafts()).toEqual([]);
});
