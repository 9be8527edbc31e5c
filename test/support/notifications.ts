import { Platform } from 'react-native';

const listeners = new Set();

/** The phone's side of expo-notifications, after the library's types and native source. */
export const notifications = {
  reset() {
    Object.assign(notifications, {
      isAllowed: false,
      /** How often the person has said no. iOS asks once and Android twice. */
      refusals: 0,
      /** What the person says when asked. */
      willAllow: true,
      questions: 0,
      channels: new Map(),
      pending: new Map(),
      lastTap: null,
      /** Runs before each call as `(call)`. It may wait or throw. */
      before: null,
    });
  },
  /** Set once, as the adapter loads. */
  handler: null,
  tap(identifier) {
    notifications.lastTap = {
      actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
      notification: { date: Date.now(), request: { identifier } },
    };
    listeners.forEach((listener) => listener(notifications.lastTap));
  },
};

const permissions = () => {
  const { isAllowed, refusals } = notifications;
  const isAndroid = Platform.OS === 'android';
  const otherwise = isAndroid || refusals ? 'denied' : 'undetermined';
  return {
    status: isAllowed ? 'granted' : otherwise,
    granted: isAllowed,
    canAskAgain: isAllowed || refusals < (isAndroid ? 2 : 1),
    expires: 'never',
  };
};

const native =
  (name, effect) =>
  async (...values) => {
    await notifications.before?.(name);
    return effect(...values);
  };

export const expoNotifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: native('permission', permissions),
  requestPermissionsAsync: native('request', () => {
    const canShow = Platform.OS === 'ios' || notifications.channels.size > 0;
    if (canShow && !notifications.isAllowed && permissions().canAskAgain) {
      notifications.questions += 1;
      notifications.isAllowed = notifications.willAllow;
      if (!notifications.willAllow) notifications.refusals += 1;
    }
    return permissions();
  }),
  setNotificationChannelAsync: native('channel', (id, channel) => {
    notifications.channels.set(id, channel);
    return { id, ...channel };
  }),
  scheduleNotificationAsync: native('schedule', (request) => {
    if (Platform.OS === 'ios' && request.trigger.date <= Date.now())
      throw new Error('time interval must be greater than 0');
    notifications.pending.set(request.identifier, request);
    return request.identifier;
  }),
  cancelAllScheduledNotificationsAsync: native('cancelAll', () =>
    notifications.pending.clear(),
  ),
  setNotificationHandler: (handler) => {
    notifications.handler = handler;
  },
  addNotificationResponseReceivedListener: (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  getLastNotificationResponse: () => notifications.lastTap,
  clearLastNotificationResponse: () => {
    notifications.lastTap = null;
  },
};
