import Constants from 'expo-constants';

import type { Exported, Format } from '@/helpers/backup/format';
import { JSON_FORMAT } from '@/helpers/backup/json';
import { MARKDOWN_FORMAT } from '@/helpers/backup/markdown';
import { rowsOf } from '@/helpers/backup/rows';
import { adviceFor, StallError } from '@/helpers/errors';
import { isIncomplete } from '@/helpers/journal/reading';
import { phoneDay } from '@/helpers/time/wallTime';
import { writeExport } from '@/services/backup.service';
import { shareFile } from '@/services/files.service';
import { usesHour12 } from '@/services/locale.service';
import { logError } from '@/services/log.service';
import { unlessStalled } from '@/services/storage.service';
import { useDraftsStore } from '@/stores/drafts.store';
import { useJournalStore } from '@/stores/journal.store';
import { usePreferencesStore } from '@/stores/preferences.store';
import type { ExportKind } from '@/stores/transfer.store';
import { hasLoaded, waitFor } from '@/stores/waitFor';
import type { OnProgress } from '@/types/files';

import { loadJournal } from './journal.actions';
import { changePreferences } from './preferences.actions';
import { showToast } from './toast.actions';
import {
  dismissTransfer,
  reasonFor,
  report,
  showTransfer,
  withProgress,
} from './transfer.actions';

const FILES: Record<ExportKind, { subject: string; format: Format }> = {
  markdown: { subject: 'journal', format: MARKDOWN_FORMAT },
  json: { subject: 'journal', format: JSON_FORMAT },
  backup: { subject: 'backup', format: JSON_FORMAT },
};

const hasGaps = (): boolean =>
  [useJournalStore, useDraftsStore].some((store) =>
    isIncomplete(store.getState()),
  );

const loadWhole = async (): Promise<void> => {
  if (hasGaps()) await loadJournal();
  await waitFor(useJournalStore, hasLoaded);
  await waitFor(useDraftsStore, hasLoaded);
};

const gatherJournal = (): Exported => ({
  rows: rowsOf(
    useJournalStore.getState().entries,
    useDraftsStore.getState().drafts,
  ),
  preferences: usePreferencesStore.getState(),
  isIncomplete: hasGaps(),
  appVersion: Constants.expoConfig?.version ?? null,
  hour12: usesHour12(),
  now: Date.now(),
});

export const recordBackup = async (lastBackupAt: string): Promise<void> => {
  dismissTransfer();
  await changePreferences(() => ({ lastBackupAt }));
};

const shareJournal = async (
  kind: ExportKind,
  onProgress: OnProgress,
): Promise<void> => {
  const { subject, format } = FILES[kind];
  const exported = gatherJournal();
  const mark = exported.isIncomplete ? '-incomplete' : '';
  const name = `earthshine-${subject}-${phoneDay(exported.now)}${mark}.${format.extension}`;
  const outcome = await shareFile(
    { name, mimeType: format.mimeType },
    (write) => writeExport(format, exported, write, onProgress),
  );
  if (outcome === 'saved') showToast(`Saved as ${name}`);
  if (kind !== 'backup' || exported.isIncomplete) return;
  const madeAt = new Date(exported.now).toISOString();
  if (outcome === 'saved') await recordBackup(madeAt);
  else showTransfer({ step: 'shared', madeAt });
};

export const exportJournal = (
  kind: ExportKind,
  evenIfIncomplete = false,
): Promise<void> =>
  withProgress('Preparing your journal', async (onProgress) => {
    await unlessStalled(loadWhole());
    if (hasGaps() && !evenIfIncomplete)
      showTransfer({ step: 'incomplete', kind });
    else await shareJournal(kind, onProgress);
  }).catch((error) => {
    logError('export', error);
    if (error instanceof StallError) {
      return showTransfer({
        step: 'stalled',
        message: 'Your journal could not be read, so no file was made.',
        onRetry: () => exportJournal(kind),
      });
    }
    report(
      'No file was made',
      reasonFor(error, `The file could not be written. ${adviceFor(error)}`),
    );
  });
