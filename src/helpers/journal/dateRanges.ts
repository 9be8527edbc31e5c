import { formatDay } from '@/helpers/time/format';
import {
  addDays,
  FIRST_DAY,
  isSupportedDay,
  LAST_DAY,
} from '@/helpers/time/wallTime';
import type { DateRange } from '@/types/search';

import { cycleOn } from './cycles';
import { DATE_RULE } from './rules';

export const lastDays = (days: number, today: string): DateRange => ({
  label: `Last ${days} days`,
  from: addDays(today, 1 - days),
  to: today,
});

export const presetRanges = (today: string): DateRange[] => {
  const wholeYear = (label: string, year: number): DateRange => ({
    label,
    from: `${year}-01-01`,
    to: `${year}-12-31`,
  });
  const year = Number(today.slice(0, 4));
  const cycle = cycleOn(today);
  return [
    { label: 'This cycle', ...cycle },
    { label: 'Last cycle', ...cycleOn(addDays(cycle.from, -1)) },
    ...[7, 30, 90].map((days) => lastDays(days, today)),
    wholeYear('This year', year),
    wholeYear('Last year', year - 1),
  ].map((range) => ({ ...range, isPreset: true }));
};

/** The range as it stands today. It is the same object unless its days have moved. */
export const renewedRange = (range: DateRange, today: string): DateRange =>
  (range.isPreset &&
    presetRanges(today).find(
      ({ label, from }) => label === range.label && from !== range.from,
    )) ||
  range;

/** Either end may be empty, which leaves it open. */
export const rangeProblem = (from: string, to: string): string | null => {
  if ([from, to].some((day) => day && !isSupportedDay(day))) return DATE_RULE;
  return to && from > to ? 'Choose a first day before the last.' : null;
};

export const customRange = (from: string, to: string): DateRange | null => {
  if (!from && !to) return null;
  const [first, last] = [from, to].map(
    (day) => day && formatDay(day, 'D MMM YYYY'),
  );
  const openLabel = first ? `From ${first}` : `Until ${last}`;
  return {
    label: first && last ? `${first} to ${last}` : openLabel,
    from: from || FIRST_DAY,
    to: to || LAST_DAY,
  };
};
