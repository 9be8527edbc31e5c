import type { ReactElement } from 'react';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Moon } from '@/components/moon/Moon';
import { Touch } from '@/components/Touch';
import type { CalendarDay } from '@/helpers/sky/calendar';
import { phaseLabel, phaseNameOf } from '@/helpers/sky/moon';
import { formatDay } from '@/helpers/time/format';

/** Each differs in shape as well as in colour. */
export const MARKS = {
  'Exact phase': 'rounded-full border border-soft',
  'Sky event': 'h-1.5 w-1.5 rounded-full bg-sun',
  Entries: 'h-1 w-3 rounded-full bg-link',
};

interface DayCellProps {
  calendarDay: CalendarDay;
  isToday: boolean;
  isSelected: boolean;
  hasEntries: boolean;
  onOpen: (day: string) => void;
}

export const DayCell = memo(function DayCell({
  calendarDay: { day, phaseAngle, exactPhase, otherEvents },
  isToday,
  isSelected,
  hasEntries,
  onOpen,
}: DayCellProps): ReactElement {
  const name = [
    formatDay(day, 'dddd D MMMM'),
    isToday && 'today',
    exactPhase
      ? `exact ${exactPhase.name}`
      : phaseLabel(phaseNameOf(phaseAngle)),
    ...otherEvents.map((event) => event.name),
    hasEntries && 'has entries',
  ];
  return (
    <Touch
      aria-label={name.filter(Boolean).join(', ')}
      onPress={() => onOpen(day)}
      className={`w-[14.28%] items-center gap-0.5 rounded-lg border py-1 ${isToday ? 'bg-chosen' : ''} ${isSelected ? 'border-link' : 'border-transparent'}`}
    >
      <AppText isCapped variant="small" tone={isToday ? 'link' : 'soft'}>
        {formatDay(day, 'D')}
      </AppText>
      <View
        className={`h-8 w-8 items-center justify-center ${exactPhase ? MARKS['Exact phase'] : ''}`}
      >
        <Moon phaseAngle={phaseAngle} size={24} />
      </View>
      <View className="h-2 flex-row items-center gap-1">
        {otherEvents.length > 0 && <View className={MARKS['Sky event']} />}
        {hasEntries && <View className={MARKS.Entries} />}
      </View>
    </Touch>
  );
});
