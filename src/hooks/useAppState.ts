import { useEffect, useEffectEvent } from 'react';

import type { AppStatus } from '@/services/appState.service';
import { watchAppState } from '@/services/appState.service';

export const useAppState = (listener: (appState: AppStatus) => void): void => {
  const report = useEffectEvent(listener);
  useEffect(() => watchAppState((appState) => report(appState)), []);
};
