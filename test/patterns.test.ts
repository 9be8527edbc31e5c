import { fireEvent, screen } from '@testing-library/react-native';

import {
  button,
  buttons,
  openApp,
  press,
  resize,
  sees,
  wait,
} from './support/app';
import { aDraft, anEntry, entriesAt, feeling } from './support/fixtures';
import { dotsOnWheel } from './support/wheel';

const chartWidth = () =>
  screen.UNSAFE_getByProps({ viewBox: '-1000 -1000 2000 2000' }).props.width;

/** Touches the Wheel at an angle from New, and a share of the way to its rim. */
const touch = async (gesture, angle, share) => {
  const wheel = screen.getByLabelText(/^Lunar wheel/);
  const radius = chartWidth() / 2;
  const radians = (angle * Math.PI) / 180;
  fireEvent(wheel, 'pressIn', {
    nativeEvent: {
      locationX: radius * (1 + share * Math.sin(radians)),
      locationY: radius * (1 - share * Math.cos(radians)),
    },
  });
  fireEvent(wheel, gesture);
  await wait();
};

/** Newest first. */
const atAngles = (...angles) =>
  angles.map((phaseAngle, index) => ({
    ...anEntry({
      title: `At ${phaseAngle}`,
      entryAt: `2026-12-20T20:${59 - index}:00+00:00`,
      body: 'x',
    }),
    phaseAngle,
  }));
const listed = () =>
  buttons(/^At \d/).map((text) => Number(text.split(' ')[1]));

const openInsights = async (entries, drafts = []) => {
  await openApp({ url: '/patterns', entries, drafts });
  await press('Insights', 'tab');
};

test('a tap opens the nearest entry, with the newest outermost', async () => {
  await openApp({ url: '/patterns', entries: atAngles(90, 91), width: 1024 });
  await touch('press', 88, 0.95);
  expect(sees('At 90')).toBe(true);
  await touch('press', 90, 0.4);
  expect(sees('At 91')).toBe(true);
  await touch('press', 270, 0.9);
  expect(sees('At 91')).toBe(true);
});

test('folding keeps the open entry', async () => {
  await openApp({ url: '/patterns', entries: atAngles(90), width: 1024 });
  await touch('press', 90, 0.95);
  await resize(390);

  expect(sees('At 90')).toBe(true);
});

test('a tap where dots overlap lists the entries behind the point', async () => {
  await openApp({
    url: '/patterns',
    entries: atAngles(90, 91, ...Array(20).fill(200)),
  });
  await touch('press', 90, 0.93);
  expect(listed()).toEqual([90, 91]);
});

test('a long press at 355° lists what lies within 15°, across 0°', async () => {
  await openApp({ url: '/patterns', entries: atAngles(5, 341, 11, 339, 175) });
  await touch('longPress', 355, 0.6);
  expect(listed()).toEqual([5, 341]);
});

test('time frames and each sector’s Moon choose entries', async () => {
  await openApp({ url: '/patterns', entries: entriesAt('Full', 20, 'joy') });
  for (const [frame, joy] of [
    ['1 y', 12],
    ['30 d', 1],
    ['All', 20],
    ['90 d', 3],
  ]) {
    await press(frame, 'radio');
    expect(dotsOnWheel()).toEqual({ joy });
  }
  await press('Full Moon entries');
  expect(buttons(/A quiet day/)).toHaveLength(3);
});

test('a card gives its count, label, both shares and cycles, and opens its entries', async () => {
  await openInsights([
    ...entriesAt('Waxing Gibbous', 12, 'calm'),
    ...entriesAt('Waxing Gibbous', 28),
    ...entriesAt('New', 60),
  ]);
  expect(buttons(/recorded most/)).toEqual([
    'Calm recorded most around Waxing Gibbous 12 of 40 entries stronger 30% at this phase, 12% overall. From 12 lunar cycles.',
  ]);
  expect(screen.getAllByText(/by chance/)).toHaveLength(1);
  expect(sees('Calm 12')).toBe(true);

  fireEvent.press(button(/recorded most/));
  await wait();
  expect(sees('12 entries')).toBe(true);
});

test('drafts are left out, so four entries are not enough', async () => {
  const [fifth, ...entries] = entriesAt('Full', 5, 'joy');
  await openInsights(entries, [aDraft({ ...fifth, emotions: feeling('joy') })]);
  expect(sees('A phase needs five entries, and none has them yet.')).toBe(true);
});

test('with enough entries and no difference, it says that no phase stands out', async () => {
  await openInsights([
    ...entriesAt('Full', 8, 'joy'),
    ...entriesAt('New', 8, 'joy'),
  ]);
  expect(sees('No phase stands out')).toBe(true);
});

test('with one phase of five entries there is too little to compare', async () => {
  await openInsights([
    ...['joy', 'calm', 'hope', 'love', 'anger'].flatMap((emotion) =>
      entriesAt('New', 1, emotion),
    ),
    ...entriesAt('Waxing Crescent', 4, 'anxiety'),
  ]);
  expect(sees('Too little to compare yet')).toBe(true);
});

