import { anEntry } from '../test/support/fixtures';
import {
  button,
  download,
  expect,
  expectAccessible,
  openApp,
  starting,
  test,
} from './support/app';

test('without an entitlement every address leads to the Paywall, and export is in reach', async ({
  page,
}) => {
  const entry = anEntry();
  await openApp(page, { entitlement: null, entries: [entry] });
  for (const url of [
    '/journal',
    '/editor',
    `/entry/${entry.id}`,
    '/events',
    '/nowhere',
    '/',
  ]) {
    await page.goto(url);
    await expect(button(page, 'Start free trial')).toBeVisible();
  }
  await button(page, 'Settings').click();
  expect(await download(page, 'Export as Markdown')).toContain(entry.body);
});

test('the Paywall’s price stands out more than its trial, and Privacy and Terms open from it', async ({
  page,
}) => {
  await openApp(page, { entitlement: null });
  const sizeOf = (text) =>
    page
      .getByText(text, { exact: true })
      .evaluate((node) => parseFloat(getComputedStyle(node).fontSize));
  for (const trial of ['Annual, after 7 days free', 'Start free trial'])
    expect(await sizeOf('£24.99 a year')).toBeGreaterThan(await sizeOf(trial));

  for (const name of ['Privacy', 'Terms']) {
    await button(page, name).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expectAccessible(page, name);
    await button(page, 'Back').click();
  }
  await expect(button(page, 'Start free trial')).toBeVisible();
});

test('the browser’s position is named after the nearest city, in that place’s zone', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -33.87, longitude: 151.21 });
  await openApp(page);
  await starting(page, 'Set location').click();
  await button(page, 'Use my location').click();

  await expect(
    page.getByText('Sydney, New South Wales', { exact: true }),
  ).toBeVisible();
  await expect(
    page.getByText('Tue 19 Jan, in Australia/Sydney time'),
  ).toBeVisible();
});
