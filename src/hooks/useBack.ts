import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { interceptBack } from '@/services/back.service';

import { useIsCovered } from './useVisibility';

/** While the caller is on top, Back and Escape call `onBack` in place of leaving the screen. */
export const useBack = (onBack: () => void): void => {
  const path = usePathname();
  const isCovered = useIsCovered();
  const handle = useEffectEvent(onBack);
  useEffect(
    () => (isCovered ? undefined : interceptBack(path, () => handle())),
    [isCovered, path],
  );
};
