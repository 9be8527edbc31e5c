import { screen, within } from '@testing-library/react-native';

import { DAY, HOUR } from '@/helpers/time/wallTime';

import {
  button,
  buttons,
  moveAppTo,
  openApp,
  press,
  sees,
  type,
  wait,
} from './support/app';
import { device } from './support/device';
import { disk } from './support/disk';
import { LISBON } from './support/fixtures';
import { pick } from './support/pickers';

const DENVER = {
  name: 'Denver',
  lat: 39.74,
  lon: -104.98,
  tz: 'America/Denver',
  source: 'manual',
};
const TROMSO = {
  name: 'Tromsø',
  lat: 69.65,
  lon: 18.96,
  tz: 'Europe/Oslo',
  source: 'manual',
};

const HIDDEN = { includeHiddenElements: true };
const preferences = () => disk.read('earthshine:preferences')[0];
const course = (body) =>
  screen.getByLabelText(new RegExp(`^${body}: `)).props['aria-label'];
const signCard = () =>
  within(screen.getByLabelText('Today’s prompt'))
    .getAllByText(/./)
    .map(({ props }) => props.children);

const chooseCity = async (current, query, result) => {
  await press(current);
  await type('Search for a city', query);
  await press(result);
};

test('Home gives the Moon’s figures, rise and set times and the next two events', async () => {
  await openApp({ settings: { location: LISBON } });
  expect(
    [
      '82%',
      'Gemini',
      '365,354 km',
      'Fri 22 Jan, 12:18',
      'Fri 29 Jan, 10:56',
    ].filter(sees),
  ).toHaveLength(5);
  expect(course('Sun')).toBe('Sun: rises 07:52  sets 17:42');
  expect(buttons('Write about this')).toHaveLength(3);
  expect(sees(/Europe\/Lisbon time/)).toBe(false);
});

test('a Moon that sets before it rises is up at both ends of the timeline', async () => {
  await openApp({ settings: { location: LISBON } });
  const [morning, evening] = screen
    .getAllByTestId('Moon up', HIDDEN)
    .map(({ props }) => props);
  expect(course('Moon')).toBe('Moon: sets 03:47  rises 13:14');
  expect(parseFloat(morning.x)).toBe(0);
  expect(parseFloat(evening.x) + parseFloat(evening.width)).toBeCloseTo(100);
});

test('Denver has no moonrise on 4 November 2015 and has one on the 5th, in its own zone', async () => {
  await openApp({
    now: '2015-11-05T03:00:00Z',
    settings: { location: DENVER },
  });
  expect(course('Moon')).toMatch(/^Moon: sets 13:\d\d {2}Does not rise today$/);
  expect(sees('Wed 4 Nov, in America/Denver time')).toBe(true);

  await press('Calendar', 'tab');
  await press(/^Thursday 5 November/);
  expect(course('Moon')).toMatch(/^Moon: rises 00:\d\d {2}sets/);
});

test.each([
  ['2025-06-21T12:00:00Z', 'Sun: Does not rise today. Up all day'],
  ['2025-12-21T12:00:00Z', 'Sun: Does not rise today'],
])('a polar day on %s says so', async (now, words) => {
  await openApp({ now, settings: { location: TROMSO } });
  expect(course('Sun')).toBe(words);
});

test('Home turns over at midnight and on return, and its prompt holds still in between', async () => {
  await openApp();
  const card = signCard();
  await wait(2 * HOUR);
  await wait(60_000);
  expect(signCard()).toEqual(card);
  await wait(HOUR);
  await wait(60_000);
  expect(sees('Tuesday 19 January')).toBe(true);
  expect(signCard()).not.toEqual(card);

  await moveAppTo('background');
  jest.setSystemTime(Date.now() + 3 * DAY);
  await moveAppTo('active');
  expect(screen.getByRole('heading', { name: 'Full Moon' })).toBeOnTheScreen();
});

