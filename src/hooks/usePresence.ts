import { useEffect, useEffectEvent } from 'react';

import type { Presence } from '@/services/presence.service';
import { watchPresence } from '@/services/presence.service';

export const usePresence = (listener: (presence: Presence) => void): void => {
  const report = useEffectEvent(listener);
  useEffect(() => watchPresence((presence) => report(presence)), []);
};
