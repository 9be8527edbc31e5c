import { Platform } from 'react-native';

import { WIDGET_NAMES } from '@/types/snapshot';

import app from '../app.json';
import { disk } from './support/disk';
import {
  aDraft,
  anEntry,
  LISBON,
  storedJournal,
  TONIGHT,
} from './support/fixtures';
import {
  endProcess,
  homeScreen,
  launchAt,
  pass,
  refresh,
  returnAt,
  systemRedraws,
  viewsOf,
  waitUntil,
  wordsOn,
} from './support/widgets';
import { renderInExtension } from './support/widgetsExtension';
import { zoneSetting } from './support/zone';

const KEY = 'earthshine:snapshot';
const SYDNEY = { ...LISBON, name: 'Sydney', lat: -33.87, lon: 151.21 };
const OPEN_THE_APP = ['Open Earthshine', 'to update the sky'];
const isIos = Platform.OS === 'ios';

const firstStoredDay = () => disk.read(KEY)[0]?.days[0].day;

const glanceAt = async (name, time) => {
  if (time) await waitUntil(time);
  await systemRedraws(name);
  return wordsOn(name).slice(1);
};

const visitAt = async (time) => {
  await launchAt(time);
  endProcess();
};

const modifiersOf = (name, environment) =>
  viewsOf(name, environment).flatMap(({ props }) => props.modifiers ?? []);

