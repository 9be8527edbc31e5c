import { Refusal } from '@/helpers/backup/refusal';
import { breathe } from '@/services/scheduler.service';
import { useDraftsStore } from '@/stores/drafts.store';
import { useJournalStore } from '@/stores/journal.store';
import { useTransferStore } from '@/stores/transfer.store';
import { hasLoaded, until } from '@/stores/until';
import type { OnProgress } from '@/types/files';

const { getState, setState } = useTransferStore;

export const report = (title: string, message: string): void =>
  setState({ report: { title, message } });

export const dismissTransfer = (): void =>
  setState({ backup: null, heldBack: null, offeredAt: null, report: null });

export const reasonFor = (error: unknown, otherwise: string): string =>
  error instanceof Refusal ? error.message : otherwise;

/** Runs long work on the whole journal behind a progress dialog, one piece of work at a time. */
export const withProgress = async (
  label: string,
  task: (onProgress: OnProgress) => Promise<void>,
): Promise<void> => {
  if (getState().work) return;
  const onProgress: OnProgress = (exact) => {
    const share = Math.floor(exact * 50) / 50;
    if (share !== getState().work?.share) setState({ work: { label, share } });
  };
  onProgress(0);
  try {
    await breathe();
    await Promise.all([
      until(useJournalStore, hasLoaded),
      until(useDraftsStore, hasLoaded),
    ]);
    await task(onProgress);
  } finally {
    setState({ work: null });
  }
};
