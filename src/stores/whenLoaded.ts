import type { StoreApi } from 'zustand';

import type { LoadStatus } from '@/types/storage';

/** The store's state once it is no longer loading, whether ready or failed. */
export const whenLoaded = <State extends { status: LoadStatus }>(
  store: StoreApi<State>,
): Promise<State> =>
  new Promise((resolve) => {
    const check = (state: State): void => {
      if (state.status === 'loading') return;
      unsubscribe();
      resolve(state);
    };
    const unsubscribe = store.subscribe(check);
    check(store.getState());
  });
