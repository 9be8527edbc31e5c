import { anEntry, feeling } from '../test/support/fixtures';
import {
  button,
  download,
  expect,
  expectAccessible,
  openApp,
  readStored,
  restoreFrom,
  starting,
  test,
} from './support/app';

const entries = [
  anEntry({ title: 'Kept' }),
  anEntry({ title: 'Café 満月 🌕', emotions: feeling('joy') }),
];
const storedEntries = async (page) =>
  (await readStored(page, 'earthshine:page:')).flat();

test('a downloaded backup, saved again on Windows, merges a deleted entry back', async ({
  page,
}) => {
  await openApp(page, { url: '/settings', entries });
  const backup = await download(page, 'Back up journal');
  await page.goto('/journal');
  await starting(page, 'Café').click();
  await button(page, 'Delete').click();
  await button(
    page.getByRole('dialog', { name: 'Delete this entry?' }),
    'Delete',
  ).click();
  await expect(page.getByText('Entry deleted')).toBeVisible();

  await page.goto('/settings');
  await restoreFrom(page, `\ufeff${backup.replace(/\n/g, '\r\n')}`);
  await button(page, 'Merge').click();
  await expect(page.getByText('1 entry added, 1 skipped.')).toBeVisible();
  expect(await storedEntries(page)).toEqual(entries);
});

test('a cut-off file is refused and the journal is unchanged', async ({
  page,
}) => {
  await openApp(page, { url: '/settings', entries });
  await restoreFrom(
    page,
    (await download(page, 'Export as JSON')).slice(0, 500),
  );
  await expect(page.getByText(/cut off or damaged/)).toBeVisible();
  expect(await storedEntries(page)).toEqual(entries);
});

test('a backup too large for the browser’s storage leaves the old journal whole', async ({
  page,
}) => {
  await openApp(page, { url: '/settings', entries });
  const backup = JSON.parse(await download(page, 'Export as JSON'));
  backup.emotions = [];
  backup.entries = Array.from({ length: 300 }, (_, index) => ({
    ...backup.entries[0],
    id: `large-${index}`,
    body: 'x'.repeat(20_000),
  }));
  await restoreFrom(page, JSON.stringify(backup));
  await button(page, 'Replace').click();
  await button(
    page.getByRole('dialog', { name: 'Replace your journal?' }),
    'Replace',
  ).click();

  await expect(page.getByText(/Your journal is as it was/)).toBeVisible();
  expect(await storedEntries(page)).toEqual(entries);
});

test('a second tab says that the journal is open elsewhere, and opens it once the first has closed', async ({
  page,
  context,
}) => {
  await openApp(page, { url: '/editor' });
  await page.getByLabel('Entry text').fill('From the first tab.');
  const second = await context.newPage();
  await second.goto('/journal');
  await expect(
    second.getByText('Your journal is open elsewhere'),
  ).toBeVisible();
  await expectAccessible(second, 'open elsewhere');

  await button(page, 'Save').click();
  await expect(page.getByText('Entry saved')).toBeVisible();
  await page.close();
  await expect(second.getByText('From the first tab.').first()).toBeVisible();
});
