/** Storage or the file system refused a write, most often because it is full. */
export class WriteError extends Error {
  constructor(cause: unknown) {
    super(`A write failed: ${String(cause)}`, { cause });
  }
}

/** A failure whose message tells the person what to do. */
export class AdvisedError extends Error {}

export class StallError extends AdvisedError {
  message = 'This device’s storage is not answering. Try again in a moment.';
}

export class NewerVersionError extends AdvisedError {
  message =
    'A newer version stored part of your journal. Update Earthshine, then try again.';
}

export class UnconfirmedError extends AdvisedError {
  message =
    'Your journal could not be read afterwards, so the result is not known. Keep the file.';
}

/** What a person can do about a failure. */
export const adviceFor = (error: unknown): string => {
  if (error instanceof AdvisedError) return error.message;
  return error instanceof WriteError
    ? 'Free some space and try again.'
    : 'Try again.';
};
