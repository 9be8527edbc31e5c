import type { StoreApi } from 'zustand';

import type { LoadStatus } from '@/types/storage';

/** The store's state once it passes the test. */
export const waitFor = <State>(
  store: StoreApi<State>,
  passes: (state: State) => boolean,
): Promise<State> =>
  new Promise((resolve) => {
    const check = (state: State): void => {
      if (!passes(state)) return;
      unsubscribe();
      resolve(state);
    };
    const unsubscribe = store.subscribe(check);
    check(store.getState());
  });

/** Ready or failed. */
export const hasLoaded = ({ status }: { status: LoadStatus }): boolean =>
  status !== 'loading';
