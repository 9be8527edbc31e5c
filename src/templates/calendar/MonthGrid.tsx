import type { ReactElement } from 'react';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DayCell, MARKS } from '@/components/calendar/DayCell';
import { entriesDated } from '@/helpers/journal/order';
import { calendarDays } from '@/helpers/sky/calendar';
import { WEEKDAY_NAMES } from '@/helpers/time/format';
import { dayOf } from '@/helpers/time/wallTime';
import { firstWeekday } from '@/services/locale.service';
import { useJournalStore } from '@/stores/journal.store';

interface MonthGridProps {
  month: string;
  today: string;
  selectedDay: string | null;
  onOpen: (day: string) => void;
}

export const MonthGrid = ({
  month,
  today,
  selectedDay,
  onOpen,
}: MonthGridProps): ReactElement => {
  const [weekStart] = useState(firstWeekday);
  const entries = useJournalStore((state) => state.entries);
  const days = useMemo(() => calendarDays(month), [month]);
  const written = entriesDated(
    entries,
    days[0].day,
    days[days.length - 1].day,
  ).map(({ entryAt }) => dayOf(entryAt));
  const blanks = (new Date(days[0].day).getUTCDay() - weekStart + 7) % 7;

  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row">
        {WEEKDAY_NAMES.map((key, index) => (
          <AppText
            key={key}
            isCapped
            variant="caption"
            tone="muted"
            className="flex-1 text-center"
          >
            {WEEKDAY_NAMES[(weekStart + index) % 7].slice(0, 3)}
          </AppText>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-y-1">
        <View style={{ width: `${blanks * 14.28}%` }} />
        {days.map((each, index) => (
          <DayCell
            key={index}
            calendarDay={each}
            isToday={each.day === today}
            isSelected={each.day === selectedDay}
            hasEntries={written.includes(each.day)}
            onOpen={onOpen}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-5 gap-y-1 pt-2">
        {Object.entries(MARKS).map(([name, mark]) => (
          <View key={name} className="flex-row items-center gap-2">
            <View
              className={`${mark} ${name === 'Exact phase' ? 'h-3 w-3' : ''}`}
            />
            <AppText variant="caption" tone="muted">
              {name}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};
