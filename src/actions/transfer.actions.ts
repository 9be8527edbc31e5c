import { Refusal } from '@/helpers/backup/refusal';
import { yieldToUi } from '@/services/scheduler.service';
import type { Transfer } from '@/stores/transfer.store';
import { useTransferStore } from '@/stores/transfer.store';
import type { OnProgress } from '@/types/files';

export const showTransfer = (transfer: Transfer): void =>
  useTransferStore.setState({ transfer });

export const report = (title: string, message: string): void =>
  showTransfer({ step: 'report', title, message });

export const dismissTransfer = (): void => showTransfer({ step: 'idle' });

export const isTransferring = (): boolean =>
  useTransferStore.getState().transfer.step === 'working';

export const reasonFor = (error: unknown, otherwise: string): string =>
  error instanceof Refusal ? error.message : otherwise;

/** Runs long work on the whole journal behind a progress dialog, one piece of work at a time. */
export const withProgress = async (
  label: string,
  task: (onProgress: OnProgress) => Promise<void>,
): Promise<void> => {
  if (isTransferring()) return;
  let shown: number | undefined;
  const onProgress: OnProgress = (exact) => {
    const share = Math.floor(exact * 50) / 50;
    if (share !== shown) showTransfer({ step: 'working', label, share });
    shown = share;
  };
  onProgress(0);
  try {
    await yieldToUi();

    await task(onProgress);
  } finally {
    if (isTransferring()) dismissTransfer();
  }
};
