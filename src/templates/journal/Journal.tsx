import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { memo, useCallback, useDeferredValue, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { EntryPager } from '@/components/journal/EntryPager';
import { PaneHint } from '@/components/PaneHint';
import { Panes } from '@/components/Panes';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Sheet } from '@/components/Sheet';
import { matches, searchKey } from '@/helpers/journal/search';
import { useEntry } from '@/hooks/useEntry';
import { useIsWide } from '@/hooks/useLayout';
import { useReader } from '@/hooks/useReader';
import { useJournalStore } from '@/stores/journal.store';
import type { Found } from '@/stores/search.store';
import { useSearchStore } from '@/stores/search.store';
import type { Entry } from '@/types/entry';

import { EntryContent } from './EntryContent';
import { EntryPane } from './EntryView';
import { FilterChips } from './FilterChips';
import { JournalList } from './JournalList';
import { SearchBox } from './SearchBox';

/** The chosen entry stays through an edit, and goes when it is deleted or a new search leaves it out. */
const useChosenEntry = (
  found: Found | null,
): [Entry | undefined, (id: string | null) => void] => {
  const [id, setId] = useState<string | null>(null);
  const entry = useEntry(id);
  const key = searchKey(found);
  const [lastKey, setLastKey] = useState(key);
  if (key !== lastKey) {
    setLastKey(key);
    if (entry && found && !matches(entry, found)) setId(null);
  }
  if (id && !entry) setId(null);

  const choose = useCallback((next: string | null) => {
    // The search box's keyboard would lie over the entry.
    Keyboard.dismiss();
    setId(next);
  }, []);
  return [entry, choose];
};

const JournalHeader = memo(function JournalHeader(): ReactElement {
  return (
    <>
      <ScreenHeader title="Journal">
        <IconButton
          icon="delete-restore"
          label="Recently deleted"
          onPress={() => router.navigate('/deleted')}
        />
      </ScreenHeader>
      <View className="gap-1 px-4 pb-1">
        <SearchBox />
        <FilterChips />
      </View>
    </>
  );
});

export const Journal = (): ReactElement => {
  const isWide = useIsWide();
  // The tab answers its tap, and a letter shows in the search box, before the rows are drawn.
  // At launch there are none to wait for, and the load would keep a deferred draw waiting.
  const hasRows = useDeferredValue(
    true,
    !useJournalStore.getState().entries.length,
  );
  const found = useDeferredValue(useSearchStore((state) => state.found));
  const listed = useJournalStore(({ entries }) => found?.entries ?? entries);
  const [chosen, choose] = useChosenEntry(found);
  const latest = isWide && hasRows ? listed.at(0) : undefined;
  const reader = useReader(chosen ?? latest, listed, choose);

  return (
    <Panes
      second={
        reader ? (
          <EntryPane reader={reader} terms={found?.terms} />
        ) : (
          hasRows && <PaneHint text="Entries open here, beside their Moon." />
        )
      }
    >
      <JournalHeader />
      {hasRows && (
        <JournalList
          found={found}
          selectedId={isWide ? reader?.entry.id : undefined}
          onOpen={choose}
        />
      )}
      {!isWide && reader && (
        <Sheet
          tall
          hideTitle
          title="Entry"
          header={<EntryPager reader={reader} isResults={found !== null} />}
          onClose={() => choose(null)}
        >
          <EntryContent reader={reader} terms={found?.terms} />
        </Sheet>
      )}
    </Panes>
  );
};
