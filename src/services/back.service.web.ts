import type { interceptBack as nativeInterceptBack } from './back.service';

interface Interceptor {
  path: string;
  onBack: () => void;
  /** The history entry to return to, since a browser's Back cannot be cancelled. */
  entry: { state: unknown; url: string };
}

let interceptors: Interceptor[] = [];

const currentEntry = (): Interceptor['entry'] => ({
  state: window.history.state,
  url: window.location.href,
});

// Both listen while capturing, ahead of the router and of text inputs, which stop their key events.
window.addEventListener(
  'popstate',
  (event) => {
    const top = interceptors.at(-1);
    if (!top) return;
    // The router is coming back to this screen from one that lay over it.
    if (window.location.pathname === top.path) {
      top.entry = currentEntry();
      return;
    }
    event.stopImmediatePropagation();
    window.history.pushState(top.entry.state, '', top.entry.url);
    top.onBack();
  },
  { capture: true },
);

window.addEventListener(
  'keydown',
  (event) => {
    if (event.key === 'Escape' && !event.isComposing)
      interceptors.at(-1)?.onBack();
  },
  { capture: true },
);

export const interceptBack: typeof nativeInterceptBack = (path, onBack) => {
  const interceptor = { path, onBack, entry: currentEntry() };
  interceptors.push(interceptor);
  return () => {
    interceptors = interceptors.filter((other) => other !== interceptor);
  };
};
