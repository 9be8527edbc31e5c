import type { ReactElement } from 'react';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EventGlyph } from '@/components/sky/EventGlyph';
import { Touch } from '@/components/Touch';
import { addMonths, eventsDated } from '@/helpers/sky/calendar';
import { eventTime } from '@/helpers/sky/eventText';
import { MONTH_NAMES } from '@/helpers/time/format';
import { useHour12 } from '@/hooks/usePreferences';

interface YearListProps {
  year: string;
  onOpen: (month: string) => void;
}

/** A year's full and new moons, by month. */
export const YearList = memo(function YearList({
  year,
  onOpen,
}: YearListProps): ReactElement {
  const hour12 = useHour12();
  const moons = eventsDated(`${year}-01-01`, `${year}-12-31`, [
    'new_moon',
    'full_moon',
  ]);
  return (
    <View className="gap-2 px-2.5">
      {MONTH_NAMES.map((name, index) => (
        <Touch
          key={name}
          onPress={() => onOpen(addMonths(`${year}-01`, index))}
          className="gap-1.5 rounded-lg bg-panel px-3.5 py-2.5"
        >
          <AppText variant="label">{name}</AppText>
          {moons
            .filter(({ peak }) => new Date(peak).getMonth() === index)
            .map((event, place) => (
              <View
                key={place}
                className="flex-row flex-wrap items-center gap-x-2"
              >
                <EventGlyph event={event} size={16} />
                <AppText variant="small" tone="soft" className="grow">
                  {event.name}
                </AppText>
                <AppText variant="small" tone="muted">
                  {eventTime(event, hour12, 'ddd D')}
                </AppText>
              </View>
            ))}
        </Touch>
      ))}
    </View>
  );
});
