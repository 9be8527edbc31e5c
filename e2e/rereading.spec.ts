import { anEntry, entriesAt } from '../test/support/fixtures';
import { button, expect, openApp, starting, tab, test } from './support/app';

const nights = entriesAt('Full', 3).map((entry, index) => ({
  ...entry,
  title: `Night ${index}`,
}));
const heading = (page, name) => page.getByRole('heading', { name });

const filler = (gap) =>
  `Nothing much happened, and then the kettle boiled.${gap}`.repeat(119);

for (const width of [320, 390, 1024]) {
  test.describe(`at ${width} wide`, () => {
    test.use({
      viewport: { width, height: width === 320 ? 568 : 800 },
      hasTouch: true,
    });

    test('a result opens at its match, in the 120th paragraph or deep in the only one', async ({
      page,
    }) => {
      const entries = ['\n\n', ' '].map((gap) =>
        anEntry({
          title: 'Long',
          body: `${filler(gap)}Then the heron landed.${gap}${filler(gap)}`,
        }),
      );
      await openApp(page, { url: '/journal', entries });
      await page.getByLabel('Search').fill('the heron');
      await expect(page.getByText('2 entries').first()).toBeVisible();
      await starting(page, 'Long').first().click();
      const match = page
        .getByTestId('match')
        .filter({ hasText: 'heron' })
        .nth(2);
      await expect(match).toBeInViewport({ ratio: 1 });
      await button(page, 'Earlier').click();
      await expect(page.getByText('2 of 2 results')).toBeVisible();
      await expect(match).toBeInViewport({ ratio: 1 });
    });

    test('a sideways swipe turns to the next entry, and a mouse selects text', async ({
      page,
    }) => {
      await openApp(page, { url: '/journal', entries: nights });
      await starting(page, 'Night 0').click();
      await heading(page, 'Night 0').hover();
      const { x, y } = await heading(page, 'Night 0').boundingBox();
      const browser = await page.context().newCDPSession(page);
      const swipe = async (...stops) => {
        for (const [index, stop] of stops.entries()) {
          await browser.send('Input.dispatchTouchEvent', {
            type: index ? 'touchMove' : 'touchStart',
            touchPoints: [{ x: x + stop, y }],
          });
        }
        await browser.send('Input.dispatchTouchEvent', {
          type: 'touchEnd',
          touchPoints: [],
        });
      };

      await swipe(60, 90, 120, 160, 200);
      await expect(heading(page, 'Night 1')).toBeVisible();
      await swipe(200, 160, 120, 90, 60);
      await expect(heading(page, 'Night 0')).toBeVisible();

      await page.mouse.move(x + 1, y + 12);
      await page.mouse.down();
      await page.mouse.move(x + 200, y + 12, { steps: 8 });
      await page.mouse.up();
      expect(await page.evaluate(() => String(getSelection()))).toBe('Night 0');
    });

    test('the browser’s Back returns from “Last time at this phase”', async ({
      page,
    }) => {
      await openApp(page, { entries: nights });
      await tab(page, 'Journal').click();
      await starting(page, 'Night 0').click();
      await starting(page, 'Last time at this phase').click();
      await expect(heading(page, 'Night 1')).toBeVisible();
      await page.evaluate(() => history.back());
      await expect(heading(page, 'Night 0')).toBeVisible();
      await expect(page).toHaveURL('/journal');
    });
  });
}

test('a tap on the open Journal tab goes back to the top', async ({ page }) => {
  await openApp(page, { url: '/journal', entries: entriesAt('Full', 40) });
  const top = starting(page, '9 Dec 2026');
  await top.hover();
  await page.mouse.wheel(0, 600);
  await expect(top).not.toBeInViewport();
  await tab(page, 'Journal').click();
  await expect(top).toBeInViewport();
});
