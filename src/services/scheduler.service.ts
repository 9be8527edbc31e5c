/** Lets taps and drawing through between slices of long work. */
export const breathe = (): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, 0));
