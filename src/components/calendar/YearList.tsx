import type { ReactElement } from 'react';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { EventGlyph } from '@/components/sky/EventGlyph';
import { Touch } from '@/components/Touch';
import { addMonths, eventsDated } from '@/helpers/sky/calendar';
import { eventTime } from '@/helpers/sky/eventText';
import { MONTH_NAMES } from '@/helpers/time/format';
import { monthOf, phoneDay } from '@/helpers/time/wallTime';
import { useHour12 } from '@/hooks/usePreferences';

interface YearListProps {
  year: string;
  selectedDay: string | null;
  onOpenMonth: (month: string) => void;
  onOpenDay: (day: string) => void;
}

/** A year's full and new moons, by month. */
export const YearList = memo(function YearList({
  year,
  selectedDay,
  onOpenMonth,
  onOpenDay,
}: YearListProps): ReactElement {
  const hour12 = useHour12();
  const moons = eventsDated(`${year}-01-01`, `${year}-12-31`, [
    'new_moon',
    'full_moon',
  ]).map((event) => ({ event, day: phoneDay(event.peak) }));
  const months = MONTH_NAMES.map((name, index) => ({
    name,
    month: addMonths(`${year}-01`, index),
  }));
  return (
    <View className="gap-2 px-2.5">
      {months.map(({ name, month }) => (
        <View key={name} className="rounded-lg bg-panel">
          <Touch
            onPress={() => onOpenMonth(month)}
            className="flex-row items-center justify-between pl-3.5 pr-2"
          >
            <AppText variant="label">{name}</AppText>
            <Icon name="chevron-right" />
          </Touch>
          {moons
            .filter(({ day }) => monthOf(day) === month)
            .map(({ event, day }, place) => (
              <Touch
                key={place}
                onPress={() => onOpenDay(day)}
                className={`flex-row flex-wrap content-center items-center gap-x-2 rounded-lg border px-3.5 ${day === selectedDay ? 'border-link' : 'border-transparent'}`}
              >
                <EventGlyph event={event} size={16} />
                <AppText variant="small" tone="soft" className="grow">
                  {event.name}
                </AppText>
                <AppText variant="small" tone="muted">
                  {eventTime(event, hour12, 'ddd D MMM')}
                </AppText>
              </Touch>
            ))}
        </View>
      ))}
    </View>
  );
});
