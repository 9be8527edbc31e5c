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
import { disk } from './support/disk';
import { anEntry, LISBON } from './support/fixtures';
import { pick } from './support/pickers';
import { zoneSetting } from './support/zone';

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
  expect(sees('Rise and set on Wed 4 Nov, in America/Denver time')).toBe(true);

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
  await chooseCity(/^Set location/, 'london uk', 'London');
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

test('a birthday gives both signs, a choice by hand wins, and clearing it goes back', async () => {
  await openApp({ url: '/settings' });
  await pick('Birthday', '1990-01-26T12:00');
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

const event = (name) => screen.queryByLabelText(name);

test('the Geminids stay on Home through their night', async () => {
  zoneSetting.name = 'America/New_York';
  await openApp({ now: '2027-12-14T19:00-05:00' });
  expect(event('Geminids')).toHaveTextContent(/Peak today, 1\d:\d\d/);

  for (const [clock, isShown] of [
    ['03:59', true],
    ['04:00', false],
  ]) {
    jest.setSystemTime(new Date(`2027-12-15T${clock}-05:00`));
    await moveAppTo('active');
    expect(sees(/Peak yesterday/)).toBe(isShown);
  }
});

test.each([
  ['2028-12-31T17:00Z', ['Full Moon', 'Total lunar eclipse']],
  ['2026-08-13T01:00Z', ['New Moon', 'Total solar eclipse', 'Perseids']],
])('at %s Home has all of %j', async (now, names) => {
  await openApp({ now });
  expect(names.filter(event)).toEqual(names);
});

test('Events keeps a shower while it is active, and has its toggles last', async () => {
  await openApp({ url: '/events', now: '2027-08-24T23:30+01:00' });
  expect(sees(/Peak Fri 13 Aug 2027/)).toBe(true);
  expect(
    screen.getAllByRole('heading').map(({ props }) => props.children),
  ).toEqual(['Events', 'The year ahead', 'Notifications']);

  jest.setSystemTime(Date.now() + 5 * HOUR);
  await moveAppTo('active');
  expect(sees(/Peak Fri 13 Aug 2027/)).toBe(false);
});

test('with the phone in Los Angeles and the city Tokyo, each time names its zone', async () => {
  zoneSetting.name = 'America/Los_Angeles';
  await openApp({
    url: '/calendar',
    now: '2027-01-20T12:00-08:00',
    settings: {
      location: { ...LISBON, lat: 35.69, lon: 139.69, tz: 'Asia/Tokyo' },
    },
  });
  await press(/^Friday 22 January/);
  expect(sees('Rise and set on Fri 22 Jan, in Asia/Tokyo time')).toBe(true);
  expect(sees('Fri 22 Jan, 04:18, America/Los Angeles time')).toBe(true);
});

test.each([
  ['2027-01-07T12:24Z', 'New Moon', /^Exactly new in 8 h/],
  ['2027-01-15T12:00Z', 'First Quarter', /^Exactly half lit in 8 h/],
  ['2027-01-22T21:00Z', 'Full Moon', /^Last Quarter in 6 d 13 h/],
])('at %s the countdown agrees with “%s”', async (now, name, countdown) => {
  await openApp({ now });
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  expect(sees(countdown)).toBe(true);
});

test('a full moon in Year opens its day, over the year', async () => {
  await openApp({ url: '/calendar' });
  await press('Year', 'tab');
  await press(/^Tue 17 Aug/);
  expect(sees('Tuesday 17 August 2027')).toBe(true);

  await press('Close');
  expect(screen.getByRole('tab', { name: 'Year' })).toBeSelected();
});

test('only a day up to today can be written for', async () => {
  await openApp({ url: '/calendar', width: 1024 });
  expect(buttons('Write for this day')).toHaveLength(1);
  await press(/^Tuesday 19 January/);
  expect(buttons('Write for this day')).toEqual([]);

  await press(/^Saturday 16 January/);
  await press('Write for this day');
  expect(screen).toHavePathname('/editor');
  expect(screen.getSearchParams().day).toBe('2027-01-16');
});

test('a stored zone that the tables lack asks for the location again', async () => {
  await openApp({ settings: { location: { ...LISBON, tz: 'Mars/Olympus' } } });
  expect(buttons(/^Set location/)).toHaveLength(1);
});

test('Earlier and Later keep to the day that an entry was opened from', async () => {
  const entries = ['15T21', '16T09', '16T21', '17T21'].map((time) =>
    anEntry({ title: time, entryAt: `2027-01-${time}:00:00+00:00` }),
  );
  await openApp({ url: '/calendar', entries });
  await press(/^Saturday 16 January/);
  await press(/^16T21/);
  expect(button('Later')).toBeDisabled();
  await press('Earlier');
  expect(sees('16T09')).toBe(true);
  expect(button('Earlier')).toBeDisabled();
});
