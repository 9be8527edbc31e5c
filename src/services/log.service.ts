/**
 * Sends an error's cause to the console. Parsers and validators quote the text
 * that they were given, so the message is cut at its first quotation mark.
 */
export const logError = (scope: string, error: unknown): void => {
  const {
    name = 'Error',
    message = '',
    stack = '',
  }: Partial<Error> = typeof error === 'string'
    ? { message: error }
    : Object(error);
  const cause = message.replace(/['"`“‘][^]*/, '…');
  const frames = message ? stack.split(message).at(-1) : stack;
  console.warn(`[${scope}] ${name}: ${cause}`, frames);
};

/** For `.catch`, where the work goes on with a fallback. */
export const logAndReturn =
  <Fallback = undefined>(scope: string, fallback?: Fallback) =>
  (error: unknown): Fallback => {
    logError(scope, error);
    return fallback as Fallback;
  };
