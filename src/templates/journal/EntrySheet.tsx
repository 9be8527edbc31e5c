import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';

import { goBack } from '@/actions/navigation.actions';
import { Column } from '@/components/Column';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/Loading';
import { SheetPanel } from '@/components/SheetPanel';
import { useEntry } from '@/hooks/useEntry';
import { useJournalStore } from '@/stores/journal.store';

import { EntryView } from './EntryView';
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

export const EntrySheet = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useEntry(id);
  // A deleted entry stays in sight while its sheet closes.
  const [shown, setShown] = useState(entry);
  if (entry && entry !== shown) setShown(entry);
  const isDeleted = !entry && shown?.id === id;

  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted]);

  return (
    <SheetPanel title="Entry" hideTitle onClose={goBack}>
      {shown?.id === id ? (
        <EntryView
          entry={shown}
          onOpen={(other) => router.setParams({ id: other })}
        />
      ) : (
        <MissingEntry />
      )}
    </SheetPanel>
  );
};
