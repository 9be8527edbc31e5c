import { aDraft, PROMPT } from '../../test/support/fixtures';
import { button, expect, openApp } from './app';

export const body = (page) => page.getByLabel('Entry text');

/** The writer's place, with `|` in the text for the caret or for each end of a selection. */
export const placeIn = (page) =>
  body(page).evaluate(
    ({ value, selectionStart: start, selectionEnd: end, scrollTop }) => ({
      text: [
        value.slice(0, start),
        ...(start < end ? [value.slice(start, end)] : []),
        value.slice(end),
      ].join('|'),
      scroll: Math.round(scrollTop),
      focus: document.activeElement.getAttribute('aria-label'),
    }),
  );

export const expectPlace = (page, place) =>
  expect
    .poll(() => placeIn(page))
    .toMatchObject({ focus: 'Entry text', ...place });

/** Types a key. A browser scrolls to a caret that is out of view, so no scrolling shows that it was in view. */
export const typeInView = async (page, text) => {
  await frames(page);
  const { scroll } = await placeIn(page);
  await page.keyboard.type(text);
  await frames(page);
  expect((await placeIn(page)).scroll).toBe(scroll);
};

export const frames = (page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame += 1)
      await new Promise(requestAnimationFrame);
  });

export const pressTimes = async (page, key, times) => {
  for (let count = 0; count < times; count += 1) await page.keyboard.press(key);
};

/** Types on a fresh page, and walks the caret back to `|`. */
export const startWriting = async (page, marked, options) => {
  await openApp(page, options);
  await button(page, 'Write').click();
  await expect(body(page)).toBeFocused();
  await page.keyboard.type(marked.replace('|', ''));
  await pressTimes(page, 'ArrowLeft', marked.split('|')[1].length);
};

const LONG = Array.from({ length: 200 }, (_, index) =>
  `Line ${index} of a long night, written slowly while the kettle cooled again.`.padEnd(
    73,
    '.',
  ),
).join('\n\n');

/** Scrolls to the middle of a 15,000-character draft and clicks there. */
export const startInLongEntry = async (page) => {
  await openApp(page, { drafts: [aDraft({ body: `${LONG}..` })] });
  await button(page, 'Write').click();
  await expect(body(page)).toBeFocused();
  await body(page).evaluate((field) =>
    field.scrollTo(0, field.scrollHeight / 2),
  );
  await body(page).click({ position: { x: 120, y: 90 } });
  await frames(page);
  return placeIn(page);
};

export const QUOTE = `> ${PROMPT.text}`;

export const inspire = async (page) => {
  await button(page, 'Inspiration').click();
  await expect(button(page, 'Close inspiration')).toBeVisible();
};

export const carry = async (page, text = PROMPT.text) => {
  if (!(await button(page, 'Close inspiration').isVisible()))
    await inspire(page);
  await button(page, text).click();
};

/** Checks that the caret's line, and the quote above it, lie within the field. */
export const expectQuestionInView = (page) =>
  expect
    .poll(() =>
      body(page).evaluate((field) => {
        const { value, selectionEnd } = field;
        const start = value.lastIndexOf('\n> ', selectionEnd) + 1;
        const end = value.indexOf('\n', start);
        const quote = field
          .createValueRange(start, end)
          .getBoundingClientRect();
        const lines = value.slice(end, selectionEnd).split('\n').length - 1;
        const caretBottom =
          quote.bottom + lines * parseFloat(getComputedStyle(field).lineHeight);
        const { top, bottom } = field.getBoundingClientRect();
        return { above: quote.top < top - 1, below: caretBottom > bottom + 1 };
      }),
    )
    .toEqual({ above: false, below: false });
