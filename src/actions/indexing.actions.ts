import { promptsIn } from '@/helpers/inspiration/quoted';
import { searchableText } from '@/helpers/journal/search';
import { inSlices, yieldToUi } from '@/services/scheduler.service';
import { useAnswersStore } from '@/stores/answers.store';
import { useJournalStore } from '@/stores/journal.store';
import type { Entry } from '@/types/entry';

/** Reads the journal through in idle moments, so that Inspiration and Search need not. */
export const indexJournal = async (): Promise<void> => {
  const { entries } = useJournalStore.getState();
  const isWanted = (): boolean =>
    useJournalStore.getState().entries === entries;
  const answers = new Map<string, Entry>();
  const noteAnswers = (entry: Entry): void => {
    for (const id of promptsIn(entry).answered)
      if (!answers.has(id)) answers.set(id, entry);
  };

  await yieldToUi();
  if (!isWanted() || !(await inSlices(entries, noteAnswers, { isWanted })))
    return;
  useAnswersStore.setState({ answers });
  await inSlices(entries, searchableText, { isWanted });
};
