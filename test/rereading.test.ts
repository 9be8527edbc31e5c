import { screen } from '@testing-library/react-native';

import { promptById } from '@/helpers/inspiration/quoted';

import {
  button,
  buttons,
  openApp,
  press,
  pressBack,
  resize,
  sees,
  type,
  wait,
} from './support/app';
import { anEntry, PROMPT } from './support/fixtures';

const night = (title, time, body = 'Dry.') =>
  anEntry({ title: `Night ${title}`, entryAt: `${time}:00:00+00:00`, body });

const entries = [
  night('A', '2026-11-21T21', `Rain.\n\n> ${PROMPT.text}\n\nBread.`),
  night('B', '2026-12-19T21'),
  night('C', '2026-12-21T21', 'Rain, and more rain.'),
  night('D', '2027-01-07T21'),
  night('E', '2027-01-18T20', `> ${PROMPT.text}\n\nThe table.`),
  night('F', '2027-01-18T21', 'Rain.'),
];

const openJournal = (options) =>
  openApp({ url: '/journal', entries, ...options });

/** The letter of the open entry. */
const open = () =>
  [...'ABCDEF'].find((letter) =>
    screen.queryByRole('heading', { name: `Night ${letter}` }),
  );

const readBackwards = async () => {
  let read = open();
  while (!button('Earlier').props.accessibilityState.disabled) {
    await press('Earlier');
    read += open();
  }
  return read;
};

describe('Earlier and Later follow', () => {
  test('the whole journal', async () => {
    await openJournal();
    await press(/^Night F/);
    expect(button('Later')).toBeDisabled();
    expect(await readBackwards()).toBe('FEDCBA');
    await press('Later');
    expect([open(), sees('5 of 6')]).toEqual(['B', true]);
  });

  test('a search’s results, with every match marked', async () => {
    await openJournal();
    await type('Search', 'rain');
    await press(/^Night C/);
    expect(sees('2 of 3 results')).toBe(true);
    expect(screen.getAllByTestId('match')).toHaveLength(2);
    expect(await readBackwards()).toBe('CA');
  });

  test('a day', async () => {
    await openJournal({ url: '/calendar' });
    await press(/^Monday 18 January/);
    await press(/^Night F/);
    expect(await readBackwards()).toBe('FE');
  });

  test('a list from the Wheel', async () => {
    await openJournal({ url: '/patterns' });
    await press('Waxing Gibbous entries');
    await press(/^Night F/);
    expect(await readBackwards()).toBe('FECBA');
  });
});

describe('Last time at this phase', () => {
  test('prefers the same prompt to a later cycle', async () => {
    await openJournal();
    await press(/^Night E/);
    expect(buttons(/^Last time/)).toEqual([
      'Last time at this phase 21 November · Night A',
    ]);
  });

  test.each([
    ['the Journal’s sheet', { url: '/journal' }],
    ['a link’s sheet', { url: `/entry/${entries[5].id}` }],
    ['a pane', { url: '/journal', width: 1024 }],
  ])(
    'goes by the nearest angle, and Back returns in %s, also after the Editor',
    async (_, options) => {
      await openJournal(options);
      if (!open()) await press(/^Night F/);
      await press(/^Last time/);
      await press(/^Last time/);
      expect([open(), buttons(/^Last time/)]).toEqual(['A', []]);
      await press('Back');
      expect(open()).toBe('B');
      await press('Edit');
      await press('Close');
      await pressBack();
      expect([open(), buttons('Back')]).toEqual(['F', []]);
    },
  );
});

describe('on a tablet', () => {
  beforeEach(() => openJournal({ width: 1024 }));

  test('the pane starts at the latest entry, follows the search and clears when nothing matches', async () => {
    expect(open()).toBe('F');
    await press(/^Night C/);
    await type('Search', 'rain');
    expect(open()).toBe('C');
    await type('Search', 'bread');
    expect(open()).toBe('A');
    await type('Search', 'zebra');
    expect(open()).toBeUndefined();
  });

  test('folding and unfolding keep the open entry', async () => {
    await press(/^Night C/);
    await resize(390);
    await wait();
    expect(open()).toBe('C');
    await press('Earlier');
    await resize(1024);
    await wait(500);
    expect([open(), buttons('Close')]).toEqual(['B', []]);
  });
});

describe('an entry', () => {
  const read = (fields) => {
    const entry = anEntry(fields);
    return openApp({ url: `/entry/${entry.id}`, entries: [entry] });
  };

  test('gives its day of the cycle and the Moon’s distance', async () => {
    await read();
    expect(sees(/^Day 12 of the cycle · 365,35\d km$/)).toBe(true);
  });

  test.each([
    ['2026-08-12T21:00:00+01:00', 'Total solar eclipse', true],
    ['2026-12-14T22:00:00+00:00', 'Peak of the Geminids', true],
    ['2026-12-21T08:00:00+00:00', 'December solstice', true],
    ['2026-12-21T23:00:00+13:00', 'December solstice', false],
    ['2026-12-22T23:00:00+13:00', 'December solstice', true],
  ])('of %s names %s: %s', async (entryAt, name, isNamed) => {
    await read({ entryAt });
    expect(sees(name)).toBe(isNamed);
  });

  test('gives each paragraph its own direction', async () => {
    await read({ body: 'ראיתי את הירח.\n\nThen I went inside.' });
    expect(screen.getByText('ראיתי את הירח.')).toHaveStyle({
      writingDirection: 'rtl',
    });
    expect(screen.getByText('Then I went inside.')).toHaveStyle({
      writingDirection: 'ltr',
    });
  });
});

describe('a reflection', () => {
  const { steps } = promptById('reflection-smallest-step');
  const body = steps
    .map((step, index) => `> ${step}\n\n${index === 1 ? 'Open the tin.' : ''}`)
    .join('\n\n');
  beforeEach(() =>
    openJournal({ entries: [night('A', '2027-01-10T21', body)] }),
  );

  test('is found by its name, and folds its unanswered steps away', async () => {
    await type('Search', '"smallest step"');
    expect(screen.getByTestId('match')).toHaveTextContent('smallest step');
    await press(/^Night A/);
    expect(sees('The smallest step')).toBe(true);
    expect(steps.map((step) => sees(step))).toEqual([
      false,
      true,
      false,
      false,
    ]);
    await press('3 unanswered questions');
    expect(steps.every((step) => sees(step))).toBe(true);
  });

  test('unfolds for a match in an unanswered step', async () => {
    await type('Search', 'silly');
    await press(/^Night A/);
    expect(screen.getByTestId('match')).toHaveTextContent('silly');
  });
});
