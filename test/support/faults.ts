/** Rejects as an Expo module does. */
export const failWith = (code, message) => () =>
  Promise.reject(Object.assign(new Error(message), { code }));

export const noAnswer = () => new Promise(() => undefined);

/** For a stand-in's `before`: one kind of call meets the fault. */
export const on = (failing, fault) => (call) => call === failing && fault();
