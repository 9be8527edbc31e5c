import { withUnsetFrom } from '@/helpers/backup/preferences';
import { adviceFor, UnconfirmedError } from '@/helpers/errors';
import { isNewer } from '@/helpers/journal/copies';
import { draftOf, readsTheSame } from '@/helpers/journal/drafts';
import { isIncomplete } from '@/helpers/journal/reading';
import { countEntries, countOf, formatNumber } from '@/helpers/text/words';
import type { Backup } from '@/services/backup.service';
import {
  mergeEntries,
  replaceEntries,
} from '@/services/journal/journal.service';
import { logAndReturn, logError } from '@/services/log.service';
import { useJournalStore } from '@/stores/journal.store';
import type { Draft, Entry } from '@/types/entry';
import type { OnProgress } from '@/types/files';
import type { Preferences } from '@/types/preferences';

import { admitCopy, canTrustEntries } from './copies.actions';
import { reloadJournal } from './journal.actions';
import { storePreferences } from './preferences.actions';
import { report } from './transfer.actions';

/** What a restore has to say, a sentence at a time. */
interface Outcome {
  sentences: string[];
  isFinished: boolean;
}

const fallShort = (outcome: Outcome, sentence: string): void => {
  outcome.sentences.push(sentence);
  outcome.isFinished = false;
};

/** Stores the copies that are new here, and says how many those were. */
const admitAll = async (
  copies: readonly Draft[],
  outcome: Outcome,
): Promise<number> => {
  let admitted = 0;
  let failed = 0;
  for (const copy of copies) {
    const draft = await admitCopy(copy).catch(
      logAndReturn('restore.draft', 'failed'),
    );
    if (draft === 'failed') failed += 1;
    else if (draft) admitted += 1;
  }
  if (failed)
    fallShort(
      outcome,
      `${countOf(failed, 'draft')} could not be stored, so keep the file.`,
    );
  return admitted;
};

const restoreDrafts = async (
  { drafts }: Backup,
  outcome: Outcome,
): Promise<void> => {
  const admitted = await admitAll(drafts, outcome);
  if (admitted)
    outcome.sentences.push(`${countOf(admitted, 'draft')} came back too.`);
};

const restorePreferences = (
  change: (current: Preferences) => Partial<Preferences>,
  outcome: Outcome,
): Promise<void> =>
  storePreferences(change).catch((error) => {
    logError('restore.preferences', error);
    fallShort(outcome, 'The backup’s settings could not be stored.');
  });

/** Gives the write's error, if any. Part of it may have landed all the same, so the journal is read again. */
const writeAndReload = async (write: Promise<unknown>): Promise<unknown> => {
  const failure = await write.then(
    () => null,
    (error) => {
      logError('restore.entries', error);
      return error;
    },
  );
  await reloadJournal();
  if (failure instanceof UnconfirmedError || !canTrustEntries())
    throw new UnconfirmedError();
  return failure;
};

const entriesById = (): Map<string, Entry> =>
  new Map(useJournalStore.getState().entries.map((entry) => [entry.id, entry]));

export type Restore = (
  backup: Backup,
  outcome: Outcome,
  onProgress: OnProgress,
) => Promise<void>;

export const applyMerge: Restore = async (backup, outcome, onProgress) => {
  if (isIncomplete(useJournalStore.getState())) await reloadJournal();
  const before = entriesById();
  // First, since the journal is no longer empty when an interrupted Merge is run again.
  if (!before.size && !isIncomplete(useJournalStore.getState()))
    await restorePreferences(
      (current) => withUnsetFrom(backup, current),
      outcome,
    );

  const failure = await writeAndReload(
    mergeEntries(backup.entries, onProgress),
  );

  const after = entriesById();
  const missing = backup.entries.filter(({ id }) => !after.has(id)).length;
  const added = backup.entries.filter(
    ({ id }) => after.has(id) && !before.has(id),
  ).length;
  outcome.sentences.unshift(
    `${countEntries(added)} added, ${formatNumber(backup.entries.length - added - missing)} skipped.`,
  );

  const newer = backup.entries.filter((entry) => {
    const own = after.get(entry.id);
    return own && isNewer(entry, own) && !readsTheSame(entry, own);
  });
  const edits = await admitAll(
    newer.map((entry) => draftOf(entry, true)),
    outcome,
  );
  if (edits)
    outcome.sentences.push(
      `The file has newer text for ${countEntries(edits)}. It waits in the Journal as ${edits === 1 ? 'an unsaved edit' : 'unsaved edits'}.`,
    );
  if (!missing) return restoreDrafts(backup, outcome);
  fallShort(
    outcome,
    `${countEntries(missing)} could not be added, and nothing in your journal was lost. Merging the same file again adds the rest. ${adviceFor(failure)}`,
  );
};

export const applyReplace: Restore = async (backup, outcome, onProgress) => {
  const { entries, profile, settings } = backup;
  const failure = await writeAndReload(replaceEntries(entries, onProgress));
  if (failure)
    return fallShort(
      outcome,
      `Your journal is as it was. Replace keeps both journals until the new one is whole. ${adviceFor(failure)}`,
    );

  outcome.sentences.push(
    `Your journal now has the backup’s ${countEntries(entries.length)}.`,
  );
  await restorePreferences(
    () => ({ profile: { ...profile, onboarded: true }, settings }),
    outcome,
  );
  await restoreDrafts(backup, outcome);
};

export const restoreAndReport = async (
  restore: Restore,
  backup: Backup,
  onProgress: OnProgress,
): Promise<void> => {
  const outcome: Outcome = { sentences: [], isFinished: true };
  await restore(backup, outcome, onProgress).catch((error) => {
    logError('restore', error);
    fallShort(outcome, adviceFor(error));
  });
  report(
    outcome.isFinished ? 'Journal restored' : 'The restore did not finish',
    outcome.sentences.join(' '),
  );
};
