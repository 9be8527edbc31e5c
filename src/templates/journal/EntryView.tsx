import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EntryPager } from '@/components/journal/EntryPager';
import type { Reader } from '@/hooks/useReader';
import { useEntriesWithIds, useReader } from '@/hooks/useReader';
import type { Entry } from '@/types/entry';
import type { Term } from '@/types/search';

import { EntryContent } from './EntryContent';

interface EntryPaneProps {
  reader: Reader;
  /** Given when the list is a search's. */
  terms?: readonly Term[];
}

export const EntryPane = ({ reader, terms }: EntryPaneProps): ReactElement => (
  <>
    <View className="w-full max-w-reading flex-row self-center px-[5%] pb-2 pt-3">
      <EntryPager reader={reader} isResults={terms !== undefined} />
    </View>
    <EntryContent isPane reader={reader} terms={terms} />
  </>
);

interface EntryViewProps {
  entry: Entry;
  /** The list that it was opened from. Without one, the whole journal. */
  ids?: readonly string[];
  onOpen: (id: string) => void;
}

/** An entry in a second pane. */
export const EntryView = ({
  entry,
  ids,
  onOpen,
}: EntryViewProps): ReactElement | null => {
  const reader = useReader(entry, useEntriesWithIds(ids), onOpen);
  return reader && <EntryPane reader={reader} />;
};
