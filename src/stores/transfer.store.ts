import { create } from 'zustand';

import type { Backup } from '@/services/backup.service';

export type ExportKind = 'markdown' | 'json' | 'backup';

interface TransferStore {
  /** The export or restore under way, and the share of it that is done. */
  work: { label: string; share: number } | null;
  /** A checked file, waiting for Merge or Replace. */
  backup: Backup | null;
  /** An export that was held back because part of the journal could not be read. */
  heldBack: ExportKind | null;
  /** The time of a backup that went to the share sheet, until the person says whether they kept it. */
  offeredAt: string | null;
  /** How the last one ended, when that is more than a toast can say. */
  report: { title: string; message: string } | null;
}

export const useTransferStore = create<TransferStore>(() => ({
  work: null,
  backup: null,
  heldBack: null,
  offeredAt: null,
  report: null,
}));
