import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { formatClock, formatDay } from '@/helpers/time/format';
import {
  clockOf,
  dayOf,
  FIRST_DAY,
  LAST_DAY,
  phoneInstant,
  phoneTime,
} from '@/helpers/time/wallTime';
import { useNow } from '@/hooks/useNow';
import { useHour12 } from '@/hooks/usePreferences';
import { useIsCovered } from '@/hooks/useVisibility';
import { colors } from '@/theme/colors';

import { AppText } from './AppText';
import { Touch } from './Touch';

export interface PickerProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`; empty while nothing is chosen. */
  value: string;
  /** A browser passes on whatever is typed, so the value may be empty or out of range. */
  onChange: (value: string) => void;
}

// Noon, and a day with no clock change anywhere, exist in every zone.
const middayOf = (day: string): Date => new Date(phoneInstant(day, '12:00'));
const dateAtClock = (clock: string): Date =>
  new Date(phoneInstant('2021-07-14', clock));

export const Picker = ({
  label,
  mode,
  value,
  onChange,
}: PickerProps): ReactElement => {
  const hour12 = useHour12();
  const now = useNow();
  const isCovered = useIsCovered();
  // Android's picker is a window of its own, which would stay above the Lock.
  useEffect(() => {
    if (isCovered && Platform.OS === 'android')
      void DateTimePickerAndroid.dismiss(mode);
  }, [isCovered, mode]);

  const isDate = mode === 'date';
  const valueAt = (instant: number): string =>
    (isDate ? dayOf : clockOf)(phoneTime(instant));
  const options = {
    mode,
    value: (isDate ? middayOf : dateAtClock)(value || valueAt(now)),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(valueAt(date.getTime())),
    ...(isDate && {
      minimumDate: middayOf(FIRST_DAY),
      maximumDate: middayOf(LAST_DAY),
    }),
  };

  if (Platform.OS === 'ios' && value) {
    return (
      <DateTimePicker
        {...options}
        accessibilityLabel={label}
        display="compact"
        themeVariant="dark"
        accentColor={colors.link}
      />
    );
  }

  const open = (): void =>
    // The iOS picker cannot be empty, so it appears once there is a value to show.
    Platform.OS === 'ios'
      ? onChange(valueAt(now))
      : DateTimePickerAndroid.open({ ...options, is24Hour: !hour12 });
  const shown =
    value &&
    (isDate ? formatDay(value, 'D MMM YYYY') : formatClock(value, hour12));

  return (
    <Touch
      aria-label={label}
      aria-valuetext={shown}
      onPress={open}
      className="justify-center rounded-lg border border-line bg-field px-3"
    >
      <AppText tone={shown ? 'ink' : 'muted'}>{shown || 'Choose'}</AppText>
    </Touch>
  );
};
