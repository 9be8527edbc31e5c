/* eslint-disable @typescript-eslint/no-require-imports -- A widget library may throw as it loads in Expo Go, which lacks its native part. */
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { keepSnapshotFresh, watchSnapshot } from '@/services/snapshot.service';
import { WIDGET_NAMES } from '@/types/snapshot';

import type * as Android from './android/homeScreen';
import type * as Ios from './ios/homeScreen';

const ios = (): typeof Ios => require('./ios/homeScreen');
const android = (): typeof Android => require('./android/homeScreen');
const homeScreen = Platform.OS === 'ios' ? ios : android;

/** Belongs in the entry file, since Android asks for a widget without mounting any screen. */
export const startWidgets = (): void => {
  if (isRunningInExpoGo()) return;
  if (Platform.OS === 'android') android().answerLauncher();
  for (const name of WIDGET_NAMES)
    watchSnapshot((snapshot) => homeScreen().showWidget(name, snapshot));
  keepSnapshotFresh();
};
