/** A browser has no home screen. */
export const startWidgets = (): void => undefined;
