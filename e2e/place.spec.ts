import { PROMPT } from '../test/support/fixtures';
import {
  button,
  enterPin,
  expect,
  openApp,
  PHONE,
  setVisibility,
  starting,
  tab,
  TABLET,
  test,
} from './support/app';
import {
  body,
  carry,
  expectPlace,
  frames,
  inspire,
  placeIn,
  pressTimes,
  QUOTE,
  startInLongEntry,
  startWriting,
  typeInView,
} from './support/editor';

const OTHER =
  'Replay a recent conversation and rewrite just one of your lines.';

const withoutBreaks = (text) => text.replace(/\n/g, '');

const WAYS_OUT = {
  'its button': (page) => button(page, 'Close inspiration').click(),
  Escape: (page) => page.keyboard.press('Escape'),
  Back: (page) => page.evaluate(() => history.back()),
};

for (const viewport of [PHONE, TABLET]) {
  test.describe(`${viewport.width} wide`, () => {
    test.use({ viewport });

    test('a prompt lands at the caret, and 40 fast characters follow it in order', async ({
      page,
    }) => {
      const answer = 'The quick brown fox jumps over the dogs.';
      await startWriting(page, 'Before.| After.');
      await carry(page);
      await page.keyboard.type(answer);
      await expectPlace(page, {
        text: `Before.\n\n${QUOTE}\n\n${answer}|\n\n After.`,
      });
    });

    test('two prompts in turn appear in order, and a screen reader is told', async ({
      page,
    }) => {
      await startWriting(page, 'One.|\n\nTwo.');
      await carry(page);
      await carry(page, OTHER);
      await expectPlace(page, {
        text: `One.\n\n${QUOTE}\n\n> ${OTHER}\n\n|\n\nTwo.`,
      });
      await expect(page.getByRole('status')).toContainText('Prompt added');
    });

    for (const [way, close] of Object.entries(WAYS_OUT)) {
      test(`closing Inspiration by ${way} keeps the selection, scroll and focus`, async ({
        page,
      }) => {
        await startInLongEntry(page);
        await pressTimes(page, 'Shift+ArrowLeft', 4);
        const place = await placeIn(page);
        await inspire(page);
        await tab(page, 'Sky').click();
        await close(page);

        await expect(button(page, 'Close inspiration')).toBeHidden();
        await expectPlace(page, place);
        await button(page, 'Close').click();
        await expect(page).toHaveURL('/');
      });
    }

    test('deep in a long entry the page stays put, and Undo is exact', async ({
      page,
    }) => {
      const place = await startInLongEntry(page);
      expect(place.scroll).toBeGreaterThan(3000);
      await carry(page);
      await button(page, 'Undo').click();
      await expectPlace(page, place);

      await carry(page);
      await typeInView(page, '§');
      const after = await placeIn(page);
      expect(after.scroll).toBe(place.scroll);
      expect(withoutBreaks(after.text)).toBe(
        withoutBreaks(place.text.replace('|', `${QUOTE}§|`)),
      );
    });

    test('a quote at the foot of the view scrolls just enough to show the caret', async ({
      page,
    }) => {
      const { scroll } = await startInLongEntry(page);
      const { height } = await body(page).boundingBox();
      await body(page).click({ position: { x: 60, y: height - 30 } });
      await carry(page);
      await typeInView(page, '§');

      const moved = (await placeIn(page)).scroll - scroll;
      expect(moved).toBeGreaterThan(0);
      expect(moved).toBeLessThan(height);
    });

    test('a carry from the title, before the body was touched, keeps title, emotions and time', async ({
      page,
    }) => {
      await startWriting(page, '|');
      await button(page, 'Date and time').click();
      await page.getByLabel('Time', { exact: true }).fill('07:45');
      await button(page, 'Emotions').click();
      await page.getByRole('checkbox', { name: 'Love' }).click();
      await button(page, 'Done').click();
      await page.getByLabel('Title').click();
      await page.keyboard.type('Dwn');
      await pressTimes(page, 'ArrowLeft', 2);
      await inspire(page);
      await button(page, 'Close inspiration').click();
      await page.keyboard.type('a');
      await carry(page);

      await expectPlace(page, { text: `${QUOTE}\n\n|` });
      await expect(page.getByLabel('Title')).toHaveValue('Dawn');
      await expect(page.getByText('Love', { exact: true })).toBeVisible();
      await expect(page.getByText('Mon 18 Jan 2027, 07:45')).toBeVisible();
    });

    test('crossing 700 wide with Inspiration open keeps the caret, and keeps it in view', async ({
      page,
    }) => {
      const { text } = await startInLongEntry(page);
      await inspire(page);
      await tab(page, 'Reflections').click();
      await page.setViewportSize(viewport === PHONE ? TABLET : PHONE);
      await frames(page);
      await expect(tab(page, 'Reflections')).toHaveAttribute(
        'aria-selected',
        'true',
      );
      await button(page, 'Close inspiration').click();

      await expectPlace(page, { text });
      await typeInView(page, '§');
    });

    test('a background, a reload and a kill all bring the place back', async ({
      page,
    }) => {
      await startInLongEntry(page);
      await page.keyboard.type('§');
      const place = await placeIn(page);
      await page.reload();
      await expectPlace(page, place);

      await setVisibility(page, 'hidden');
      await setVisibility(page, 'visible');
      await expectPlace(page, place);

      await page.goto('/');
      await button(page, 'Write').click();
      await expectPlace(page, place);
    });

    test('a word still being composed is neither dropped nor doubled', async ({
      page,
      context,
    }) => {
      await startWriting(page, 'Tonight |');
      const session = await context.newCDPSession(page);
      await session.send('Input.imeSetComposition', {
        text: 'つき',
        selectionStart: 2,
        selectionEnd: 2,
      });
      // Without the mouse, as on a phone, where a tap leaves focus in the field.
      await button(page, 'Inspiration').dispatchEvent('click');
      await button(page, PROMPT.text).dispatchEvent('click');
      await page.keyboard.type('Yes');
      await expectPlace(page, { text: `Tonight つき\n\n${QUOTE}\n\nYes|` });
    });

    test('after “Write about this” a word goes below the quote, and a reload adds no second one', async ({
      page,
    }) => {
      await openApp(page);
      await button(page, 'Write about this').first().click();
      await expect(body(page)).toBeFocused();
      await page.keyboard.type('Word');
      await page.reload();
      await expectPlace(page, {
        text: expect.stringMatching(/^> [^\n]+\n\nWord\|$/),
      });
    });

    test('events from Home, the Calendar and Events join an unfinished draft at its caret', async ({
      page,
    }) => {
      const writeAbout = async (name) => {
        await button(page.getByRole('group', { name }), 'Write about this')
          .first()
          .click();
        await expect(
          page.getByText('Added to your unfinished draft'),
        ).toBeVisible();
      };
      await startWriting(page, 'One.|\n\nTwo.');
      await button(page, 'Close').click();
      await writeAbout('Full Moon');
      await button(page, 'Close').click();
      await button(page, 'All events').click();
      await writeAbout('Perseids');
      await button(page, 'Close').click();
      await button(page, 'Back').click();
      await tab(page, 'Calendar').click();
      await starting(page, 'Thursday 7 January').click();
      await writeAbout('New Moon');

      await expectPlace(page, {
        text: expect.stringMatching(
          /^One\.\n\n> Full Moon, Fri 22 Jan.*\n\n> Perseids.*\n\n> New Moon.*\n\n\|\n\nTwo\.$/,
        ),
      });
    });
  });
}

