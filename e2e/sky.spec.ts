import { entriesAt, LISBON } from '../test/support/fixtures';
import {
  button,
  expect,
  expectAccessible,
  openApp,
  PHONE,
  readStored,
  setVisibility,
  starting,
  tab,
  TABLET,
  test,
} from './support/app';

const SMALL_PHONE = { width: 320, height: 568 };

test('each guide card fits the smallest phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await page.goto('/');
  for (const words of ['Undo', 'intention', 'Recently deleted']) {
    await expect(page.getByText(words)).toBeInViewport({ ratio: 1 });
    await button(page, 'Continue').click();
  }
});

for (const viewport of [SMALL_PHONE, PHONE]) {
  test(`at ${viewport.width} wide, All events passes beside Write as Home scrolls`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openApp(page, { settings: { location: LISBON } });
    await button(page, 'All events').scrollIntoViewIfNeeded();
    const link = await button(page, 'All events').boundingBox();
    const write = await button(page, 'Write').boundingBox();
    expect(link.x + link.width).toBeLessThanOrEqual(write.x);
  });
}

test('Year keeps its place through a day and a month, until its tab is tapped', async ({
  page,
}) => {
  await openApp(page, { url: '/calendar' });
  await tab(page, 'Year').click();
  const fullMoon = starting(page, 'Full Moon Fri 15 Oct');
  await fullMoon.click();
  await expect(
    page.getByRole('dialog', { name: 'Friday 15 October 2027' }),
  ).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(fullMoon).toBeInViewport();

  await starting(page, 'October').click();
  await expect(starting(page, 'October 2027')).toBeVisible();
  await tab(page, 'Year').click();
  await expect(fullMoon).toBeInViewport();

  await tab(page, 'Calendar').click();
  await expect(starting(page, 'January')).toBeInViewport();
});

test('no date typed on the way to a refused birthday is kept', async ({
  page,
}) => {
  await openApp(page, {
    url: '/settings',
    profile: { birthday: '1990-01-26' },
  });
  await page
    .getByLabel('Birthday', { exact: true })
    .pressSequentially('05052030');
  await expect(page.getByText(/cannot be in the future/)).toBeVisible();
  await expect(page.getByText(/from your birthday/)).toHaveCount(0);
  const [{ profile }] = await readStored(page, 'earthshine:preferences');
  expect(profile.birthday).toBeNull();
});

test('a click on a switch’s thumb turns it once', async ({ page }) => {
  await openApp(page, { url: '/settings' });
  const row = page.getByRole('switch', { name: /Daily reminder/ });
  const { width, height } = await row.boundingBox();
  await row.click({ position: { x: width - 20, y: height / 2 } });
  await expect(row).toBeChecked();
  await expectAccessible(page, 'settings');
});

test('on a tablet the Wheel fills the larger pane, whole', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await openApp(page, { url: '/patterns', entries: entriesAt('Full', 5) });
  await expect(button(page, 'Full Moon entries')).toBeInViewport({ ratio: 1 });
  const left = await button(page, 'Last Quarter entries').boundingBox();
  const right = await button(page, 'First Quarter entries').boundingBox();
  expect(right.x + right.width - left.x).toBeGreaterThan(TABLET.width / 2);
});

test.describe('with the zone free to change', () => {
  test.use({ timezoneId: '' });

  test('an open Calendar follows it', async ({ page }) => {
    const browser = await page.context().newCDPSession(page);
    const moveTo = (timezoneId) =>
      browser.send('Emulation.setTimezoneOverride', { timezoneId });
    await moveTo('Europe/Lisbon');
    await openApp(page, { url: '/calendar' });
    await expect(starting(page, 'Friday 22 January, exact')).toBeVisible();

    await moveTo('Pacific/Auckland');
    await setVisibility(page, 'visible');
    await expect(starting(page, 'Saturday 23 January, exact')).toBeVisible();
  });
});
