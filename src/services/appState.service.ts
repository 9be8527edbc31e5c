import { AppState } from 'react-native';

/** `inactive` is iOS's app switcher, or a system prompt over the app. */
export type AppStatus = 'active' | 'inactive' | 'background';

/** Reports the app coming and going, until the returned function is called. */
export const watchAppState = (
  listener: (appState: AppStatus) => void,
): (() => void) => {
  const subscription = AppState.addEventListener('change', (state) =>
    listener(state === 'active' || state === 'background' ? state : 'inactive'),
  );
  return () => subscription.remove();
};
