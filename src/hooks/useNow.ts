import { useEffect, useState } from 'react';

import { MINUTE } from '@/helpers/time/wallTime';

import { useAppState } from './useAppState';

/** The time, renewed on each whole step and on return to the app. */
export const useNow = (step: number = MINUTE): number => {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), step - (now % step));
    return () => clearTimeout(timer);
  }, [now, step]);

  useAppState((appState) => {
    if (appState === 'active') setNow(Date.now());
  });

  return now;
};
