import type { ReactElement } from 'react';
import { useMemo } from 'react';
import { View } from 'react-native';

import { openEntry } from '@/actions/navigation.actions';
import { AppText } from '@/components/AppText';
import { Heading } from '@/components/Heading';
import { EntryList } from '@/components/journal/EntryList';
import { Moon } from '@/components/moon/Moon';
import { entriesDated } from '@/helpers/journal/order';
import { eventsDated } from '@/helpers/sky/calendar';
import { lunarDetailsAt } from '@/helpers/sky/moon';
import { moonSummary } from '@/helpers/sky/moonText';
import { countEntries } from '@/helpers/text/words';
import { phoneInstant } from '@/helpers/time/wallTime';
import { useJournalStore } from '@/stores/journal.store';
import { JournalNotice } from '@/templates/journal/JournalNotice';
import { EventRow } from '@/templates/sky/EventRow';
import { RiseAndSet } from '@/templates/sky/RiseAndSet';

interface DayViewProps {
  day: string;
}

export const DayView = ({ day }: DayViewProps): ReactElement => {
  const all = useJournalStore((state) => state.entries);
  const isLoading = useJournalStore(({ status }) => status === 'loading');
  const entries = useMemo(() => entriesDated(all, day, day), [all, day]);
  const moon = lunarDetailsAt(phoneInstant(day, '12:00'));
  const count = entries.length
    ? countEntries(entries.length)
    : 'No entries on this day';
  return (
    <EntryList
      entries={entries}
      subject={day}
      onOpen={openEntry}
      header={
        <View className="gap-3 pb-2.5 pt-1">
          <View className="flex-row items-center gap-4">
            <Moon phaseAngle={moon.phaseAngle} size={56} />
            <View className="flex-1">
              <AppText>{moonSummary(moon)}</AppText>
              <AppText variant="caption" tone="muted">
                At noon
              </AppText>
            </View>
          </View>
          <RiseAndSet day={day} />
          {eventsDated(day, day).map((event) => (
            <EventRow key={event.id} event={event} />
          ))}
          <JournalNotice />
          <Heading variant="small" tone="muted">
            {isLoading ? 'Reading your journal' : count}
          </Heading>
        </View>
      }
    />
  );
};
