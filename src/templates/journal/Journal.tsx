import type { ReactElement } from 'react';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { openEntry } from '@/actions/navigation.actions';
import { PaneHint } from '@/components/PaneHint';
import { Panes } from '@/components/Panes';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useEntry } from '@/hooks/useEntry';
import { useIsWide } from '@/hooks/useLayout';

import { EntryView } from './EntryView';
import { FilterChips } from './FilterChips';
import { JournalList } from './JournalList';
import { SearchBox } from './SearchBox';

export const Journal = (): ReactElement => {
  const isWide = useIsWide();
  const [selectedId, select] = useState<string | null>(null);
  const selected = useEntry(selectedId);
  // The tab answers its tap before the rows are drawn.
  const hasRows = useDeferredValue(true, false);
  return (
    <Panes
      second={
        selected ? (
          <EntryView isPane entry={selected} onOpen={select} />
        ) : (
          <PaneHint text="Entries open here, beside their Moon." />
        )
      }
    >
      <ScreenHeader title="Journal" />
      <View className="gap-1 px-4 pb-1">
        <SearchBox />
        <FilterChips />
      </View>
      {hasRows && (
        <JournalList
          selectedId={isWide ? selectedId : null}
          onOpen={isWide ? select : openEntry}
        />
      )}
    </Panes>
  );
};
