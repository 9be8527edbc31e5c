import {
  button,
  download,
  enterPin,
  expect,
  restoreFrom,
  starting,
  tab,
} from './app';

/** Each leg calls `look(name)` on every screen and state that it passes. */

const dialog = (page, name) => page.getByRole('dialog', { name, exact: true });
const isWide = (page) => page.viewportSize().width >= 700;

const closeSheet = async (page, name) => {
  await expect(dialog(page, name)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(dialog(page, name)).toBeHidden();
};

const arrive = async (page, look) => {
  for (const card of ['writing', 'wheel', 'privacy']) {
    await expect(button(page, 'Continue')).toBeVisible();
    await look(`guide-${card}`);
    await button(page, 'Continue').click();
  }
  await look('onboarding-location');
  await starting(page, 'Set location').click();
  await page.getByLabel('Search for a city').fill('lis');
  await expect(starting(page, 'Lisbon')).toBeVisible();
  await look('location');
  await starting(page, 'Lisbon').click();
  await button(page, 'Continue').click();
  await page.getByLabel('Birthday', { exact: true }).fill('1990-09-04');
  await expect(page.getByText('Virgo, from your birthday')).toBeVisible();
  await look('onboarding-signs');
  await button(page, 'Continue').click();
  await expect(button(page, 'Start free trial')).toBeVisible();
  await look('paywall');
  for (const name of ['Privacy', 'Terms']) {
    await button(page, name).click();
    await look(name.toLowerCase());
    await button(page, 'Back').click();
  }
  await button(page, 'Start free trial').click();

  await tab(page, 'Journal').click();
  await expect(page.getByText('Your first entry starts here')).toBeVisible();
  await look('journal-empty');
  await button(page, 'Recently deleted').click();
  await look('deleted-empty');
  await button(page, 'Back').click();
  await tab(page, 'Patterns').click();
  await look('patterns-empty');
  await tab(page, 'Home').click();
  await look('home');
  await button(page, 'Settings').click();
  await look('settings');
  await button(page, 'Load the sample journal').click();
  await expect(page.getByText(/entries added/)).toBeVisible();
  await page.clock.fastForward(5000);
  await button(page, 'Back').click();
};

const write = async (page, look) => {
  await button(page, 'Write').click();
  await button(page, 'Save').click();
  await look('editor-refused');
  await button(page, 'Date and time').click();
  await page.getByLabel('Title').fill('The bridge');
  await page
    .getByLabel('Entry text')
    .fill(
      'Stopped halfway across to watch the ferry turn. The Moon was already high over the water.\n\nTomorrow: ring the workshop.',
    );
  await page.keyboard.press('Control+Home');
  for (let step = 0; step < 89; step += 1)
    await page.keyboard.press('ArrowRight');
  await button(page, 'Emotions').click();
  await page.getByRole('checkbox', { name: 'Calm' }).click();
  await page.getByRole('checkbox', { name: 'Hope' }).click();
  await page.getByRole('radio', { name: 'Calm 4' }).click();
  await look('emotions');
  await button(page, 'Done').click();
  await button(page, 'Date and time').click();
  await look('date');
  await button(page, 'Date and time').click();
  await button(page, 'Inspiration').click();
  await tab(page, 'Reflections').click();
  await look('reflections');
  await tab(page, 'Sky').click();
  await look('sky');
  await tab(page, 'Past').click();
  await starting(page, 'One intention').click();
  await look('past');
  await tab(page, 'Prompts').click();
  await button(page, 'Read your answer').first().click();
  await look('earlier-answer');
  await starting(page, 'Hard days').click();
  await look('hard-days');
  await tab(page, 'Sky').click();
  await tab(page, 'Prompts').click();
  await look('inspiration');
  await starting(page, 'What can you do easily').click();
  await expect(page.getByLabel('Entry text')).toHaveValue(/easily/);
  await look('carried');
  await button(page, 'Undo').click();
  if (!isWide(page)) await button(page, 'Inspiration').click();
  await tab(page, 'Reflections').click();
  await starting(page, 'On the workbench').click();
  await expect(page.getByText('On the workbench · 1 of 4')).toBeVisible();
  await page.keyboard.type('The table, still.');
  await button(page, 'Next question').click();
  await look('reflection');
  await button(page, 'Close').click();
  await expect(page.getByText('Draft kept')).toBeVisible();
  await page.clock.fastForward(5000);
};

const read = async (page, look) => {
  await tab(page, 'Journal').click();
  await look('journal');
  await button(page, 'Dates').click();
  await look('dates');
  await page.getByLabel('To', { exact: true }).fill('2027-01-18');
  await page.getByLabel('From', { exact: true }).fill('2027-02-01');
  await look('dates-backward');
  await page.getByRole('radio', { name: 'Any date' }).click();
  await closeSheet(page, 'Dates');
  await button(page, 'Emotion').click();
  await look('filter');
  await closeSheet(page, 'Emotion');
  await page.getByLabel('Search').fill('zebra');
  await look('no-match');
  await page.getByLabel('Search').fill('rain');
  await look('search');
  await starting(page, 'The long way home').first().click();
  await look('entry');
  await starting(page, 'Last time at this phase').click();
  await look('entry-visited');
  await button(page, 'Edit').click();
  await page.getByLabel('Entry text').fill('Second thoughts.');
  await button(page, 'Close').click();
  await expect(page.getByText(/^Unsaved changes/)).toBeVisible();
  await look('entry-edited');
  await button(page, 'Edit').click();
  await expect(button(page, 'Start from the saved entry')).toBeVisible();
  await look('edit-resumed');
  await button(page, 'Close').click();
  await button(page, 'Delete').click();
  await look('delete');
  await button(dialog(page, 'Delete this entry?'), 'Delete').click();
  await button(page, 'Clear').click();
  await button(page, 'Recently deleted').click();
  await expect(button(page, 'Recover')).toHaveCount(2);
  await page.clock.fastForward(5000);
  await look('deleted');
  await button(page, 'Back').click();

  await tab(page, 'Patterns').click();
  await look('wheel');
  await button(page, 'Full Moon entries').click();
  await look('wheel-entries');
  if (!isWide(page)) await closeSheet(page, 'Full Moon');
  await tab(page, 'Insights').click();
  await look('insights');
  await page.getByText('Mood by Moon sign').scrollIntoViewIfNeeded();
  await look('moods');
};

const watchTheSky = async (page, look) => {
  await tab(page, 'Calendar').click();
  await look('calendar');
  await starting(page, 'Friday 15 January').click();
  await look('day');
  if (!isWide(page)) await closeSheet(page, 'Friday 15 January 2027');
  await tab(page, 'Year').click();
  await look('year');
  await page.clock.setSystemTime(new Date('2027-01-22T21:00:00Z'));
  await page.goto('/');
  await expect(starting(page, 'Review your intention')).toBeVisible();
  await look('home-review');
  await tab(page, 'Home').click();
  await button(page, 'All events').click();
  await page.getByRole('switch', { name: 'Full moons' }).click();
  await look('events');
  await button(page, 'Back').click();
};

const own = async (page, look) => {
  await button(page, 'Settings').click();
  const backup = await download(page, 'Back up journal');
  await look('settings-backup');
  await page.clock.fastForward(5000);
  await restoreFrom(page, backup);
  await expect(button(page, 'Merge')).toBeVisible();
  await look('restore');
  await button(page, 'Cancel').click();
  await page.evaluate(() =>
    localStorage.setItem('earthshine:draft:torn', '{"bo'),
  );
  await page.reload();
  await download(page, 'Export damaged text');
  await look('damage');
  await button(page, 'Let it go').click();
  await look('let-go');
  await button(page, 'Remove').click();
  await button(page, 'Set PIN').click();
  await look('set-pin');
  await enterPin(page, '2468');
  await enterPin(page, '2468');
  await expect(button(page, 'Change PIN')).toBeVisible();
  await page.reload();
  await enterPin(page, '1111');
  await expect(page.getByText('Wrong PIN')).toBeVisible();
  await look('lock');
  await button(page, 'Forgot PIN').click();
  await look('reset');
};

/** From a first launch through every screen. */
export const tour = async (page, look) => {
  for (const leg of [arrive, write, read, watchTheSky, own])
    await leg(page, look);
};
