import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import {
  button,
  buttons,
  killApp,
  moveAppTo,
  openApp,
  press,
  sees,
  type,
  wait,
} from './support/app';
import { device } from './support/device';
import { disk } from './support/disk';
import { textOf, write, writeEntry } from './support/editor';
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

test('entries lie newest first under their cycles, with the writer’s own words', () => {
  expect(shown()).toBe('EDCBA');
  expect(buttons(/ – /)).toEqual([
    '7 Jan – 5 Feb 2027 3 entries',
    '9 Dec 2026 – 6 Jan 2027 1 entry',
    '9 Nov – 8 Dec 2026 1 entry',
  ]);
  expect(buttons(/^Day B/)).toEqual([
    'Day B Sanding the table. Sun 20 Dec · Waxing Gibbous · Taurus Calm',
  ]);
});

test('a heading, This cycle and Last cycle each filter to a cycle', async () => {
  await press(/^9 Nov/);
  expect(shown()).toBe('A');
  await choose('Dates', 'radio', 'This cycle');
  expect(shown()).toBe('EDC');
  await choose('Dates', 'radio', 'Last cycle');
  expect(shown()).toBe('B');
});

test('under an emotion filter a row names that emotion too', async () => {
  await choose('Emotion', 'checkbox', 'Hope');
  expect(buttons(/^Day B/)[0]).toMatch(/Calm Hope$/);
});

test('a preset left on past midnight moves on with the date', async () => {
  await choose('Dates', 'radio', 'Last 7 days');
  await moveAppTo('background');
  jest.setSystemTime(new Date('2027-01-24T00:10:00Z'));
  await moveAppTo('active');
  await wait();
  expect(shown()).toBe('E');
  await writeEntry('Day F');
  expect(shown()).toBe('FE');
});

test('a huge paste into Search is cut short', async () => {
  await type('Search', `rain ${'🌕'.repeat(500_000)}`);
  expect(textOf('Search')).toBe(`rain ${'🌕'.repeat(97)}`);
  expect(sees('Nothing matches')).toBe(true);
});

test('the count of results is spoken', async () => {
  await type('Search', 'rain');
  const [region] = screen.root.findAll(
    ({ props }) => props['aria-live'] && props.collapsable === false,
  );
  expect(within(region).getByText('2 entries')).toBeTruthy();
  if (Platform.OS === 'ios')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '2 entries',
    );
});

test('only the drafts near the screen are drawn, and an emptied one says what it is', async () => {
  await killApp();
  await openApp({
    url: '/journal',
    drafts: Array.from({ length: 300 }, () => aDraft({ body: '' })),
  });
  const rows = buttons(/^Draft/);
  expect(rows.length).toBeLessThan(40);
  expect(rows[0]).toContain('Undo brings it back');
});

test('Copy takes the emotions of an entry that has nothing else', async () => {
  const felt = anEntry({ body: ' ', emotions: feeling('calm', 'hope') });
  await killApp();
  await openApp({ url: `/entry/${felt.id}`, entries: [felt] });
  await press('Copy');
  expect(device.clipboard).toBe('Calm 3, Hope 3');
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
  expect(button('Done')).toBeDisabled();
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

  await press('Cancel');
  disk.before = null;
  await press('Delete');
  await press('Delete');
  expect(shown()).toBe('EDCB');
  expect(disk.drafts()).toEqual([]);
});