test('from London to Sydney every Moon turns round, and the phase keeps its name', async () => {
  const facing = () =>
    new Set(
      screen
        .getAllByTestId('moon', HIDDEN)
        .map(({ props }) => Math.round(props.matrix?.[0] ?? 1)),
    );
  await openApp({ now: '2027-01-15T20:35:00Z' });
  await chooseCity(/^Set location/, 'london', 'England, United Kingdom');
  await press('Calendar', 'tab');
  expect(facing()).toEqual(new Set([1]));

  await press('Home', 'tab');
  await press('Settings');
  await chooseCity(/^London/, 'SYDNEY aus', 'New South Wales, Australia');
  await press('Back');
  expect(facing()).toEqual(new Set([-1]));
  expect(
    screen.getByRole('heading', { name: 'First Quarter' }),
  ).toBeOnTheScreen();
  expect(disk.read('earthshine:snapshot')[0].isSouthern).toBe(true);
});

test('the device’s position is asked for on a tap, and named after the nearest city', async () => {
  device.position = { latitude: 64.14321, longitude: -21.90123 };
  await openApp();
  await press(/^Set location/);
  expect(device.locationQuestions).toBe(0);
  await press('Use my location');

  expect(preferences().settings.location).toEqual({
    name: 'Reykjavík',
    lat: 64.14,
    lon: -21.9,
    tz: 'Atlantic/Reykjavik',
    source: 'device',
  });
});

test.each([
  [false, /not allowed to use your location/],
  [true, /position could not be found/],
])(
  'with permission %s and no fix, it says so and offers the list',
  async (isAllowed, message) => {
    device.allowsLocation = isAllowed;
    await openApp();
    await press(/^Set location/);
    await press('Use my location');
    await wait(15_000);

    expect(sees(message)).toBe(true);
    await type('Search for a city', 'sao paulo');
    expect(buttons(/^São Paulo/)[0]).toBe('São Paulo São Paulo, Brazil');
  },
);

test('a birthday gives both signs, a choice by hand wins, and clearing it goes back', async () => {
  await openApp({ url: '/settings' });
  await pick('Birthday', '1990-01-26T12:00');
  await pick('Birthday', '2027-01-19T12:00');
  expect(sees('A birthday cannot be in the future.')).toBe(true);
  expect(preferences().profile.birthday).toBe('1990-01-26');

  await press(/^Western sign/);
  await press('Leo', 'radio');
  await press(/^Chinese sign/);
  await press('Ox', 'radio');
  await press(/^Chinese sign/);
  await press('Clear my choice');
  await press('Back');
  expect(signCard()[0]).toBe('Leo and Snake, with the Moon in Gemini');
});

test('the Calendar marks the one day of each exact quarter, and days with events', async () => {
  await openApp({ url: '/calendar' });
  expect(buttons(/exact/)).toEqual(['7', '15', '22', '29']);
  await press('Next month');
  expect(buttons(/eclipse/)).toEqual(['6', '20']);
});

test('the Calendar reaches 1900 and 2100, stops there, and comes back to today', async () => {
  const goTo = async (year) => {
    if (!sees('Go to a year')) await press(/go to a year/);
    await type('Year', year);
    await press('Go');
  };
  await openApp({ url: '/calendar', settings: { location: LISBON } });
  await goTo('1899');
  expect(sees('Enter a year from 1900 to 2100.')).toBe(true);
  await goTo('1900');
  expect(button('Previous month')).toBeDisabled();
  await press(/^Monday 1 January, exact New Moon/);
  expect(course('Sun')).toMatch(/rises 07:\d\d/);
  await press('Close');

  await goTo('2100');
  await press('Year', 'tab');
  expect(screen.getAllByText('Full Moon')).toHaveLength(12);
  await press(/^December/);
  expect(button('Next month')).toBeDisabled();
  await press('Today');
  expect(button(/today/)).toHaveTextContent('18');
});

test('Events lists showers with their window and rate, and the season of the hemisphere', async () => {
  await openApp({
    url: '/events',
    settings: { location: { ...LISBON, lat: -33.9 } },
  });
  expect(screen.getByLabelText('Perseids')).toHaveTextContent(
    /Peak Fri 13 Aug 2027.*Active 17 Jul to 24 Aug. Up to 100 meteors/,
  );
  expect(screen.getByLabelText('June solstice')).toHaveTextContent(
    /Winter begins in the southern/,
  );
  expect(screen.getByLabelText('Total solar eclipse')).toHaveTextContent(
    /Mon 2 Aug 2027.*whole world/,
  );
});
