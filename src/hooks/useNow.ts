import { useEffect, useState } from 'react';

import { MINUTE } from '@/helpers/time/wallTime';

import { usePresence } from './usePresence';

/** The time, renewed on each minute and on return to the app. */
export const useNow = (): number => {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), MINUTE - (now % MINUTE));
    return () => clearTimeout(timer);
  }, [now]);

  usePresence((presence) => {
    if (presence === 'active') setNow(Date.now());
  });

  return now;
};
