import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Permission, Reminder } from '@/types/reminders';

import { withTimeout } from './scheduler.service';

export interface Notifier {
  permission(): Promise<Permission>;
  request(): Promise<Permission>;
  schedule(reminder: Reminder): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports each tapped reminder, and the one that launched the app, until the returned function is called. */
  watchTaps(listener: (id: string) => void): () => void;
}

const CHANNEL = 'reminders';
/** For each call that does not wait for the person. One that hung would hold up every later plan. */
const TIMEOUT = 5000;

const ensureChannel = async (): Promise<void> => {
  if (Platform.OS !== 'android') return;
  await withTimeout(
    TIMEOUT,
    Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    }),
  );
};

// Without a handler, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const systemNotifier: Notifier = {
  async permission() {
    const { status, canAskAgain } = await withTimeout(
      TIMEOUT,
      Notifications.getPermissionsAsync(),
    );
    if (status === 'granted') return 'granted';
    // From Android 13 the status is "denied" before the person has ever been asked.
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async request() {
    // Android shows its question only once the app has a channel.
    await ensureChannel();
    const { status } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return status === 'granted' ? 'granted' : 'denied';
  },

  async schedule({ id, at, title, body }) {
    // Before Android 13 nothing is asked, so the channel may not exist yet.
    await ensureChannel();
    await withTimeout(
      TIMEOUT,
      Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL,
        },
      }),
    );
  },

  cancelAll: () =>
    withTimeout(TIMEOUT, Notifications.cancelAllScheduledNotificationsAsync()),

  watchTaps(listener) {
    const report = (tap: Notifications.NotificationResponse | null): void => {
      if (!tap) return;
      // The library keeps the last tap, and would hand it to the next watcher too.
      Notifications.clearLastNotificationResponse();
      listener(tap.notification.request.identifier);
    };
    const subscription =
      Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
