import type { ReactElement } from 'react';
import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Stepper } from '@/components/calendar/Stepper';
import { YearList } from '@/components/calendar/YearList';
import { Column } from '@/components/Column';
import { Panes } from '@/components/Panes';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Segments } from '@/components/Segments';
import { formatDay } from '@/helpers/time/format';
import { monthOf, phoneDay } from '@/helpers/time/wallTime';
import { useIsWide } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';
import { usePhoneZone } from '@/hooks/usePhoneZone';

import { DayView } from './DayView';
import { MonthGrid } from './MonthGrid';

const UNITS = ['Month', 'Year'] as const;

export const Calendar = (): ReactElement => {
  const isWide = useIsWide();
  const today = phoneDay(useNow());
  const zone = usePhoneZone();
  const yearOffsetRef = useRef(0);
  const [unit, setUnit] = useState<(typeof UNITS)[number]>('Month');
  // Null follows today.
  const [chosenMonth, setMonth] = useState<string | null>(null);
  const [chosenDay, setDay] = useState<string | null>(null);
  const month = chosenMonth ?? monthOf(today);
  const day = chosenDay ?? (isWide ? today : null);

  const openMonth = useCallback(
    (next: string | null): void => {
      setMonth(next);
      setUnit('Month');
    },
    [setMonth, setUnit],
  );
  const openDay = useCallback(
    (next: string): void => {
      setMonth(monthOf(next));
      setDay(next);
    },
    [setMonth, setDay],
  );
  const goToToday = (): void => {
    openMonth(null);
    setDay(null);
  };

  return (
    <Panes
      detail={
        day
          ? {
              title: formatDay(day, 'dddd D MMMM YYYY'),
              onClose: () => setDay(null),
              children: <DayView day={day} today={today} />,
            }
          : null
      }
    >
      <ScreenHeader title="Calendar">
        <Button
          kind="link"
          label="Today"
          className="px-2"
          onPress={goToToday}
        />
      </ScreenHeader>
      <View className="px-4">
        <Segments names={UNITS} chosen={unit} onChoose={setUnit} />
      </View>
      <Stepper unit={unit} month={month} onChange={setMonth} />
      <Column
        key={unit}
        offsetRef={unit === 'Year' ? yearOffsetRef : undefined}
        className="px-1.5 pb-6"
      >
        {unit === 'Month' ? (
          <MonthGrid
            key={zone}
            month={month}
            today={today}
            selectedDay={day}
            onOpen={setDay}
          />
        ) : (
          <YearList
            key={zone}
            year={month.slice(0, 4)}
            selectedDay={day}
            onOpenMonth={openMonth}
            onOpenDay={openDay}
          />
        )}
      </Column>
    </Panes>
  );
};
