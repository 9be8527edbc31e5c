import type { Backup } from '@/services/backup.service';
import { readBackup } from '@/services/backup.service';
import { pickFile } from '@/services/files.service';
import { logError } from '@/services/log.service';
import { unlessStalled } from '@/services/storage.service';
import { useJournalStore } from '@/stores/journal.store';
import { hasLoaded, waitFor } from '@/stores/waitFor';

import type { Restore } from './applyBackup.actions';
import {
  applyMerge,
  applyReplace,
  restoreAndReport,
} from './applyBackup.actions';
import { exclusively } from './copies.actions';
import {
  reasonFor,
  report,
  showTransfer,
  withProgress,
} from './transfer.actions';

/** Asks for a file and checks all of it. Nothing changes until Merge or Replace. */
export const chooseBackup = async (): Promise<void> => {
  try {
    await pickFile((file) =>
      withProgress('Checking the backup', async (onProgress) => {
        const backup = await readBackup(file, onProgress);
        // The choice says how many entries are here.
        await waitFor(useJournalStore, hasLoaded);
        showTransfer({ step: 'choosing', backup });
      }),
    );
  } catch (error) {
    logError('restore.read', error);
    report(
      'This file cannot be restored',
      `${reasonFor(error, 'The file could not be read.')} Your journal is unchanged.`,
    );
  }
};

const RESTORING = 'Restoring your journal';

/**
 * After a stall the person can leave and write. A restore that has begun is ahead of
 * that writing in the queue. One that has not is called off, since it would erase it.
 */
const run = (restore: Restore, backup: Backup): Promise<void> =>
  withProgress(RESTORING, (onProgress) => {
    let state: 'queued' | 'begun' | 'cancelled' = 'queued';
    const work = exclusively(async () => {
      if (state === 'cancelled') return;
      state = 'begun';
      await restoreAndReport(restore, backup, onProgress);
    });
    const watch = (): Promise<void> =>
      unlessStalled(work).catch((error) => {
        logError('restore', error);
        const hasBegun = state === 'begun';
        if (!hasBegun) state = 'cancelled';
        showTransfer({
          step: 'stalled',
          message: hasBegun
            ? 'The restore has not finished, so keep the file. It goes on if storage answers.'
            : 'The restore has not begun, and your journal is unchanged.',
          onRetry: () =>
            hasBegun ? withProgress(RESTORING, watch) : run(restore, backup),
        });
      });
    return watch();
  });

export const mergeBackup = (backup: Backup): Promise<void> =>
  run(applyMerge, backup);

export const replaceWithBackup = (backup: Backup): Promise<void> =>
  run(applyReplace, backup);
