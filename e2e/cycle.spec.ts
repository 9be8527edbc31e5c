import { SAMPLE_CYCLES } from '../dev/sample/cycles';
import { SAMPLE_TEXTS } from '../dev/sample/texts';
import {
  button,
  expect,
  expectAccessible,
  openApp,
  setVisibility,
  starting,
  tab,
  test,
} from './support/app';
import { body, frames } from './support/editor';

const { intention, review } = SAMPLE_CYCLES[1];
const INTENTION = intention[3];

/** About 150 words in three paragraphs. */
const anEvening = (phase) =>
  [0, 1, 2]
    .map((next) => SAMPLE_TEXTS[phase + next].map(([, text]) => text).join(' '))
    .join('\n\n');

const returnAt = async (page, time) => {
  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime(new Date(time));
  await setVisibility(page, 'visible');
};

const startEntry = async (page, opener = 'Write$') => {
  await starting(page, opener).click();
  await expect(body(page)).toBeFocused();
};

const save = async (page) => {
  await button(page, 'Save').click();
  await expect(body(page)).toBeHidden();
};

const writeEvening = async (page, title, phase) => {
  await startEntry(page);
  await page.keyboard.insertText(anEvening(phase));
  await page.getByLabel('Title').fill(title);
};

const inspiration = async (page, segment) => {
  await button(page, 'Inspiration').click();
  await tab(page, segment).click();
};

const carryReflection = async (page, name) => {
  await startEntry(page);
  await inspiration(page, 'Reflections');
  await starting(page, name).click();
  await expect(body(page)).toHaveValue(/^> /);
  await expect(body(page)).toBeFocused();
};

test('a cycle, from its intention to reading it back', async ({ page }) => {
  test.slow();

  await test.step('sets an intention at the New Moon', async () => {
    await openApp(page, { now: '2027-01-07T21:00:00Z' });
    await expect(button(page, 'Set an intention')).toBeVisible();
    await carryReflection(page, 'One intention');
    for (const answer of intention) {
      await page.keyboard.type(answer, { delay: 5 });
      if (answer !== INTENTION) await button(page, 'Next question').click();
      await frames(page);
    }
    await save(page);
    await expect(starting(page, 'Your intention')).toContainText('7 January');
    await expect(page.getByText(INTENTION)).toBeHidden();
  });

  await test.step('writes, misses a night and catches up', async () => {
    await returnAt(page, '2027-01-15T21:30:00Z');
    await writeEvening(page, 'Halfway', 2);
    await save(page);
    await returnAt(page, '2027-01-17T08:30:00Z');
    await writeEvening(page, 'Saturday', 3);
    await button(page, 'Date and time').click();
    await button(page, 'Last night').click();
    await save(page);
  });

  await test.step('reviews the intention at the Full Moon', async () => {
    await returnAt(page, '2027-01-22T22:00:00Z');
    await startEntry(page, 'Review your intention');
    await page.keyboard.insertText(review);
    await expect(body(page)).toHaveValue(
      `> My intention on 7 January 2027: “${INTENTION}” What has become of it so far?\n\n${review}`,
    );
    await save(page);
    await expect(starting(page, 'Your intention')).toBeVisible();
    await expectAccessible(page, 'Home');
  });

  await test.step('closes the month without leaving the Editor', async () => {
    await returnAt(page, '2027-02-03T21:00:00Z');
    await carryReflection(page, 'Closing the month');
    await inspiration(page, 'Past');
    await expect(starting(page, INTENTION)).toBeVisible();
    await starting(page, 'Two Sundays').click();
    await expectAccessible(page, 'Past');
    await starting(page, 'I took notes').click();
    await expect(body(page)).toHaveValue(
      /remember\?\n\n> On 22 January 2027 I wrote: “I took notes .* packed\.”/,
    );
    await expect(body(page)).toBeFocused();
    await page.keyboard.insertText('A kettle and a dictionary, it turns out.');
    await save(page);
  });

  await test.step('rereads the cycle at one tap an entry', async () => {
    await tab(page, 'Journal').click();
    const heading = starting(page, '7 Jan – 5 Feb 2027');
    await expect(heading).toContainText(`5 entries${INTENTION}`);
    await heading.click();
    await starting(page, 'One intention').click();
    const sheet = page.getByRole('dialog', { name: 'Entry' });
    await expect(sheet).toContainText('Day 1 of the cycle');
    await button(page, 'Later').hover();
    for (const day of [9, 10, 16, 28]) {
      // The thumb stays where it is.
      await page.mouse.down();
      await page.mouse.up();
      await expect(sheet).toContainText(`Day ${day} of the cycle`);
    }
    await expect(button(page, 'Later')).toBeDisabled();
    await expect(button(page, '3 unanswered questions')).toBeVisible();
    await expectAccessible(page, 'Entry');
  });
});
