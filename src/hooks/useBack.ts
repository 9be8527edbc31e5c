import { useEffect, useEffectEvent } from 'react';

import { interceptBack } from '@/services/back.service';

/** While active, Back and Escape call `onBack` in place of leaving the screen. */
export const useBack = (active: boolean, onBack: () => void): void => {
  const handle = useEffectEvent(onBack);
  useEffect(
    () => (active ? interceptBack(() => handle()) : undefined),
    [active],
  );
};
