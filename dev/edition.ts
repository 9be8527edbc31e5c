import { Platform } from 'react-native';

import type { Edition } from '@/services/edition';
import { systemNotifier } from '@/services/notifier.service';

import { PreviewSettings } from './PreviewSettings';
import { recorder } from './recorder';
import { standInStore } from './standInStore';

/** Takes the place of `@/services/edition` in `npm start`, the preview build and Jest. */
export const edition: Edition = {
  billing: standInStore,
  notifier: Platform.OS === 'web' ? recorder : systemNotifier,
  ExtraSettings: PreviewSettings,
};
