import { useEffect, useState } from 'react';

import { MINUTE } from '@/helpers/time/wallTime';

import { usePresence } from './usePresence';

/** The time, renewed on each whole step and on return to the app. */
export const useNow = (step: number = MINUTE): number => {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), step - (now % step));
    return () => clearTimeout(timer);
  }, [now, step]);

  usePresence((presence) => {
    if (presence === 'active') setNow(Date.now());
  });

  return now;
};
