import { aDraft, anEntry } from '../test/support/fixtures';
import { button, expect, openApp, starting, test } from './support/app';
import {
  body,
  carry,
  expectPlace,
  inspire,
  pressTimes,
  QUOTE,
  startWriting,
} from './support/editor';

const UNDO = 'ControlOrMeta+z';
const REDO = 'ControlOrMeta+Shift+z';

test('the undo keys step through a carry and the typing before it, and the draft follows', async ({
  page,
}) => {
  await startWriting(page, 'One.| Two.');
  await carry(page);
  await page.keyboard.press(UNDO);
  await expect(body(page)).toHaveValue('One. Two.');
  await expect(button(page, 'Undo')).toBeHidden();
  await page.keyboard.press(UNDO);
  await expect(body(page)).toHaveValue('');

  await pressTimes(page, REDO, 2);
  await page.reload();
  await expect(body(page)).toHaveValue(`One.\n\n${QUOTE}\n\n\n\n Two.`);
});

test('the undo keys never take away the text that the page opened with', async ({
  page,
}) => {
  await openApp(page, { drafts: [aDraft({ body: 'From before.' })] });
  await button(page, 'Write').click();
  await carry(page);
  await pressTimes(page, UNDO, 3);
  await expect(body(page)).toHaveValue('From before.');
});

test('markup in a carried entry stays text', async ({ page }) => {
  const wish = 'Learn <img src="/none"> &amp; </textarea><b>more</b> 🌒';
  await startWriting(page, 'One.|', {
    now: '2027-01-22T21:00:00Z',
    entries: [anEntry({ entryAt: '2027-01-07T08:00:00+00:00', body: wish })],
  });
  await inspire(page);
  await starting(page, 'Learn').click();
  const text = `One.\n\n> At the New Moon, 7 January 2027, I wrote: “${wish}”\n\n|`;
  await expectPlace(page, { text });

  // Only an edit that went in whole can be undone and done again.
  await page.keyboard.press(UNDO);
  await expect(body(page)).toHaveValue('One.');
  await page.keyboard.press(REDO);
  await expectPlace(page, { text });
});

test('Undo shows at once while the sheet is open again', async ({ page }) => {
  await startWriting(page, 'One.| Two.');
  await carry(page);
  await inspire(page);
  await button(page, 'Undo').click();
  await expect(body(page)).toHaveValue('One. Two.');
  await button(page, 'Close inspiration').click();
  await expectPlace(page, { text: 'One.| Two.' });
});
