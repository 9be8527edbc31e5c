import Constants from 'expo-constants';

import type { Exported, Format } from '@/helpers/backup/format';
import { JSON_FORMAT } from '@/helpers/backup/json';
import { MARKDOWN_FORMAT } from '@/helpers/backup/markdown';
import { adviceFor } from '@/helpers/errors';
import { stampWithMoon } from '@/helpers/journal/entries';
import { isIncomplete } from '@/helpers/journal/reading';
import { phoneDay } from '@/helpers/time/wallTime';
import { writeExport } from '@/services/backup.service';
import { shareFile } from '@/services/files.service';
import { usesHour12 } from '@/services/locale.service';
import { logError } from '@/services/log.service';
import { useDraftsStore } from '@/stores/drafts.store';
import { useJournalStore } from '@/stores/journal.store';
import { usePreferencesStore } from '@/stores/preferences.store';
import type { ExportKind } from '@/stores/transfer.store';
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

/** Shares the stored text that could not be opened, exactly as it is. */
export const exportDamagedText = async (): Promise<void> => {
  const parts = [useJournalStore, useDraftsStore]
    .flatMap((store) => store.getState().unreadable)
    .filter(({ text }) => text !== null);
  if (!parts.length)
    return showToast('That part could not be read at all. Try again later.');

  const name = `earthshine-damaged-text-${phoneDay(Date.now())}.txt`;
  await shareFile({ name, mimeType: 'text/plain' }, async (write) =>
    parts.forEach(({ key, text }) => write(`${key}\n${text}\n\n`)),
  ).catch((error) => {
    logError('export.damaged', error);
    showToast(`The file could not be made. ${adviceFor(error)}`);
  });
};

const FILES: Record<ExportKind, { subject: string; format: Format }> = {
  markdown: { subject: 'journal', format: MARKDOWN_FORMAT },
  json: { subject: 'journal', format: JSON_FORMAT },
  backup: { subject: 'backup', format: JSON_FORMAT },
};

const hasGaps = (): boolean =>
  [useJournalStore, useDraftsStore].some((store) =>
    isIncomplete(store.getState()),
  );

const gatherJournal = (): Exported => {
  const { entries } = useJournalStore.getState();
  const unfinished = useDraftsStore
    .getState()
    .drafts.filter((draft) => !entries.some(({ id }) => id === draft.id));
  return {
    rows: [
      ...entries.map((entry) => ({ entry, isDraft: false })).reverse(),
      ...unfinished.map((draft) => ({
        entry: stampWithMoon(draft),
        isDraft: true,
      })),
    ],
    preferences: usePreferencesStore.getState(),
    isIncomplete: hasGaps(),
    appVersion: Constants.expoConfig?.version ?? null,
    hour12: usesHour12(),
    now: Date.now(),
  };
};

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
    if (hasGaps()) await loadJournal();
    if (hasGaps() && !evenIfIncomplete)
      showTransfer({ step: 'incomplete', kind });
    else await shareJournal(kind, onProgress);
  }).catch((error) => {
    logError('export', error);
    report(
      'No file was made',
      reasonFor(error, `The file could not be written. ${adviceFor(error)}`),
    );
  });
