import { readFileSync } from 'node:fs';

import { expect, test as base } from '@playwright/test';

import { storedJournal, TONIGHT } from '../../test/support/fixtures';

/** Every test fails on a console error or on a request that leaves localhost. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(String(error)));
    page.on('console', (message) => {
      // The browser asks for the tab's icon by itself, also while a test has it offline.
      const isBrowsers = message.location().url.endsWith('/favicon.ico');
      if (message.type() === 'error' && !isBrowsers)
        faults.push(message.text());
    });
    page.on('request', (request) => {
      if (!/^(data:|(blob:)?http:\/\/localhost:)/.test(request.url()))
        faults.push(`Request to ${request.url()}`);
    });
    await run(page);
    expect(faults).toEqual([]);
  },
});

export { expect };

export const NARROW = { width: 320, height: 568 };
export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1024, height: 768 };

/** Opens the app for a subscriber, with the clock running from `now`; takes `storedJournal`'s options too. */
export const openApp = async (
  page,
  { url = '/', now = TONIGHT, ...stored } = {},
) => {
  await page.clock.install({ time: new Date(now) });
  await page.addInitScript((values) => {
    if (sessionStorage.getItem('filled')) return;
    sessionStorage.setItem('filled', 'yes');
    Object.entries(values).forEach(([key, text]) =>
      localStorage.setItem(key, text),
    );
  }, storedJournal(stored));
  await page.goto(url);
};

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });
export const tab = (scope, name) =>
  scope.getByRole('tab', { name, exact: true });

export const starting = (scope, name) =>
  scope.getByRole('button', { name: new RegExp(`^${name}`) });

/** Taps one spot several times, as fast as a thumb does, whatever comes to lie there. */
export const tapTimes = async (control, times, gap = 130) => {
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const session = await control.page().context().newCDPSession(control.page());
  const touch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const sent = [];
  // Nothing waits for the app, as a thumb does not.
  for (let count = 0; count < times; count += 1) {
    sent.push(
      touch('touchStart', [{ x: x + width / 2 + count, y: y + height / 2 }]),
      touch('touchEnd', []),
    );
    await new Promise((resolve) => setTimeout(resolve, gap));
  }
  await Promise.all(sent);
};

/** The text of the file that a button gives. */
export const download = async (page, name) => {
  const file = page.waitForEvent('download');
  await starting(page, name).click();
  return readFileSync(await (await file).path(), 'utf8');
};

export const restoreFrom = async (page, text) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Restore from backup').click();
  await (
    await chooser
  ).setFiles({
    name: 'backup.json',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
};

export const enterPin = async (page, pin) => {
  for (const key of [...pin, 'Enter']) await button(page, key).click();
};

/** The decoded values whose keys start with the prefix. */
export const readStored = (page, prefix) =>
  page.evaluate(
    (start) =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(start))
        .map((key) => JSON.parse(localStorage[key]).value),
    prefix,
  );

/** 'hidden' or 'visible', as when the person switches tabs. */
export const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** Checks what is on screen against WCAG 2.1 AA. */
export const expectAccessible = async (page, screen) => {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] }),
  );
  expect
    .soft(
      violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      ),
      screen,
    )
    .toEqual([]);
};