const moonTurn = () =>
  isIos
    ? modifiersOf('MoonToday').find(({ $type }) => $type === 'rotationEffect')
        .angle
    : Number(JSON.stringify(viewsOf('MoonToday')).match(/rotate\((\d+)/)[1]);

beforeEach(() => {
  jest.useFakeTimers();
  homeScreen.reset();
});
afterEach(endProcess);

test('a launch fills all four widgets', async () => {
  await launchAt(TONIGHT);

  expect(WIDGET_NAMES.map((name) => wordsOn(name).join(' | '))).toEqual([
    'Moon Today | Waxing Gibbous | 78% lit at noon',
    'Next Full Moon | In 4 days | Fri 22 Jan, 12:18',
    'Meteor Showers | Lyrids | In 95 days | Peak Fri 23 Apr, up to 18 an hour | Eta Aquariids | In 108 days | Peak Thu 6 May, up to 50 an hour',
    'Upcoming Events | Full Moon | In 4 days | Fri 22 Jan, 12:18 | New Moon | In 19 days | Sat 6 Feb, 15:57',
  ]);
});

test('each widget in the phone’s gallery is drawn, under the same title', async () => {
  const library = isIos ? 'expo-widgets' : 'react-native-android-widget';
  const [, { widgets }] = app.expo.plugins.find(([name]) => name === library);
  await launchAt(TONIGHT);

  expect(widgets.map(({ name }) => name)).toEqual(WIDGET_NAMES);
  for (const { name, displayName, label } of widgets)
    expect(wordsOn(name)[0]).toBe(displayName ?? label);
});

describe('with the app closed', () => {
  test('three days across a full moon leave Moon Today current and Next Full Moon ahead', async () => {
    await visitAt('2027-01-21T20:00Z');

    expect(await glanceAt('MoonToday', '2027-01-24T20:00Z')).toEqual([
      'Waning Gibbous',
      '94% lit at noon',
    ]);
    expect(await glanceAt('NextFullMoon')).toEqual([
      'In 27 days',
      'Sat 20 Feb, 23:24',
    ]);
    await pass(10_000);
    expect(firstStoredDay()).toBe('2027-01-21');
  });

  test.each(['NextFullMoon', 'UpcomingEvents'])('%s keeps a full moon through its night', async (name) => {
    await visitAt(TONIGHT);

    expect(await glanceAt(name, '2027-01-22T23:59Z')).toContain('Today');
    expect(await glanceAt(name, '2027-01-23T00:00Z')).toContain('Tonight');
    await visitAt('2027-01-23T01:00Z');
    expect(await glanceAt(name, '2027-01-23T03:59Z')).toContain('Tonight');
    expect(await glanceAt(name, '2027-01-23T04:00Z')).not.toContain(
      'Fri 22 Jan, 12:18',
    );
  });

  test.each([
    ['on a plain night', TONIGHT, '2027-01-19T00:00Z', 4],
    ['after a day of 23 hours', '2027-03-26T12:00Z', '2027-03-28T23:00Z', 23],
    ['after a day of 25 hours', '2027-10-29T12:00Z', '2027-11-01T00:00Z', 14],
  ])('widgets turn over at midnight %s', async (_, visit, midnight, days) => {
    await visitAt(visit);

    await pass(Date.parse(midnight) - Date.now() - 1);
    expect(await glanceAt('NextFullMoon')).toContain(`In ${days} days`);
    expect(await glanceAt('NextFullMoon', midnight)).toContain(
      `In ${days - 1} days`,
    );
  });

  test.each(WIDGET_NAMES)(
    'after 60 days %s asks for the app, and a launch revives it',
    async (name) => {
      await visitAt(TONIGHT);

      expect(await glanceAt(name, '2027-03-18T23:59Z')).not.toEqual(
        OPEN_THE_APP,
      );
      expect(await glanceAt(name, '2027-03-19T00:00Z')).toEqual(OPEN_THE_APP);
      await visitAt('2027-03-19T08:00Z');
      expect(await glanceAt(name)).not.toEqual(OPEN_THE_APP);
    },
  );
});

describe('the snapshot', () => {
  test('leaves storage to the first two seconds of a launch', async () => {
    disk.before = jest.fn();
    await launchAt(TONIGHT, 1999);
    expect(disk.before).not.toHaveBeenCalled();

    await pass(1000);
    expect(firstStoredDay()).toBe('2027-01-18');
  });

  test('is written at each midnight while the app is open, across a clock change', async () => {
    await launchAt('2027-03-27T22:00Z');

    await waitUntil('2027-03-28T22:59:59Z');
    expect(firstStoredDay()).toBe('2027-03-28');
    await waitUntil('2027-03-28T23:00:01Z');
    expect(firstStoredDay()).toBe('2027-03-29');
  });

  test('is written on a return only when the day has changed', async () => {
    await launchAt(TONIGHT);
    disk.before = jest.fn();

    await returnAt('2027-01-18T23:00Z');
    expect(disk.before).not.toHaveBeenCalled();
    await returnAt('2027-01-20T07:00Z');
    expect(firstStoredDay()).toBe('2027-01-20');
  });

  test('follows a clock that was set back', async () => {
    await launchAt(TONIGHT);
    await returnAt('2027-01-07T09:00Z');

    expect(wordsOn('MoonToday')).toContain('New Moon');
  });

  test('follows a flight', async () => {
    await launchAt(TONIGHT);
    zoneSetting.name = 'Asia/Tokyo';
    await returnAt('2027-01-18T21:15Z');

    expect(firstStoredDay()).toBe('2027-01-19');
    expect(wordsOn('NextFullMoon')).toContain('Fri 22 Jan, 21:18');
  });

  test('follows a change to the 12-hour clock', async () => {
    await launchAt(TONIGHT);
    jest.requireMock('expo-localization').getCalendars = () => [
      { uses24hourClock: false },
    ];
    await returnAt('2027-01-18T21:15Z');

    expect(wordsOn('NextFullMoon')).toContain('Fri 22 Jan, 12:18 pm');
  });

  test('reaches the widgets when it cannot be stored, and is stored on the next return', async () => {
    disk.before = (call) =>
      call === 'setItem' && Promise.reject(new Error('Full'));
    await launchAt(TONIGHT);
    expect(wordsOn('MoonToday')).toContain('Waxing Gibbous');

    disk.before = null;
    await returnAt('2027-01-18T21:15Z');
    expect(firstStoredDay()).toBe('2027-01-18');
  });

  test('keeps its hemisphere when the Location cannot be read', async () => {
    disk.fill(storedJournal({ settings: { location: SYDNEY } }));
    await launchAt(TONIGHT);
    disk.before = (call) =>
      call === 'getItem' && Promise.reject(new Error('I/O'));
    await refresh();

    expect(moonTurn()).toBe(180);
  });
});

test('the Moon turns over with a move to Sydney, and back when the app is erased', async () => {
  disk.fill(storedJournal({ settings: { location: LISBON } }));
  await launchAt(TONIGHT);
  expect(moonTurn()).toBe(0);

  disk.fill(storedJournal({ settings: { location: SYDNEY } }));
  await refresh();
  expect(moonTurn()).toBe(180);
  expect(wordsOn('MoonToday')).toContain('Waxing Gibbous');

  disk.reset();
  await refresh();
  expect(moonTurn()).toBe(0);
});

test('no writing, birthday or place reaches the snapshot or a widget', async () => {
  disk.fill(
    storedJournal({
      entries: [anEntry({ title: 'Secret title', body: 'Secret words' })],
      drafts: [aDraft({ body: 'Secret draft' })],
      profile: { birthday: '1990-05-17' },
      settings: { location: SYDNEY },
    }),
  );
  const touched = new Set();
  disk.before = (_call, key) => touched.add(key);
  await launchAt(TONIGHT);

  const shared = JSON.stringify([disk.read(KEY), homeScreen.kept]);
  expect(shared).toContain('Waxing Gibbous');
  expect(shared).not.toMatch(/Secret|1990-05|Sydney|-33\.87/);
  expect([...touched]).toEqual(['earthshine:preferences', KEY]);
});

test('Expo Go, which has no widgets, is left alone', async () => {
  homeScreen.isExpoGo = true;
  await launchAt(TONIGHT);

  expect(homeScreen.kept).toEqual({});
  expect(disk.values.size).toBe(0);
});

if (isIos) {
  test.each([
    ['a waxing crescent', '2027-01-11T09:00Z', 0, '#262626'],
    ['a waxing gibbous Moon', TONIGHT, 0, '#e5e7eb'],
    ['a waning crescent', '2027-02-02T09:00Z', 180, '#262626'],
  ])('%s has its lit side and its terminator', async (_, time, turn, color) => {
    await launchAt(time);

    const ellipse = viewsOf('MoonToday').find(
      ({ type }) => type === 'EllipseView',
    );
    expect(moonTurn()).toBe(turn);
    expect(JSON.stringify(ellipse)).toContain(color);
  });

  test('a tinted home screen gets the words without a Moon that would look full', async () => {
    await launchAt(TONIGHT);
    const tinted = {
      widgetRenderingMode: 'accented',
      widgetContentMargins: {},
    };

    expect(wordsOn('MoonToday', tinted)).toContain('Waxing Gibbous');
    expect(viewsOf('MoonToday', tinted).map(({ type }) => type)).not.toContain(
      'CircleView',
    );
  });

  test('iOS 16 gets margins and a background', async () => {
    await launchAt(TONIGHT);

    expect(modifiersOf('MoonToday', {}).map(({ $type }) => $type)).toEqual(
      expect.arrayContaining(['padding', 'background']),
    );
  });

  test('the placeholder draws without props', async () => {
    await launchAt(TONIGHT);

    expect(
      renderInExtension(homeScreen.kept.MoonToday.layout, {}, {}).type,
    ).toBe('SpacerView');
  });
} else {
  test.each([
    ['missing', () => undefined],
    ['damaged', () => disk.fill({ [KEY]: '{"version":1,"value":{}}' })],
    [
      'unreadable',
      () => (disk.before = () => Promise.reject(new Error('I/O'))),
    ],
  ])(
    'a widget asks for the app when the snapshot is %s',
    async (_, arrange) => {
      arrange();

      expect(await glanceAt('MoonToday')).toEqual(OPEN_THE_APP);
    },
  );

  test('a widget opens the app when tapped, and can be read aloud', async () => {
    await launchAt(TONIGHT);

    expect(viewsOf('NextFullMoon')[0].props).toMatchObject({
      clickAction: 'OPEN_APP',
      accessibilityLabel: 'Next Full Moon. In 4 days. Fri 22 Jan, 12:18',
    });
  });
}
