import { create } from 'zustand';

import type { Backup } from '@/services/backup.service';

export type ExportKind = 'markdown' | 'json' | 'backup';

/** Where an export or a restore stands. */
export type Transfer =
  | { step: 'idle' }
  | { step: 'working'; label: string; share: number }
  /** A checked file waits for Merge or Replace. */
  | { step: 'choosing'; backup: Backup }
  /** Part of the journal could not be read, so the export waits for consent. */
  | { step: 'incomplete'; kind: ExportKind }
  /** A backup went to the share sheet, and the person has yet to say whether they kept it. */
  | { step: 'shared'; madeAt: string }
  /** Storage has fallen silent. */
  | { step: 'stalled'; message: string; onRetry: () => void }
  /** It ended with more to say than a toast can. */
  | { step: 'report'; title: string; message: string };

export const useTransferStore = create<{ transfer: Transfer }>(() => ({
  transfer: { step: 'idle' },
}));
