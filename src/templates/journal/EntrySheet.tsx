import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';

import { goBack } from '@/actions/navigation.actions';
import { Column } from '@/components/Column';
import { EmptyState } from '@/components/EmptyState';
import { Exiting } from '@/components/Exiting';
import { EntryPager } from '@/components/journal/EntryPager';
import { Loading } from '@/components/Loading';
import { SheetPanel } from '@/components/SheetPanel';
import { useEntry } from '@/hooks/useEntry';
import { useIsDrawn } from '@/hooks/usePanelMotion';
import { useEntriesWithIds, useReader } from '@/hooks/useReader';
import { useJournalStore } from '@/stores/journal.store';
import { useReaderStore } from '@/stores/reader.store';

import { EntryContent } from './EntryContent';
import { JournalNotice } from './JournalNotice';

const MissingEntry = (): ReactElement =>
  useJournalStore(({ status }) => status === 'loading') ? (
    <Loading label="Opening the entry" />
  ) : (
    <Column>
      <JournalNotice />
      <EmptyState
        title="This entry is not in your journal"
        message="It may have been deleted. Close this to see the others."
      />
    </Column>
  );

interface ReaderSheetProps {
  firstId: string;
}

const ReaderSheet = ({ firstId }: ReaderSheetProps): ReactElement => {
  const [id, setId] = useState(firstId);
  const list = useEntriesWithIds(
    useReaderStore((state) => (state.id === firstId ? state.ids : undefined)),
  );
  const entry = useEntry(id);
  // A deleted entry stays in sight while its sheet closes.
  const [shown, setShown] = useState(entry);
  if (entry && entry !== shown) setShown(entry);
  const isDeleted = !entry && shown?.id === id;
  const reader = useReader(entry ?? shown, list, setId);

  const [isClosed, setClosed] = useState(false);
  const isOpen = !isClosed && !isDeleted;
  const isDrawn = useIsDrawn(isOpen);
  useEffect(() => {
    if (!isDrawn) goBack();
  }, [isDrawn]);

  return (
    <Exiting when={!isOpen}>
      <SheetPanel
        tall
        hideTitle
        title="Entry"
        header={reader && <EntryPager reader={reader} />}
        onClose={() => setClosed(true)}
      >
        {reader ? <EntryContent reader={reader} /> : <MissingEntry />}
      </SheetPanel>
    </Exiting>
  );
};

export const EntrySheet = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReaderSheet key={id} firstId={id} />;
};
