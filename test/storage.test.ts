import {
  readJournal,
  writeEntry as storeEntry,
} from '@/services/journal/journal.service';

import { buttons, openApp, press, sees, type } from './support/app';
import { disk } from './support/disk';
import { textOf, writeEntry } from './support/editor';
import { files } from './support/files';
import { anEntry } from './support/fixtures';

const entries = Array.from({ length: 30 }, (_, index) =>
  anEntry({ body: `Page ${index < 25 ? 'one' : 'two'}` }),
);
const LAST_PAGE = 'earthshine:page:0:1';
const NOTICE = /Part of your journal could not be read/;

test('a read that fails at launch is reported, overwrites nothing and can be tried again', async () => {
  disk.fail('getItem', LAST_PAGE);
  await openApp({ url: '/journal', entries });
  const page = disk.values.get(LAST_PAGE);
  expect(sees(NOTICE)).toBe(true);
  await writeEntry('Page three');
  await type('Search', 'page');
  expect(sees('26 entries')).toBe(true);
  expect(disk.values.get(LAST_PAGE)).toBe(page);

  disk.before = null;
  await press('Try again');
  expect(sees('31 entries')).toBe(true);
  expect(sees(NOTICE)).toBe(false);
});

test('a damaged page is left alone, the rest opens, and its text can be exported', async () => {
  const torn = '{"version":1,"value":[{"body":"Torn in ha';
  disk.fill({ [LAST_PAGE]: torn });
  await openApp({ url: '/journal', entries: entries.slice(0, 25) });
  await writeEntry('Page three');
  await type('Search', 'page');
  expect(sees('26 entries')).toBe(true);
  expect(disk.values.get(LAST_PAGE)).toBe(torn);

  await press('Export damaged text');
  expect(files.shared[0].text).toContain(torn);
});

test('a journal that cannot be read at all is not shown as empty', async () => {
  disk.fail('getItem', 'earthshine:page:');
  await openApp({ url: '/journal', entries });
  expect(sees(NOTICE)).toBe(true);
  expect(sees('Your first entry starts here')).toBe(false);
});

test('150 entries of 20,000 Chinese characters all load from a store that reads at most 2 MB a value', async () => {
  jest.useRealTimers();
  disk.before = (call, key) => {
    if (
      call === 'getItem' &&
      Buffer.byteLength(disk.values.get(key) ?? '') > 2_000_000
    )
      throw new Error('Row too big to fit into CursorWindow');
  };
  await readJournal();
  for (let count = 0; count < 150; count += 1)
    await storeEntry(anEntry({ body: '月'.repeat(20_000) }));

  await openApp({ url: '/journal' });
  await type('Search', '月');
  expect(sees('150 entries')).toBe(true);
});

test('in a full store a save fails inline, export works, and Replace leaves the old journal whole', async () => {
  await openApp({ entries });
  const size = () => [...disk.values.values()].join('').length;
  const cap = size() + 100;
  disk.before = (call, key, value) => {
    if (
      call === 'setItem' &&
      size() - (disk.values.get(key)?.length ?? 0) + value.length > cap
    )
      throw new Error('database or disk is full');
  };
  await writeEntry('One too many.');
  expect(sees(/could not be saved/)).toBe(true);
  expect(textOf()).toBe('One too many.');

  await press('Close');
  await press('Settings');
  await press('Export as JSON');
  expect(files.shared[0].text).toContain('One too many.');
  files.chosen = { content: files.shared[0].text };
  await press('Restore from backup');
  await press('Replace');
  await press('Replace');
  expect(sees(/Your journal is as it was/)).toBe(true);
  expect(disk.entries()).toEqual(entries);

  await press('OK');
  await press('Back');
  await press('Journal', 'tab');
  expect(buttons(/One too many/)).toHaveLength(1);
});