test('a swipe down closes the sheet and keeps the place', async ({ page }) => {
  const place = await startInLongEntry(page);
  await inspire(page);
  // Hovering waits for the sheet to come to rest.
  await button(page, 'Close inspiration').hover();
  const { y } = await page
    .getByRole('dialog', { name: 'Inspiration' })
    .boundingBox();
  await page.mouse.move(195, y + 12);
  await page.mouse.down();
  await page.mouse.move(195, y + 200, { steps: 8 });
  await page.mouse.up();

  await expect(button(page, 'Close inspiration')).toBeHidden();
  await expectPlace(page, place);
});

test('beside an open pane the writer types on, and a prompt lands where the caret now is', async ({
  page,
}) => {
  await page.setViewportSize(TABLET);
  await startWriting(page, 'One.|');
  await inspire(page);
  await page.keyboard.type(' Two. Three.');
  await pressTimes(page, 'ArrowLeft', 7);
  await carry(page);

  await expectPlace(page, { text: `One. Two.\n\n${QUOTE}\n\n|\n\n Three.` });
  await expect(button(page, 'Close inspiration')).toBeVisible();
});

test('the Lock takes no keys meant for the page, survives Back, and gives the place back', async ({
  page,
}) => {
  const place = await startInLongEntry(page);
  await button(page, 'Close').click();
  await button(page, 'Settings').click();
  await button(page, 'Set PIN').click();
  await enterPin(page, '2468');
  await enterPin(page, '2468');
  await button(page, 'Back').click();
  await button(page, 'Write').click();
  await expectPlace(page, place);

  await setVisibility(page, 'hidden');
  await page.clock.fastForward(61_000);
  await setVisibility(page, 'visible');
  await expect(page.getByText('Enter your PIN')).toBeVisible();
  await page.keyboard.type('stray');
  await page.evaluate(() => history.back());
  await expect(body(page)).toBeHidden();
  await enterPin(page, '1111');
  await enterPin(page, '2468');
  await expectPlace(page, place);
});
