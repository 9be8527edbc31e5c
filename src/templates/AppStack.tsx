import type { NativeStackNavigationOptions } from 'expo-router';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { handleReminderTap } from '@/actions/reminders.actions';
import { edition } from '@/services/edition';
import { usePreferencesStore } from '@/stores/preferences.store';
import { useSubscriptionStore } from '@/stores/subscription.store';

import { ScreenFrame } from './ScreenFrame';

const EDITOR: NativeStackNavigationOptions = {
  // Under any other kind, a browser loses a list's scroll position, and iOS
  // takes the view that measures the safe area out of the window.
  presentation:
    Platform.OS === 'android' ? 'fullScreenModal' : 'transparentModal',
};

const SHEET: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

/** The one guard: a route that is closed, however it is reached, gives way to the first that is open. */
export const AppStack = (): ReactElement => {
  const isOnboarded = usePreferencesStore(({ profile }) => profile.onboarded);
  const isIn =
    useSubscriptionStore(({ hasAccess }) => hasAccess) && isOnboarded;
  const animation = useReducedMotion() ? 'none' : 'default';

  useEffect(
    () => (isIn ? edition.notifier.watchTaps(handleReminderTap) : undefined),
    [isIn],
  );

  return (
    <Stack
      screenOptions={{ headerShown: false, animation }}
      screenLayout={({ route, children }) => (
        <ScreenFrame route={route.name}>{children}</ScreenFrame>
      )}
    >
      <Stack.Protected guard={isIn}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="editor" options={EDITOR} />
        <Stack.Screen name="entry/[id]" options={SHEET} />
        <Stack.Screen name="deleted" />
        <Stack.Screen name="events" />
        <Stack.Screen name="guide" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={isOnboarded && !isIn}>
        <Stack.Screen name="paywall" />
      </Stack.Protected>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="settings" />
      </Stack.Protected>
    </Stack>
  );
};
