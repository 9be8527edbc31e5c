import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Platform } from 'react-native';

import { logAndReturn } from './log.service';

/** Until the returned function is called. If the system declines, the work goes on all the same. */
export const keepScreenOn = (): (() => void) => {
  activateKeepAwakeAsync().catch(logAndReturn('system.keepScreenOn'));
  return () =>
    void deactivateKeepAwake().catch(logAndReturn('system.keepScreenOn'));
};

export const openSystemSettings = (): Promise<void> => Linking.openSettings();

export const openStoreSubscriptions = (): Promise<void> =>
  Linking.openURL(
    Platform.OS === 'ios'
      ? 'https://apps.apple.com/account/subscriptions'
      : 'https://play.google.com/store/account/subscriptions',
  );
