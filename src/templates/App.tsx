import '@/theme/global.css';

import { DarkTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { startBackgroundTasks } from '@/actions/background.actions';
import { launch } from '@/actions/launch.actions';
import { SouthernSky } from '@/components/moon/hemisphere';
import { isSouthern } from '@/helpers/sky/moonShape';
import { useLaunchStore } from '@/stores/launch.store';
import { usePreferencesStore } from '@/stores/preferences.store';
import { colors } from '@/theme/colors';

import { AppStack } from './AppStack';
import { LaunchProblem } from './LaunchProblem';
import { LockGate } from './lock/LockGate';

void SplashScreen.preventAutoHideAsync();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page },
};

export const App = (): ReactElement => {
  const status = useLaunchStore((state) => state.status);
  const isTurned = usePreferencesStore(({ settings }) => isSouthern(settings));

  useEffect(() => {
    void launch();
  }, []);

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
    return status === 'ready' ? startBackgroundTasks() : undefined;
  }, [status]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar style="light" />
      <KeyboardProvider>
        <ThemeProvider value={THEME}>
          <SouthernSky value={isTurned}>
            <LaunchProblem />
            {status === 'ready' && (
              <LockGate>
                <AppStack />
              </LockGate>
            )}
          </SouthernSky>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
};
