import { countEntries, countOf, formatNumber } from '@/helpers/text/words';
import type { Backup } from '@/services/backup.service';
import { readBackup } from '@/services/backup.service';
import { pickFile } from '@/services/files.service';
import {
  mergeEntries,
  replaceEntries,
} from '@/services/journal/journal.service';
import { logAndReturn, logError } from '@/services/log.service';
import { useDraftsStore } from '@/stores/drafts.store';
import { useJournalStore } from '@/stores/journal.store';
import type { Draft } from '@/types/entry';
import type { OnProgress } from '@/types/files';

import { makeRoomForDraft, persistDraft } from './drafts.actions';
import { loadJournal } from './journal.actions';
import { changePreferences } from './preferences.actions';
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
        showTransfer({
          step: 'choosing',
          backup: await readBackup(file, onProgress),
        });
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

/** Adds the file's drafts that are new here. Those on the phone all stay, beside their entry if it came. */
const restoreDrafts = async (fromFile: readonly Draft[]): Promise<string> => {
  const { entries } = useJournalStore.getState();
  const saved = new Set(entries.map(({ id }) => id));
  const held = useDraftsStore.getState().drafts;
  for (const draft of held)
    if (!draft.isEdit && saved.has(draft.id))
      await persistDraft({ ...draft, isEdit: true });

  const outcomes: boolean[] = [];
  for (const draft of fromFile.filter(({ id }) => !saved.has(id))) {
    const hasRoom = await makeRoomForDraft(draft.id);
    if (!useDraftsStore.getState().drafts.some(({ id }) => id === draft.id))
      outcomes.push(hasRoom && (await persistDraft(draft)));
  }
  const failed = outcomes.filter((isStored) => !isStored).length;
  if (failed)
    return ` ${countOf(failed, 'draft')} could not be stored, so keep the file.`;
  return outcomes.length
    ? ` ${countOf(outcomes.length, 'draft')} came back too.`
    : '';
};

const restore = (
  backup: Backup,
  /** Says how many entries it added. */
  writeEntries: (onProgress: OnProgress) => Promise<number>,
  failure: string,
): Promise<void> => {
  return withProgress('Restoring your journal', async (onProgress) => {
    const added = await writeEntries(onProgress).catch(
      logAndReturn('restore.restore', null),
    );
    await loadJournal();
    if (added === null) return report('The restore did not finish', failure);
    const skipped = formatNumber(backup.entries.length - added);
    report(
      'Journal restored',
      `${countEntries(added)} added, ${skipped} skipped.${await restoreDrafts(backup.drafts)}`,
    );
  });
};

export const mergeBackup = (backup: Backup): Promise<void> =>
  restore(
    backup,
    (onProgress) => mergeEntries(backup.entries, onProgress),
    'Nothing in your journal was lost. Free some space and merge the same file again to add the rest.',
  );

export const replaceWithBackup = (backup: Backup): Promise<void> =>
  restore(
    backup,
    async (onProgress) => {
      const { entries, profile, settings } = backup;
      await replaceEntries(entries, onProgress);
      await changePreferences(() => ({
        profile: { ...profile, onboarded: true },
        settings,
      }));
      return entries.length;
    },
    'Your journal is as it was. Replace needs room for both journals for a moment: free some space and try again.',
  );
