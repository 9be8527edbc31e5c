import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';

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
import { logAndReturn, logError } from '@/services/log.service';
import { colors } from '@/theme/colors';

import { AppText } from './AppText';
import { Notice } from './Notice';
import { PickerSheet } from './PickerSheet';
import { Touch } from './Touch';

export interface PickerProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`; empty while nothing is chosen. */
  value: string;
  /** The latest date to offer. */
  lastDay?: string;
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
  lastDay = LAST_DAY,
  onChange,
}: PickerProps): ReactElement => {
  const hour12 = useHour12();
  const now = useNow();
  const [isChoosing, setChoosing] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const isCovered = useIsCovered();
  // Android's picker is a window of its own, which would stay above the Lock.
  useEffect(() => {
    if (isCovered && Platform.OS === 'android')
      DateTimePickerAndroid.dismiss(mode).catch(logAndReturn('picker.dismiss'));
  }, [isCovered, mode]);

  const isDate = mode === 'date';
  const valueAt = (instant: number): string =>
    (isDate ? dayOf : clockOf)(phoneTime(instant));
  const choose = (date: Date): void => onChange(valueAt(date.getTime()));
  const options = {
    mode,
    value: (isDate ? middayOf : dateAtClock)(value || valueAt(now)),
    ...(isDate && {
      minimumDate: middayOf(FIRST_DAY),
      maximumDate: middayOf(lastDay),
    }),
  };

  if (Platform.OS === 'ios' && value) {
    return (
      <DateTimePicker
        {...options}
        onValueChange={(_event, date) => choose(date)}
        accessibilityLabel={label}
        display="compact"
        themeVariant="dark"
        accentColor={colors.link}
      />
    );
  }

  const openDialog = (): void => {
    setFailed(false);
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: !hour12,
      onValueChange: (_event, date) => choose(date),
      onError: (error) => {
        logError('picker.open', error);
        setFailed(true);
      },
    });
  };
  const shown =
    value &&
    (isDate ? formatDay(value, 'D MMM YYYY') : formatClock(value, hour12));

  return (
    <>
      <Touch
        aria-label={label}
        aria-valuetext={shown}
        onPress={Platform.OS === 'ios' ? () => setChoosing(true) : openDialog}
        className="justify-center rounded-lg border border-line bg-field px-3"
      >
        <AppText tone={shown ? 'ink' : 'muted'}>{shown || 'Choose'}</AppText>
      </Touch>
      {isChoosing && (
        <PickerSheet
          {...options}
          label={label}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
      {hasFailed && (
        <View className="w-full">
          <Notice message="The picker could not be opened. Try again." />
        </View>
      )}
    </>
  );
};
