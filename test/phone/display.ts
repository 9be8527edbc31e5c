import { zoneSetting as mockZoneSetting } from '../support/zone';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');

jest.mock('expo-localization', () => ({
  getCalendars: () => [
    { uses24hourClock: true, firstWeekday: 2, timeZone: mockZoneSetting.name },
  ],
}));

afterEach(mockZoneSetting.reset);

// Jest lays nothing out, so a list is told the size of its window and of its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(100),
  };
});

// The router's test library puts this mock in Reanimated's place, and it lacks the hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () =>
    jest.requireActual('../support/device').device.reducesMotion,
}));