test('a card is led by the phase with the most entries behind it, and names the other', async () => {
  await openInsights([
    ...entriesAt('Full', 4, 'calm'),
    ...entriesAt('Full', 1),
    ...entriesAt('New', 28, 'calm'),
    ...entriesAt('New', 8),
    ...entriesAt('Last Quarter', 30),
  ]);
  expect(buttons(/recorded most/)).toEqual([
    expect.stringMatching(
      /^Calm recorded most around New Moon 28 of 36 .* Also around Full Moon \(4\sof\s5\)\.$/,
    ),
  ]);
});

test('the three best supported cards come first, and the rest on request', async () => {
  const emotions = () =>
    buttons(/recorded most/).map((text) => text.split(' ')[0]);
  await openInsights([
    ...entriesAt('New', 5, 'joy', 'calm'),
    ...entriesAt('First Quarter', 6, 'hope'),
    ...entriesAt('Full', 8, 'love'),
    ...entriesAt('Last Quarter', 7, 'anger'),
  ]);
  expect(emotions()).toEqual(['Love', 'Anger', 'Hope']);
  await press('Show 2 more');
  expect(emotions()).toEqual(['Love', 'Anger', 'Hope', 'Joy', 'Calm']);
});

test('an open list follows the Wheel’s filters, both ways', async () => {
  await openApp({
    url: '/patterns',
    width: 1024,
    entries: [...entriesAt('Full', 4, 'joy'), ...entriesAt('Full', 2, 'calm')],
  });
  await press('Calm', 'checkbox');
  await press('Full Moon entries');
  expect(buttons(/A quiet day/)).toHaveLength(2);
  await press('Calm', 'checkbox');
  expect(buttons(/A quiet day/)).toHaveLength(6);
  await press('90 d', 'radio');
  expect(buttons(/A quiet day/)).toHaveLength(5);
});

test('an entry edited out of a card leaves its open list', async () => {
  const [first, ...rest] = entriesAt('Full', 6, 'joy');
  await openApp({
    url: '/patterns',
    width: 1024,
    entries: [{ ...first, title: 'Mixed' }, ...rest, ...entriesAt('New', 9)],
  });
  await press('Insights', 'tab');
  await press(/^Joy recorded most/);
  await press(/^Mixed/);
  await press('Edit');
  await press('Emotions');
  await press('Joy', 'checkbox');
  await press('Done');
  await press('Save');
  await press('Close');

  expect(sees('5 of 6 entries')).toBe(true);
  expect(buttons(/A quiet day/)).toHaveLength(5);
});

test('30 d holds the entries of the Journal’s Last 30 days', async () => {
  const entries = [
    '2027-12-01T12:00',
    '2027-01-18T23:00',
    '2026-12-20T00:30',
    '2026-12-19T23:00',
  ].map((time) => anEntry({ entryAt: `${time}:00+00:00` }));
  await openApp({ url: '/patterns', entries });
  await press('30 d', 'radio');
  expect(dotsOnWheel()).toEqual({ none: 2 });

  await press('Journal', 'tab');
  await press('Dates');
  await press('Last 30 days', 'radio');
  await press('Close');
  expect(buttons(/A quiet day/)).toHaveLength(2);
});

test('the filters outlast a visit to Insights', async () => {
  await openApp({
    url: '/patterns',
    entries: [...entriesAt('Full', 5, 'joy'), ...entriesAt('New', 2, 'calm')],
  });
  await press('90 d', 'radio');
  await press('Joy', 'checkbox');
  await press('Insights', 'tab');
  await press('Wheel', 'tab');
  expect(dotsOnWheel()).toEqual({ joy: 3 });
});

test.each([
  ['centre', 0.1],
  ['corner', 1.3],
])('holding the Wheel’s %s lists nothing', async (_, share) => {
  await openApp({ url: '/patterns', entries: atAngles(45) });
  await touch('longPress', 45, share);
  expect(sees('Nearby entries')).toBe(false);
});

test('a tablet’s Wheel is half as large again as a phone’s', async () => {
  await openApp({ url: '/patterns', entries: atAngles(45) });
  const onPhone = chartWidth();
  await resize(1024, 768);
  expect(chartWidth()).toBeGreaterThan(1.5 * onPhone);
});

test('Earlier and Later keep to the Wheel list that an entry was opened from', async () => {
  const full = entriesAt('Full', 2).map((entry, index) => ({
    ...entry,
    title: `Bright ${index}`,
  }));
  await openApp({
    url: '/patterns',
    entries: [...full, ...entriesAt('New', 3)],
  });
  await press('Full Moon entries');
  await press(/^Bright 0/);
  await press('Earlier');
  expect(sees('Bright 1')).toBe(true);
  expect(button('Earlier')).toBeDisabled();
});
