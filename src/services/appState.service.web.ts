import type { watchAppState as nativeWatchAppState } from './appState.service';

export const watchAppState: typeof nativeWatchAppState = (listener) => {
  const listening = new AbortController();
  const { signal } = listening;
  const report = (): void =>
    listener(document.visibilityState === 'hidden' ? 'background' : 'active');
  document.addEventListener('visibilitychange', report, { signal });
  window.addEventListener('pagehide', () => listener('background'), { signal });
  return () => listening.abort();
};
