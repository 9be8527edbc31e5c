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
