export interface FileLabel {
  name: string;
  mimeType: string;
}

/** Adds text to the end of a file, and gives the file's size so far in bytes. */
export type WriteText = (text: string) => number;

export interface ReadableFile {
  /** In bytes. */
  size: number;
  read: (offset: number, length: number) => Promise<Uint8Array>;
}

/** Told the share of some long work that is done, 0 to 1. */
export type OnProgress = (share: number) => void;
