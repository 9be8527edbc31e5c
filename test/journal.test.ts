import { screen } from '@testing-library/react-native';

import {
  button,
  buttons,
  killApp,
  openApp,
  press,
  sees,
  type,
} from './support/app';
import { device } from './support/device';
import { disk } from './support/disk';
import { textOf, write } from './support/editor';
import { aDraft, anEntry, feeling } from './support/fixtures';
import { pick } from './support/pickers';

const entry = (title, day, body, ...emotions) =>
  anEntry({
    title: `Day ${title}`,
    entryAt: `${day}T21:00:00+00:00`,
    body,
    emotions: feeling(...emotions),
  });

const entries = [
  entry(
    'B',
    '2026-12-20',
    '> A carried question?\n\nSanding the table.',
    'calm',
    'hope',
  ),
  entry('D', '2027-01-17', 'Rain at the café. It’s late.', 'joy'),
  entry('A', '2026-11-21', 'Straße in the rain.', 'anger'),
  entry(
    'E',
    '2027-01-18',
    `${'Nothing much happened. '.repeat(40)}Then a heron landed.`,
  ),
  entry('C', '2027-01-07', '満月 is far off.', 'hope'),
];
const shown = () =>
  buttons(/^Day/)
    .map((text) => text[4])
    .join('');

const choose = async (filter, role, ...names) => {
  await press(new RegExp(`^${filter}`));
  for (const name of names) await press(name, role);
  await press('Done');
};

beforeEach(() => openApp({ url: '/journal', entries }));

test('entries lie newest first under their months, with the writer’s own words', () => {
  expect(shown()).toBe('EDCBA');
  expect(
    screen
      .getAllByRole('heading', { name: /20\d\d/ })
      .map(({ props }) => props.children),
  ).toEqual(['January 2027', 'December 2026', 'November 2026']);
  expect(buttons(/^Day B/)).toEqual([
    'Day B Sanding the table. Sun 20 · Waxing Gibbous · Taurus Calm',
  ]);
});

test('search ignores case, accents, quotes and word order, as it narrows and widens', async () => {
  for (const [query, found] of [
    ['ra', 'DA'],
    ['rain CAFE', 'D'],
    ['rain', 'DA'],
    ["late it's", 'D'],
    ['strasse', 'A'],
    ['満', 'C'],
    ['.*', ''],
    ['day c 満月', 'C'],
    ['  ', 'EDCBA'],
  ]) {
    await type('Search', query);
    expect([
      query,
      buttons(/Day/)
        .map((text) => text.replace(/\s/g, '')[3])
        .join(''),
    ]).toEqual([query, found]);
  }
});

test('a match deep in an entry is brought into the excerpt and highlighted', async () => {
  await type('Search', 'HERON');
  expect(button(/^Day E/)).toHaveTextContent(/….{0,25}heron landed/);
  expect(screen.getByTestId('match')).toHaveTextContent('heron');
});

test('values of one filter are OR, filters are AND, and one tap clears them', async () => {
  await choose('Emotion', 'checkbox', 'Hope', 'Anger');
  expect(shown()).toBe('CBA');
  await choose('Phase', 'checkbox', 'Waxing Gibbous');
  expect(shown()).toBe('BA');
  await choose('Sign', 'checkbox', 'Taurus');
  expect(shown()).toBe('B');
  await choose('Dates', 'radio', 'Last 7 days');
  expect(sees('Nothing matches')).toBe(true);

  await press('Clear');
  expect(shown()).toBe('EDCBA');
});

test('a custom range includes both ends, and a backward one is refused', async () => {
  await press('Dates');
  await pick('From', '2026-12-20T12:00');
  await pick('To', '2026-12-01T12:00');
  expect(sees('Choose a first day before the last.')).toBe(true);
  await pick('To', '2027-01-07T12:00');
  await press('Done');
  expect(shown()).toBe('CB');
});

test('the search survives an edit, and its results follow it', async () => {
  await type('Search', 'rain');
  await press(/^Day D/);
  await press('Edit');
  await write('Dry after all.');
  await press('Save');
  await press('Close');

  expect(textOf('Search')).toBe('rain');
  expect(shown()).toBe('A');
});

test('“Last time at this phase” passes over this cycle and leads back a cycle at a time', async () => {
  await press(/^Day E/);
  await press(/20 December · Day B/);
  expect(sees('A carried question?')).toBe(true);
  await press(/21 November · Day A/);
  expect(buttons(/^Last time/)).toEqual([]);
});

test('Copy takes the title and the text', async () => {
  await press(/^Day A/);
  await press('Copy');
  expect(device.clipboard).toBe('Day A\n\nStraße in the rain.');
});

test('Delete asks first, reports a failure, and takes the entry’s draft with it', async () => {
  await killApp();
  await openApp({
    url: '/journal',
    drafts: [aDraft({ ...entries[2], title: 'Changed', isEdit: true })],
  });
  await press(/^Day A/);
  await press('Delete');
  await press('Cancel');
  disk.fail('setItem');
  await press('Delete');
  await press('Delete');
  expect(sees(/could not be deleted/)).toBe(true);
  expect(disk.entries()).toHaveLength(5);

  disk.before = null;
  await press('Delete');
  await press('Delete');
  expect(shown()).toBe('EDCB');
  expect(disk.drafts()).toEqual([]);
});
