import { searchableText } from '@/helpers/journal/search';
import { memoize } from '@/helpers/memoize';
import { quotedLines } from '@/helpers/text/quotes';
import { inSlices, yieldToUi } from '@/services/scheduler.service';
import { useAnswersStore } from '@/stores/answers.store';
import { useJournalStore } from '@/stores/journal.store';
import type { Entry } from '@/types/entry';

const quotesIn = memoize(({ body }: Entry) => quotedLines(body), new WeakMap());

/** Reads the journal through in idle moments, so that Inspiration and Search need not. */
export const indexJournal = async (): Promise<void> => {
  const { entries } = useJournalStore.getState();
  const isWanted = (): boolean =>
    useJournalStore.getState().entries === entries;
  const answers = new Map<string, string>();
  const noteAnswers = (entry: Entry): void => {
    for (const quote of quotesIn(entry))
      if (!answers.has(quote)) answers.set(quote, entry.entryAt);
  };

  await yieldToUi();
  if (!isWanted() || !(await inSlices(entries, noteAnswers, { isWanted })))
    return;
  useAnswersStore.setState({ answers });
  await inSlices(entries, searchableText, { isWanted });
};
