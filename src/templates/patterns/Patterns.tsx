import type { ReactElement } from 'react';
import { useMemo, useState } from 'react';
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
import { Sheet } from '@/components/Sheet';
import type { WheelFilter } from '@/helpers/insights/wheel';
import { entriesOnWheel } from '@/helpers/insights/wheel';
import { phoneDay } from '@/helpers/time/wallTime';
import { useEntry } from '@/hooks/useEntry';
import { useIsWide } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';
import { useJournalStore } from '@/stores/journal.store';
import { EntryView } from '@/templates/journal/EntryView';
import { JournalNotice } from '@/templates/journal/JournalNotice';
import type { EntryPick } from '@/types/patterns';

import { InsightsView } from './InsightsView';
import { PickedEntries } from './PickedEntries';
import { WheelView } from './WheelView';

const VIEWS = ['Wheel', 'Insights'] as const;

export const Patterns = (): ReactElement => {
  const isWide = useIsWide();
  const entries = useJournalStore((state) => state.entries);
  // Figures from half a journal would be wrong.
  const isLoading = useJournalStore(({ status }) => status === 'loading');
  const [view, setView] = useState<(typeof VIEWS)[number]>('Wheel');
  const [filter, setFilter] = useState<WheelFilter>({
    frame: 'All',
    emotions: [],
  });
  const [pick, setPick] = useState<EntryPick | null>(null);
  const [selectedId, select] = useState<string | null>(null);
  const selected = useEntry(selectedId);
  const today = phoneDay(useNow());
  const shown = useMemo(
    () => (view === 'Wheel' ? entriesOnWheel(entries, filter, today) : entries),
    [view, entries, filter, today],
  );
  const ids = useMemo(() => shown.map(({ id }) => id), [shown]);

  const open = (id: string): void => {
    setPick(null);
    if (isWide) select(id);
    else openEntry(id, ids);
  };
  const changeView = (next: typeof view): void => {
    setPick(null);
    setView(next);
  };
  const changeFilter = (next: WheelFilter): void => {
    if (selected && !entriesOnWheel([selected], next, today).length)
      select(null);
    setFilter(next);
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
      <WheelView
        entries={shown}
        filter={filter}
        onFilter={changeFilter}
        onOpen={open}
        onList={setPick}
      />
    ) : (
      <InsightsView entries={entries} onList={setPick} />
    );
  };

  const entryView = selected && (
    <EntryView entry={selected} ids={ids} onOpen={select} />
  );

  return (
    <Panes
      hasChart
      detail={
        pick && {
          title: pick.title,
          onClose: () => setPick(null),
          children: <PickedEntries among={shown} pick={pick} />,
        }
      }
      second={
        entryView ?? (
          <PaneHint text="Choose a dot, a Moon or a card, and its entries open here." />
        )
      }
    >
      <ScreenHeader title="Patterns" />
      <View className="px-4 pb-2">
        <Segments names={VIEWS} chosen={view} onChoose={changeView} />
      </View>
      <Column key={view} className="px-4 pb-6">
        <JournalNotice />
        {content()}
      </Column>
      {!isWide && !pick && entryView && (
        <Sheet tall hideTitle title="Entry" onClose={() => select(null)}>
          {entryView}
        </Sheet>
      )}
    </Panes>
  );
};
