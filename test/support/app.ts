import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, BackHandler, Dimensions } from 'react-native';

import { disk } from './disk';
import { storedJournal, TONIGHT } from './fixtures';
import { forgetEverything } from './memory';

const listenTo = (emitter) => {
  const listeners = new Set();
  emitter.addEventListener = (_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return listeners;
};
const appStateListeners = listenTo(AppState);
const backListeners = listenTo(BackHandler);

/** Lets this much time pass on the phone's clock. */
export const wait = (milliseconds = 20) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Effects run as each `wait` ends, and may start more work. */
const settle = async () => {
  for (let turn = 0; turn < 3; turn += 1) await wait();
};

export const resize = async (width, height = 844) => {
  const size = { width, height, scale: 2, fontScale: 1 };
  await act(async () => Dimensions.set({ window: size, screen: size }));
};

/** Starts the app on whatever storage holds. */
export const launchApp = async ({ url = '/', now = Date.now() } = {}) => {
  jest.useFakeTimers({ now: new Date(now) });
  AppState.currentState = 'active';
  renderRouter('./app', { initialUrl: url });
  await settle();
};

/** Starts the app for a subscriber; takes `storedJournal`'s options too. */
export const openApp = async ({
  url = '/',
  now = TONIGHT,
  width = 390,
  ...stored
} = {}) => {
  disk.fill(storedJournal(stored));
  await resize(width);
  await launchApp({ url, now });
};

/** Ends the process with no warning: nothing more reaches storage. */
export const killApp = async () => {
  const { before } = disk;
  disk.before = () => Promise.reject(new Error('The process has ended.'));
  cleanup();
  await jest.advanceTimersByTimeAsync(10_000);
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  forgetEverything();
  disk.before = before;
};

export const restartApp = async (options) => {
  await killApp();
  await launchApp(options);
};

/** 'background', 'inactive' or 'active'. */
export const moveAppTo = async (state) => {
  AppState.currentState = state;
  await act(async () =>
    [...appStateListeners].forEach((listener) => listener(state)),
  );
  await wait(0);
};

/** Android's Back button. */
export const pressBack = async () => {
  await act(
    async () =>
      void [...backListeners].reverse().some((listener) => listener()),
  );
  await settle();
};

export const button = (name) => screen.getByRole('button', { name });

const wordsIn = (node) =>
  typeof node === 'string' ? [node] : node.children.flatMap(wordsIn);

/** A list that recycles its rows holds them in any order. */
const rowOf = (node) => (node ? (node.props.index ?? rowOf(node.parent)) : 0);

/** The text of each button of that name, in order. */
export const buttons = (name) =>
  screen
    .queryAllByRole('button', { name })
    .sort((a, b) => rowOf(a) - rowOf(b))
    .map((node) => wordsIn(node).join(' '));

/** Whether the text is on screen, and not under a sheet or the Lock. */
export const sees = (text) => screen.queryAllByText(text).length > 0;

export const press = async (name, role = 'button') => {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
};

export const type = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
};

beforeEach(() => {
  jest.useFakeTimers();
  return resize(390);
});
afterEach(killApp);
