/** Every zustand store that the app has made. */
export const stores = new Set();

/** Empties the app's memory, as the end of its process would. */
export const forgetEverything = () =>
  stores.forEach((store) => store.setState(store.getInitialState(), true));
