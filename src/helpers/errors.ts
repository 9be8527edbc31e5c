/** Storage or the file system refused a write, most often because it is full. */
export class WriteError extends Error {
  constructor(cause: unknown) {
    super(`A write failed: ${String(cause)}`, { cause });
  }
}

/** What a person can do about a failure. */
export const adviceFor = (error: unknown): string =>
  error instanceof WriteError ? 'Free some space and try again.' : 'Try again.';
