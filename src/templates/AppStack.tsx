import type { NativeStackNavigationOptions } from 'expo-router';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { ScreenFrame } from './ScreenFrame';

const EDITOR: NativeStackNavigationOptions = {
  // A browser hides the screen under any other kind, which loses a list's scroll position.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'fullScreenModal',
};

const SHEET: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

export const AppStack = (): ReactElement => (
  <Stack
    screenOptions={{ headerShown: false }}
    screenLayout={({ route, children }) => (
      <ScreenFrame route={route.name}>{children}</ScreenFrame>
    )}
  >
    <Stack.Screen name="(tabs)" />
    <Stack.Screen name="editor" options={EDITOR} />
    <Stack.Screen name="entry/[id]" options={SHEET} />
  </Stack>
);
