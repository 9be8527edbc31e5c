import type { Exported, Format } from '@/helpers/backup/format';
import type { BackupRow } from '@/helpers/backup/read';
import {
  checkOpening,
  checkRow,
  readBackupFile,
  readEdit,
  readEmotion,
  readEntry,
  withTrueMoon,
} from '@/helpers/backup/read';
import { checkSize, Refusal } from '@/helpers/backup/refusal';
import type { BackupFile } from '@/helpers/backup/schema';
import { draftOf } from '@/helpers/journal/drafts';
import type { Draft, Entry } from '@/types/entry';
import type { OnProgress, ReadableFile, WriteText } from '@/types/files';

import { logError } from './log.service';
import { inSlices, yieldToUi } from './scheduler.service';

export interface Backup extends Omit<
  BackupFile,
  'entries' | 'emotions' | 'edits'
> {
  entries: Entry[];
  /** Unfinished new entries and unsaved edits. */
  drafts: Draft[];
}

const CHUNK = 256 * 1024;

const readText = async ({ size, read }: ReadableFile): Promise<string> => {
  // It drops a byte-order mark, and is strict so that no letter is silently replaced.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  for (let at = 0; at < size; at += CHUNK) {
    const bytes = await read(at, Math.min(CHUNK, size - at));
    try {
      parts.push(decoder.decode(bytes, { stream: true }));
    } catch (error) {
      logError('backup.readText', error);
      throw new Refusal(
        'The file is not UTF-8 text. If it is a backup, save it again as UTF-8.',
      );
    }
    // White space at the start is dropped, so the first part is the one that opens the file.
    if (parts.length === 1) {
      if (parts[0].trim()) checkOpening(parts[0]);
      else parts.pop();
    }
    await yieldToUi();
  }
  return parts.join('');
};

/** Checks the whole file. Rejects with a Refusal that names the first fault. */
export const readBackup = async (
  file: ReadableFile,
  onProgress?: OnProgress,
): Promise<Backup> => {
  checkSize(file.size);
  const { entries, emotions, edits, ...rest } = readBackupFile(
    await readText(file),
  );
  await yieldToUi();
  const rows = new Map<string, BackupRow>();
  await inSlices(entries, (raw, index) => readEntry(rows, raw, index));
  await inSlices(emotions, (raw, index) => readEmotion(rows, raw, index));
  const all = [...rows.values()];
  await inSlices(all, checkRow);

  const backup: Backup = { ...rest, entries: [], drafts: [] };
  await inSlices(
    all,
    ({ entry, isDraft }) =>
      isDraft
        ? backup.drafts.push(draftOf(entry, false))
        : backup.entries.push(withTrueMoon(entry)),
    { onProgress },
  );
  await inSlices(edits, (raw, index) =>
    backup.drafts.push(readEdit(rows, raw, index)),
  );
  return backup;
};

/** Rejects with a Refusal rather than finish a backup that restore would turn away. */
export const writeExport = async (
  format: Format,
  exported: Exported,
  write: WriteText,
  onProgress?: OnProgress,
): Promise<void> => {
  const pieces = format.piecesOf(exported);
  let pending = '';
  await inSlices(
    pieces,
    (piece, index) => {
      pending += piece();
      if (pending.length < CHUNK && index < pieces.length - 1) return;
      const size = write(pending);
      pending = '';
      if (format.restores) checkSize(size);
    },
    { onProgress },
  );
};
