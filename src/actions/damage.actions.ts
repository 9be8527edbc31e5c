import { adviceFor } from '@/helpers/errors';
import { isDamage } from '@/helpers/journal/reading';
import { phoneDay } from '@/helpers/time/wallTime';
import { removeDamagedDrafts } from '@/services/drafts.service';
import { shareFile } from '@/services/files.service';
import { removeDamagedRows } from '@/services/journal/journal.service';
import { logError } from '@/services/log.service';
import { unlessStalled } from '@/services/storage.service';
import { useDraftsStore } from '@/stores/drafts.store';
import { useJournalStore } from '@/stores/journal.store';
import type { UnreadablePart } from '@/types/storage';

import { loadJournal } from './journal.actions';
import { showToast } from './toast.actions';

export interface Damage {
  pages: UnreadablePart[];
  drafts: UnreadablePart[];
}

/** Shares the stored text that could not be opened, exactly as it is. Gives what went into the file. */
export const exportDamagedText = async (): Promise<Damage | null> => {
  const [pages, drafts] = [useJournalStore, useDraftsStore].map((store) =>
    store.getState().unreadable.filter(isDamage),
  );
  const name = `earthshine-damaged-text-${phoneDay(Date.now())}.txt`;
  try {
    await shareFile({ name, mimeType: 'text/plain' }, async (write) =>
      [...pages, ...drafts].forEach(({ key, text }) =>
        write(`${key}\n${text}\n\n`),
      ),
    );
    return { pages, drafts };
  } catch (error) {
    logError('damage.export', error);
    showToast(`The file could not be made. ${adviceFor(error)}`);
    return null;
  }
};

export const removeDamagedText = async ({
  pages,
  drafts,
}: Damage): Promise<void> => {
  try {
    await unlessStalled(
      Promise.all([removeDamagedRows(pages), removeDamagedDrafts(drafts)]),
    );
    showToast('Damaged text removed');
  } catch (error) {
    logError('damage.remove', error);
    showToast(`The damaged text could not be removed. ${adviceFor(error)}`);
  }
  await loadJournal();
};
