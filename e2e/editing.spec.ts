import { aDraft, feeling } from '../test/support/fixtures';
import {
  button,
  expect,
  NARROW,
  openApp,
  PHONE,
  readStored,
  starting,
  tab,
  TABLET,
  test,
} from './support/app';
import {
  body,
  carry,
  expectPlace,
  expectQuestionInView,
  inspire,
  pressTimes,
  QUOTE,
} from './support/editor';

const UNDO = 'ControlOrMeta+z';
const REDO = 'ControlOrMeta+Shift+z';

const EVENING = Array.from(
  { length: 12 },
  (_, index) =>
    `We walked out along the harbour wall for the ${index}th time, and said little, and watched the boats come in.`,
).join('\n\n');

const resume = async (page, fields) => {
  await openApp(page, {
    url: '/editor',
    drafts: [aDraft({ body: EVENING, ...fields })],
  });
  await expect(body(page)).toBeFocused();
};

for (const viewport of [NARROW, PHONE, TABLET]) {
  test.describe(`${viewport.width} wide`, () => {
    test.use({ viewport, hasTouch: true });

    test('keys and buttons step through typing and a carry, also after a reload', async ({
      page,
    }) => {
      await resume(page, { body: 'One. Two.' });
      await pressTimes(page, 'ArrowLeft', 5);
      await carry(page);
      await page.keyboard.type('Y');
      await expect(page.getByText('Continuing your draft')).toBeHidden();
      await page.reload();

      await button(page, 'Undo').tap();
      await expectPlace(page, { text: `One.\n\n${QUOTE}\n\n|\n\n Two.` });
      await pressTimes(page, UNDO, 3);
      await expectPlace(page, { text: 'One.| Two.' });
      await page.keyboard.press(REDO);
      await button(page, 'Redo').tap();
      await expectPlace(page, { text: `One.\n\n${QUOTE}\n\nY|\n\n Two.` });
    });

    test('a stray key over the whole text is undone after a restart', async ({
      page,
    }) => {
      await resume(page);
      await page.keyboard.press('ControlOrMeta+a');
      await page.keyboard.press('Space');
      await page.goto('/');
      await button(page, 'Write').tap();
      await button(page, 'Undo').tap();

      await expectPlace(page, { text: `|${EVENING}|` });
    });

    test('a reflection is tinted, and is answered step by step with each question in view', async ({
      page,
    }) => {
      await resume(page);
      await inspire(page);
      await tab(page, 'Reflections').tap();
      await starting(page, 'On the workbench').tap();
      for (const step of [1, 2, 3]) {
        await expect(
          page.getByText(`On the workbench · ${step} of 4`),
        ).toBeVisible();
        await expectQuestionInView(page);
        await page.keyboard.type(`Answer ${step}.`);
        await button(page, 'Next question').tap();
      }
      await expectQuestionInView(page);
      await expectPlace(page, {
        text: expect.stringMatching(
          /(\n\n> .*\n\nAnswer \d\.){3}\n\n> .*\n\n\|$/,
        ),
      });
      const tinted = await body(page).evaluate(({ value }) =>
        [...CSS.highlights.get('quote')].map(({ startOffset, endOffset }) =>
          value.slice(startOffset, endOffset),
        ),
      );
      expect(tinted).toEqual((await body(page).inputValue()).match(/^> .*/gm));

      await body(page).evaluate((field) => field.scrollTo(0, 0));
      await button(page, 'Undo').tap();
      await expectQuestionInView(page);
    });

    test('“Write about this” spares the word at the caret, and shows its quote on arrival, beside Inspiration and on return', async ({
      page,
    }) => {
      const caret = EVENING.indexOf('harbour', 800) + 3;
      await openApp(page, {
        drafts: [
          aDraft({
            body: EVENING,
            emotions: feeling('gratitude', 'tiredness', 'curiosity'),
            place: { body: { start: caret, end: caret } },
          }),
        ],
      });
      for (const note of ['Added to', 'Already in']) {
        await button(page, 'Write about this').first().tap();
        await expect(
          page.getByText(`${note} your unfinished draft`),
        ).toBeVisible();
        await expectPlace(page, {
          text: expect.stringMatching(
            /^[^>]*come in\.\n\n> .*\n\n\|\n\nWe walked[^>]*$/,
          ),
        });
        await expectQuestionInView(page);
        await inspire(page);
        await expectQuestionInView(page);
        await button(page, 'Close inspiration').tap();
        await button(page, 'Close').tap();
      }
    });

    test('a long title wraps, and Enter goes on to the text', async ({
      page,
    }) => {
      await resume(page, { title: 'Early\nfrost' });
      await button(page, 'Date and time').tap();
      const title = page.getByLabel('Title');
      await title.tap();
      await page.keyboard.press('End');
      await page.keyboard.insertText(
        ' on the allotment, and what my sister said about the fence and the pears',
      );
      await expect(title).toHaveValue(/^Early frost on/);
      expect(
        await title.evaluate((field) => [
          field.clientHeight > 60,
          field.scrollHeight - field.clientHeight < 20,
        ]),
      ).toEqual([true, true]);
      await page.keyboard.press('Enter');

      await expect(body(page)).toBeFocused();
      await expect(title).toHaveValue(/pears$/);
    });

    test('Last night and Write for this day file an entry under its day', async ({
      page,
    }) => {
      const save = async () => {
        await expect(body(page)).toBeFocused();
        await page.keyboard.type('Late.');
        await button(page, 'Save').tap();
        await expect(body(page)).toBeHidden();
      };
      await openApp(page, { now: '2027-01-17T00:40:00Z' });
      await button(page, 'Write').tap();
      await button(page, 'Last night').tap();
      await save();
      await tab(page, 'Calendar').tap();
      await starting(page, 'Thursday 14 January').tap();
      await button(page, 'Write for this day').tap();
      await save();

      const entries = (await readStored(page, 'earthshine:page:')).flat();
      expect(entries.map(({ entryAt }) => entryAt)).toEqual([
        '2027-01-16T23:59:00+00:00',
        '2027-01-14T21:00:00+00:00',
      ]);
    });
  });
}

test('above a phone’s keyboard the text has 370 px, also with a note and after a carry', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await resume(page, {
    title: 'A title',
    emotions: feeling('calm', 'hope', 'joy'),
  });
  const room = async () => (await body(page).boundingBox()).height;
  expect(await room()).toBeGreaterThanOrEqual(370);
  await carry(page);

  await expect.poll(room).toBeGreaterThanOrEqual(370);
  await expectQuestionInView(page);
});
