import type { Preferences } from '@/types/preferences';

import type { BackupRow } from './read';

/** What an export is made from. */
export interface Exported {
  /** Oldest first, then the drafts. */
  rows: readonly BackupRow[];
  preferences: Preferences;
  isIncomplete: boolean;
  appVersion: string | null;
  hour12: boolean;
  now: number;
}

/** Makes one piece of a file, so that a long journal is never one string. */
export type Piece = () => string;

export interface Format {
  extension: string;
  mimeType: string;
  /** Whether restore reads it, and so sets its limits. */
  restores: boolean;
  piecesOf: (exported: Exported) => Piece[];
}
