import type { ReactElement } from 'react';
import { useMemo } from 'react';
import { View } from 'react-native';

import { openEditor } from '@/actions/navigation.actions';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Heading } from '@/components/Heading';
import { EntryList } from '@/components/journal/EntryList';
import { Moon } from '@/components/moon/Moon';
import { entriesDated } from '@/helpers/journal/order';
import { eventsDated } from '@/helpers/sky/calendar';
import { lunarDetailsAt } from '@/helpers/sky/moon';
import { moonSummary } from '@/helpers/sky/moonText';
import { countEntries } from '@/helpers/text/words';
import { phoneInstant } from '@/helpers/time/wallTime';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { useJournalStore } from '@/stores/journal.store';
import { JournalNotice } from '@/templates/journal/JournalNotice';
import { EventRow } from '@/templates/sky/EventRow';
import { RiseAndSet } from '@/templates/sky/RiseAndSet';

interface DayViewProps {
  day: string;
  today: string;
}

export const DayView = ({ day, today }: DayViewProps): ReactElement => {
  const all = useJournalStore((state) => state.entries);
  const isLoading = useJournalStore(({ status }) => status === 'loading');
  const entries = useMemo(() => entriesDated(all, day, day), [all, day]);
  const open = useOpenEntry(entries);
  const moon = lunarDetailsAt(phoneInstant(day, '12:00'));
  const count = entries.length
    ? countEntries(entries.length)
    : 'No entries on this day';
  return (
    <EntryList
      entries={entries}
      subject={day}
      onOpen={open}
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
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Heading variant="small" tone="muted">
              {isLoading ? 'Reading your journal' : count}
            </Heading>
            {day <= today && (
              <Button
                kind="link"
                icon="pencil"
                label="Write for this day"
                onPress={() => openEditor({ day })}
              />
            )}
          </View>
        </View>
      }
    />
  );
};
