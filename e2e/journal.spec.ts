import { anEntry, entriesAt } from '../test/support/fixtures';
import {
  button,
  download,
  expect,
  openApp,
  PHONE,
  readStored,
  starting,
  tab,
  TABLET,
  test,
} from './support/app';
import { body, startWriting } from './support/editor';

for (const viewport of [PHONE, TABLET]) {
  test(`search and scroll position survive opening and editing an entry at ${viewport.width} wide`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    const entries = entriesAt('Full', 60).map((entry, index) => ({
      ...entry,
      title: `Night ${index}.`,
    }));
    await openApp(page, { url: '/journal', entries });
    await page.getByLabel('Search').fill('quiet');
    await starting(page, 'Night 2.').first().hover();
    await page.mouse.wheel(0, 1300);
    const row = starting(page, 'Night 13');
    await row.hover();
    const { y } = await row.boundingBox();

    await row.click();
    await button(page, 'Edit').click();
    await expect(body(page)).toBeFocused();
    await page.keyboard.type(' And more.');
    await button(page, 'Save').click();
    await expect(button(page, 'Edit')).toBeVisible();
    await page.keyboard.press('Escape');

    await expect(row).toContainText('And more.');
    expect((await row.boundingBox()).y).toBeCloseTo(y, 0);
    await expect(page.getByLabel('Search')).toHaveValue('quiet');
  });
}

test.describe('written at 00:30 on 1 January in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('an entry keeps its date and its Moon in Los Angeles', async ({
    page: auckland,
    browser,
  }) => {
    const now = new Date('2027-01-01T00:30:00+13:00');
    await startWriting(auckland, 'Fireworks|', { now });
    await expect(
      auckland.getByText('Last Quarter · 43% · Libra'),
    ).toBeVisible();
    await button(auckland, 'Save').click();
    await expect(auckland.getByText('Entry saved')).toBeVisible();

    const page = await browser.newPage({
      timezoneId: 'America/Los_Angeles',
      locale: 'en-US',
      storageState: await auckland.context().storageState(),
    });
    await page.clock.install({ time: now });
    await page.goto('/journal');
    await button(page, 'Dates').click();
    await page.getByLabel('From').fill('2027-01-01');
    await page.getByLabel('To', { exact: true }).fill('2027-01-01');
    await button(page, 'Done').click();
    await expect(starting(page, 'Fireworks')).toContainText(
      'Fri 1 Jan · Last Quarter · Libra',
    );

    await tab(page, 'Calendar').click();
    await expect(
      starting(page, 'Thursday 31 December, today'),
    ).not.toHaveAccessibleName(/has entries/);
    await button(page, 'Next month').click();
    await expect(starting(page, 'Friday 1 January')).toHaveAccessibleName(
      /has entries/,
    );

    await page.goto('/settings');
    expect(await download(page, 'Export as Markdown')).toContain(
      '## Friday 1 January 2027, 12:30 am\n\n*Last Quarter · 43% · Libra*',
    );
    await page.close();
  });
});

test('a double click on Save makes one entry, also with no connection', async ({
  page,
  context,
}) => {
  await startWriting(page, 'Once|');
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await button(page, 'Save').dblclick();
  await expect(page.getByText('Entry saved')).toBeVisible();
  expect((await readStored(page, 'earthshine:page:')).flat()).toMatchObject([
    { body: 'Once' },
  ]);
  await expect(page).toHaveURL('/');
});

test('a sheet and a dialog each take focus, keep Tab inside, and give focus back', async ({
  page,
}) => {
  await openApp(page, { url: '/journal', entries: [anEntry()] });
  await starting(page, 'A quiet day').focus();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog', { name: 'Entry' })).toBeFocused();

  await button(page, 'Delete').press('Enter');
  await expect(
    page.getByRole('dialog', { name: 'Delete this entry?' }),
  ).toBeFocused();
  for (let step = 0; step < 6; step += 1) {
    await page.keyboard.press('Tab');
    expect(
      await page.evaluate(() =>
        document.activeElement.matches('body, [aria-label^="Delete this"] *'),
      ),
    ).toBe(true);
  }
  await page.keyboard.press('Escape');
  await expect(button(page, 'Delete')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(starting(page, 'A quiet day')).toBeFocused();
});

test('the browser’s Back closes an entry, then goes through the tabs', async ({
  page,
}) => {
  await openApp(page, { entries: [anEntry()] });
  await tab(page, 'Journal').click();
  await starting(page, 'A quiet day').click();
  await button(page, 'Edit').click();
  await button(page, 'Close').click();
  await expect(page).toHaveURL('/journal');
  await expect(button(page, 'Edit')).toBeVisible();
  await page.evaluate(() => history.back());
  await expect(page).toHaveURL('/journal');
  await expect(button(page, 'Edit')).toBeHidden();
  await page.evaluate(() => history.back());
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
});

test('a click on a dot of the Wheel opens its entry, and a long press lists those nearby', async ({
  page,
}) => {
  const entries = entriesAt('First Quarter', 2, 'joy').map((entry, index) => ({
    ...entry,
    title: `Dot ${index}`,
    phaseAngle: 90,
  }));
  await openApp(page, { url: '/patterns', entries });
  const wheel = page.getByRole('img', { name: /^Lunar wheel/ });
  const { width } = await wheel.boundingBox();
  const position = { x: width * 0.96, y: width / 2 };

  await wheel.click({ position });
  await expect(page.getByRole('heading', { name: 'Dot 0' })).toBeVisible();
  await button(page, 'Close').click();
  await wheel.click({ position, delay: 900 });
  await expect(
    page.getByRole('dialog', { name: 'Nearby entries' }),
  ).toContainText('2 entries');
});
