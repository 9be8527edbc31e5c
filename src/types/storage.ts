export type LoadStatus = 'loading' | 'ready' | 'failed';

/** A stored value that could not be opened, and is left as it is. */
export interface UnreadablePart {
  key: string;
  /** The damaged text, or null when the read itself failed. */
  text: string | null;
  /** A newer version of the app stored it, so it is not damage. */
  isNewer: boolean;
}
