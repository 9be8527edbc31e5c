import { TONIGHT } from '../test/support/fixtures';
import { expect, expectAccessible, PHONE, TABLET, test } from './support/app';
import { tour } from './support/tour';

const WINDOWS = {
  phone: PHONE,
  tablet: TABLET,
  narrow: { width: 320, height: 568 },
  unfolded: { width: 700, height: 840 },
  landscape: { width: 844, height: 390 },
  'large-text': { ...PHONE, textSize: '200%' },
};

/** Text that runs off the side of the window. */
const overflowing = () =>
  [...document.querySelectorAll('#root [dir=auto]')]
    .filter((text) => text.checkVisibility({ visibilityProperty: true }))
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    })
    .map((text) => text.textContent);

for (const [name, { textSize, ...viewport }] of Object.entries(WINDOWS)) {
  test.describe(name, () => {
    test.use({ viewport, deviceScaleFactor: Number(process.env.SCALE ?? 1) });

    test('every screen fits, meets WCAG 2.1 AA, logs no error and makes no request', async ({
      page,
    }) => {
      test.slow();
      await page.clock.install({ time: new Date(TONIGHT) });
      await page.addInitScript((size) => {
        addEventListener('DOMContentLoaded', () => {
          document.documentElement.style.fontSize = size;
        });
      }, textSize ?? '100%');
      await page.goto('/');

      await tour(page, async (screen) => {
        // Past any sheet's easing.
        await page.clock.runFor(250);
        await expectAccessible(page, screen);
        expect.soft(await page.evaluate(overflowing), screen).toEqual([]);
        if (process.env.SHOTS)
          await page.screenshot({
            path: `${process.env.SHOTS}/${name}-${screen}.png`,
            caret: 'initial',
          });
      });
    });
  });
}
