import { screen } from '@testing-library/react-native';

import { button, openApp, press, sees, wait } from './support/app';
import { backupText } from './support/backups';
import { device } from './support/device';
import { disk } from './support/disk';
import { BODY, write, writeEntry } from './support/editor';
import { files } from './support/files';
import { aDraft, anEntry } from './support/fixtures';

const SILENT = /storage is not answering/i;

const answer = async () => {
  disk.answer();
  await wait(100);
  await wait(100);
};

test('launch says so within ten seconds, and can be tried again', async () => {
  disk.hang('getAllKeys');
  await openApp();
  await wait(9900);
  expect(sees('Your settings could not be read')).toBe(true);
  disk.before = null;
  await press('Try again');

  expect(button('Write')).toBeOnTheScreen();
});

test('Save gives the text back with a way to copy it, and its write keeps its place in the queue', async () => {
  await openApp();
  disk.hang('setItem');
  await writeEntry('Precious, and a slip.');
  await wait(9900);
  expect(sees(SILENT)).toBe(true);
  expect(screen.getByLabelText(BODY).props.readOnly).toBe(false);
  await press('Copy text');
  expect(device.clipboard).toBe('Precious, and a slip.');

  await write('Precious.');
  await press('Save');
  await answer();

  expect(disk.entries()).toMatchObject([{ body: 'Precious.' }]);
  expect(disk.drafts()).toEqual([]);
  expect(screen).toHavePathname('/');
});

test('an autosave warns, and the warning goes when the write lands', async () => {
  await openApp({ url: '/editor' });
  disk.hang('setItem');
  await write('Precious.');
  await wait(10_000);
  expect(sees(SILENT)).toBe(true);
  await answer();

  expect([sees(SILENT), sees(/Draft saved/)]).toEqual([false, true]);
});

test('Back up offers Try again', async () => {
  disk.hang('getItem', 'earthshine:page:');
  await openApp({ url: '/settings', entries: [anEntry()] });
  await press(/^Back up journal/);
  await wait(9900);
  expect(screen.queryByRole('progressbar')).toBeNull();
  await answer();
  expect(files.shared).toEqual([]);
  await press('Try again');

  expect(JSON.parse(files.shared[0].text).entries).toHaveLength(1);
});

test('a restore says so, and reports when it has gone through after all', async () => {
  await openApp({ url: '/settings' });
  disk.hang('setItem', 'earthshine:page:');
  files.chosen = { content: backupText({ entries: [anEntry()] }) };
  await press('Restore from backup');
  await press('Merge');
  await wait(9900);
  expect(sees(SILENT)).toBe(true);
  await press('Close');
  await answer();

  expect(sees('1 entry added, 0 skipped.')).toBe(true);
});

test.each(['fail', 'hang'])(
  'export is in reach when reads of the entitlement %s',
  async (fault) => {
    disk[fault]('getItem', 'earthshine:entitlement');
    await openApp({ url: '/settings', entries: [anEntry()] });
    await wait(9900);
    await wait();
    await press('Export as JSON');

    expect(JSON.parse(files.shared[0].text).entries).toHaveLength(1);
  },
);

test('trying a stalled Replace again does not erase an entry that is saved afterwards', async () => {
  await openApp({ url: '/settings' });
  disk.hang('setItem', 'earthshine:page:');
  files.chosen = { content: backupText({ entries: [anEntry()] }) };
  for (const name of ['Restore from backup', 'Replace', 'Replace'])
    await press(name);
  for (const name of ['Try again', 'Close']) {
    await wait(9900);
    await press(name);
  }
  await press('Back');
  await writeEntry('Tonight.');
  await answer();

  expect(disk.entries()).toHaveLength(2);
});

test('a Discard that lands late closes the Editor, and leaves no draft', async () => {
  await openApp({ url: '/editor', drafts: [aDraft()] });
  disk.hang('setItem', 'earthshine:deleted:');
  await press('Discard draft');
  await press('Discard');
  await wait(12_000);
  await answer();

  expect([disk.drafts().length, disk.deleted().length]).toEqual([0, 1]);
  expect(screen).toHavePathname('/');
});
