import { fireEvent, screen } from '@testing-library/react-native';

import { button, buttons, openApp, press, sees, wait } from './support/app';
import { aDraft, anEntry, entriesAt, feeling } from './support/fixtures';
import { dotsOnWheel } from './support/wheel';

/** Touches the Wheel at an angle from New, and a share of the way to its rim. */
const touch = async (gesture, angle, share) => {
  const wheel = screen.getByLabelText(/^Lunar wheel/);
  const radius =
    screen.UNSAFE_getByProps({ viewBox: '-1000 -1000 2000 2000' }).props.width /
    2;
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
