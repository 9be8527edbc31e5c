import { Platform } from 'react-native';

import { asyncStorage } from './disk';
import { renderInExtension } from './widgetsExtension';

const IOS_17 = {
  widgetRenderingMode: 'fullColor',
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};

/** What the phone holds for each widget, by name. It outlives the app's process. */
export const homeScreen = {
  reset: () => void Object.assign(homeScreen, { kept: {}, isExpoGo: false }),
};

const infoOf = (widgetName) => ({
  widgetName,
  widgetId: 1,
  width: 320,
  height: 160,
});

const ExpoWidgets = {
  Widget: class {
    constructor(name, layout) {
      this.kept = homeScreen.kept[name] ??= {};
      this.kept.layout = layout;
    }

    updateTimeline(entries) {
      const text = JSON.stringify(entries, (key, value) => {
        if (value == null) throw new Error(`UserDefaults cannot hold ${key}.`);
        return value;
      });
      this.kept.entries = JSON.parse(text);
    }
  },
};

const AndroidWidget = {
  getWidgetInfo: async (name) => [infoOf(name)],
  drawWidgetById: ({ light }, name) => {
    homeScreen.kept[name] = light;
  },
};

let running = null;

/** Runs the entry file in a new process, with the libraries' own JavaScript and no screens. */
const startProcess = (currentState) => {
  jest.resetModules();
  jest.doMock('expo-router/entry', () => ({}));
  jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage);
  jest.doMock('expo', () => {
    const expo = jest.requireActual('expo');
    return {
      ...expo,
      isRunningInExpoGo: () => homeScreen.isExpoGo,
      requireNativeModule: (name) =>
        name === 'ExpoWidgets' ? ExpoWidgets : expo.requireNativeModule(name),
    };
  });
  const { AppRegistry, AppState, NativeModules } =
    jest.requireActual('react-native');
  running = { listeners: [], task: null };
  NativeModules.AndroidWidget = AndroidWidget;
  AppState.currentState = currentState;
  AppState.addEventListener = (_event, listener) =>
    running.listeners.push(listener);
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((_name, provide) => {
      running.task = provide();
    });
  jest.requireActual('../../index');
};

export const pass = (milliseconds) =>
  jest.advanceTimersByTimeAsync(milliseconds);

export const waitUntil = (time) => pass(Date.parse(time) - Date.now());

/** Launches the app, and by default leaves it the time to write its snapshot. */
export const launchAt = async (time, stay = 3000) => {
  jest.setSystemTime(new Date(time));
  startProcess('active');
  await pass(stay);
};

export const endProcess = () => {
  // A new clock drops the timers. `clearAllTimers` would wind the time back too.
  jest.useFakeTimers({ now: Date.now() });
  running = null;
};

/** Suspends the app, timers and all, and brings it back at that time. */
export const returnAt = async (time) => {
  running.listeners.forEach((listener) => listener('background'));
  jest.setSystemTime(new Date(time));
  running.listeners.forEach((listener) => listener('active'));
  await pass(3000);
};

/** Asks the running app for a new snapshot, as an action does. */
export const refresh = () =>
  Promise.all([
    jest
      .requireActual('@/services/snapshot.service')
      .refreshSnapshot(Date.now()),
    pass(1000),
  ]);

/** Android's regular request for a new picture, which starts the app if need be. */
export const systemRedraws = async (name) => {
  if (Platform.OS !== 'android') return;
  if (!running) startProcess('background');
  await running.task({ ...infoOf(name), widgetAction: 'WIDGET_UPDATE' });
};

const flatten = (view) =>
  view
    ? [view, ...[view.children ?? view.props.children].flat().flatMap(flatten)]
    : [];

/** The native views that a widget now shows, outermost first. */
export const viewsOf = (name, environment = IOS_17) => {
  const kept = homeScreen.kept[name];
  if (Platform.OS === 'android') return flatten(kept);
  const { props } = kept.entries.findLast(
    ({ timestamp }) => timestamp <= Date.now(),
  );
  return flatten(renderInExtension(kept.layout, props, environment));
};

export const wordsOn = (name, environment) =>
  viewsOf(name, environment).flatMap(({ props }) => props.text ?? []);
