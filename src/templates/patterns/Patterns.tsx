import type { ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import { openEditor, openEntry } from '@/actions/navigation.actions';
import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/Loading';
import { PaneHint } from '@/components/PaneHint';
import { Panes } from '@/components/Panes';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Segments } from '@/components/Segments';
import { useEntry } from '@/hooks/useEntry';
import { useIsWide } from '@/hooks/useLayout';
import { useJournalStore } from '@/stores/journal.store';
import { EntryView } from '@/templates/journal/EntryView';
import { JournalNotice } from '@/templates/journal/JournalNotice';
import type { Entry } from '@/types/entry';

import { InsightsView } from './InsightsView';
import { PickedEntries } from './PickedEntries';
import { WheelView } from './WheelView';

const VIEWS = ['Wheel', 'Insights'] as const;

interface Picked {
  title: string;
  ids: Set<string>;
}

export const Patterns = (): ReactElement => {
  const isWide = useIsWide();
  const entries = useJournalStore((state) => state.entries);
  // Figures from half a journal would be wrong.
  const isLoading = useJournalStore(({ status }) => status === 'loading');
  const [view, setView] = useState<(typeof VIEWS)[number]>('Wheel');
  const [picked, setPicked] = useState<Picked | null>(null);
  const [selectedId, select] = useState<string | null>(null);
  const selected = useEntry(selectedId);

  const list = (title: string, found: Entry[]): void =>
    setPicked({ title, ids: new Set(found.map(({ id }) => id)) });
  const open = ({ id }: Entry): void => {
    setPicked(null);
    (isWide ? select : openEntry)(id);
  };

  const content = (): ReactElement => {
    if (isLoading) return <Loading label="Reading your journal" />;
    if (!entries.length) {
      return (
        <EmptyState
          title="Patterns grow with your journal"
          message="Each entry becomes a dot on the Wheel. Insights begin once a phase has five entries."
        >
          <Button label="Write" icon="pencil" onPress={openEditor} />
        </EmptyState>
      );
    }
    return view === 'Wheel' ? (
      <WheelView entries={entries} onOpen={open} onList={list} />
    ) : (
      <InsightsView entries={entries} onList={list} />
    );
  };

  return (
    <Panes
      detail={
        picked && {
          title: picked.title,
          onClose: () => setPicked(null),
          children: <PickedEntries ids={picked.ids} />,
        }
      }
      second={
        selected ? (
          <EntryView isPane entry={selected} onOpen={select} />
        ) : (
          <PaneHint text="Choose a dot, a Moon or a card, and its entries open here." />
        )
      }
    >
      <ScreenHeader title="Patterns" />
      <View className="px-4 pb-2">
        <Segments names={VIEWS} chosen={view} onChoose={setView} />
      </View>
      <Column key={view} className="px-4 pb-6">
        <JournalNotice />
        {content()}
      </Column>
    </Panes>
  );
};
