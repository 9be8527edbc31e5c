import type { ReactElement } from 'react';
import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { openEditor } from '@/actions/navigation.actions';
import { clearSearch } from '@/actions/search.actions';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { EmptyState } from '@/components/EmptyState';
import { EntryList } from '@/components/journal/EntryList';
import { Loading } from '@/components/Loading';
import { WriteButton } from '@/components/WriteButton';
import { isIncomplete } from '@/helpers/journal/reading';
import { countEntries } from '@/helpers/text/words';
import { useDraftsStore } from '@/stores/drafts.store';
import { useJournalStore } from '@/stores/journal.store';
import { useSearchStore } from '@/stores/search.store';

import { DraftRows } from './DraftRows';
import { JournalNotice } from './JournalNotice';

interface JournalListProps {
  selectedId: string | null;
  onOpen: (id: string) => void;
}

export const JournalList = (props: JournalListProps): ReactElement => {
  const all = useJournalStore(({ entries }) => entries);
  const isLoading = useJournalStore(({ status }) => status === 'loading');
  const hasGaps = useJournalStore(isIncomplete);
  // The letter shows in the search box before the rows are redrawn.
  const found = useDeferredValue(useSearchStore((state) => state.found));
  const hasDrafts = useDraftsStore(({ drafts }) => drafts.length > 0) && !found;

  const entries = found?.entries ?? all;
  const isUnfinished = isLoading || found?.among === null;
  const isNew = !all.length && !hasDrafts && !isLoading && !hasGaps;

  if (isNew) {
    return (
      <Column>
        <JournalNotice />
        <EmptyState
          title="Your first entry starts here"
          message="Write a few lines, and the Moon of that moment is kept beside them."
        >
          <Button label="Write" icon="pencil" onPress={openEditor} />
        </EmptyState>
      </Column>
    );
  }
  return (
    <>
      {found && (
        <View className="-mt-2 flex-row items-center justify-between gap-3 px-4">
          <AppText
            aria-live="polite"
            variant="small"
            tone="muted"
            className="shrink"
          >
            {countEntries(entries.length) + (isUnfinished ? ' so far' : '')}
          </AppText>
          <Button kind="link" label="Clear" onPress={clearSearch} />
        </View>
      )}
      <EntryList
        {...props}
        hasMonths
        entries={entries}
        terms={found?.terms}
        subject={found && JSON.stringify([found.terms, found.filters])}
        header={
          <>
            <JournalNotice />
            {hasDrafts && <DraftRows />}
            {!entries.length && isUnfinished && (
              <Loading label="Reading your journal" />
            )}
            {!entries.length && !isUnfinished && found && (
              <EmptyState
                title="Nothing matches"
                message="Try fewer words, or clear the filters."
              />
            )}
          </>
        }
      />
      <WriteButton onPress={openEditor} />
    </>
  );
};
