import { aDraft, anEntry, PROMPT, TONIGHT } from '../test/support/fixtures';
import {
  button,
  enterPin,
  expect,
  NARROW,
  openApp,
  PHONE,
  starting,
  TABLET,
  tapTimes,
  test,
} from './support/app';
import { body, QUOTE } from './support/editor';

const chip = (page, name) => page.getByRole('checkbox', { name });

for (const viewport of [NARROW, PHONE, TABLET]) {
  test.describe(`${viewport.width} wide`, () => {
    test.use({ viewport, hasTouch: true });

    test('a double tap carries once, and the answer replaces no word', async ({
      page,
    }) => {
      const text = 'Words lie behind every spot here. '.repeat(60);
      await openApp(page, { drafts: [aDraft({ body: text })] });
      await tapTimes(button(page, 'Write about this').first(), 2);
      await expect(body(page)).toBeFocused();
      await page.keyboard.type('One');
      await tapTimes(button(page, 'Inspiration'), 2);
      await tapTimes(button(page, PROMPT.text), 2);
      await page.keyboard.type('Two');

      const typed = await body(page).inputValue();
      expect(typed.replace(/^> .*/m, '> Q')).toBe(
        `${text}\n\n> Q\n\nOne\n\n${QUOTE}\n\nTwo`,
      );
      await tapTimes(button(page, 'Undo'), 8);
      await expect(body(page)).toHaveValue(text);
      await expect(body(page)).toBeFocused();
    });

    test('a double tap opens Emotions and chooses one, while the chips and Done hold still', async ({
      page,
    }) => {
      await openApp(page, { url: '/editor' });
      await tapTimes(button(page, 'Emotions'), 2);
      await chip(page, 'Joy').tap({ trial: true });
      const boxes = () =>
        Promise.all(
          [chip(page, 'Joy'), button(page, 'Done')].map((each) =>
            each.boundingBox(),
          ),
        );
      const before = await boxes();
      for (const name of ['Calm', 'Hope', 'Love'])
        await tapTimes(chip(page, name), 2);

      await expect(page.getByRole('checkbox', { checked: true })).toHaveText([
        'Calm',
        'Hope',
        'Love',
      ]);
      expect(await boxes()).toEqual(before);
      await expect(button(page, 'Done')).toBeInViewport({ ratio: 1 });
    });

    test('a double tap on a Journal row opens that entry, and every tap on a stepper or the PIN pad counts', async ({
      page,
    }) => {
      await openApp(page, {
        url: '/journal',
        entries: ['Heron', 'Otter'].map((title, index) =>
          anEntry({ title, entryAt: `2027-01-1${8 - index}T20:00:00+00:00` }),
        ),
      });
      await tapTimes(starting(page, 'Otter'), 2);
      await expect(page.getByRole('heading', { name: 'Otter' })).toBeVisible();

      await page.goto('/calendar');
      await tapTimes(button(page, 'Next month'), 3);
      await expect(page.getByText('April 2027', { exact: true })).toBeVisible();

      await page.goto('/settings');
      await button(page, 'Set PIN').tap();
      await tapTimes(button(page, '1'), 4);
      await button(page, 'Enter').tap();
      await enterPin(page, '1111');
      await expect(button(page, 'Change PIN')).toBeVisible();
    });
  });
}

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`with motion set to ${reducedMotion}, a sheet eases in and out: ${moves}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openApp(page, { url: '/editor' });
    const done = page.locator('[aria-label=Done]');
    await expect(body(page)).toBeFocused();
    await page.clock.pauseAt(Date.parse(TONIGHT) + 600_000);
    const topAfter = async (milliseconds) => {
      await page.clock.runFor(milliseconds);
      return (await done.count()) ? (await done.boundingBox()).y : null;
    };

    await button(page, 'Emotions').dispatchEvent('click');
    const [entering, resting] = [await topAfter(60), await topAfter(400)];
    await done.dispatchEvent('click');
    const leaving = await topAfter(60);

    expect([entering > resting, leaving > resting]).toEqual([moves, moves]);
  });
}
