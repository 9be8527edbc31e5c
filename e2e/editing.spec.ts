import { anEntry } from '../test/support/fixtures';
import { button, expect, starting, test } from './support/app';
import {
  body,
  carry,
  expectPlace,
  inspire,
  startWriting,
} from './support/editor';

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
