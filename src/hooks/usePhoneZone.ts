import { useSyncExternalStore } from 'react';

import { watchAppState } from '@/services/appState.service';
import { phoneZone } from '@/services/locale.service';

/** The phone's time zone, read again on each render and on return to the app. */
export const usePhoneZone = (): string =>
  useSyncExternalStore(watchAppState, phoneZone);
