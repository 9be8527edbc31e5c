import { usePathname } from 'expo-router';
import { use, useEffect, useEffectEvent } from 'react';

import { interceptBack } from '@/services/back.service';

import { ExitingContext } from './usePanelMotion';
import { useIsCovered } from './useVisibility';

/** While the caller is on top, Back and Escape call `onBack` in place of leaving the screen. */
export const useBack = (onBack: () => void): void => {
  const path = usePathname();
  const isOnTop = !useIsCovered() && !use(ExitingContext);
  const handle = useEffectEvent(onBack);
  useEffect(
    () => (isOnTop ? interceptBack(path, () => handle()) : undefined),
    [isOnTop, path],
  );
};
