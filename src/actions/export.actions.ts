import { phoneDay } from '@/helpers/time/wallTime';
import { shareFile } from '@/services/files.service';
import { useDraftsStore } from '@/stores/drafts.store';
import { useJournalStore } from '@/stores/journal.store';

import { showToast } from './toast.actions';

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
  ).catch(() =>
    showToast('The file could not be made. Free some space and try again.'),
  );
};
