import type { ReactElement } from 'react';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Notice } from '@/components/Notice';
import { PickerField } from '@/components/PickerField';
import {
  customRange,
  presetRanges,
  rangeProblem,
} from '@/helpers/journal/dateRanges';
import { phoneDay } from '@/helpers/time/wallTime';
import { useNow } from '@/hooks/useNow';
import type { DateRange } from '@/types/search';

interface DateFilterProps {
  dates: DateRange | null;
  onChange: (dates: DateRange | null) => void;
  onDone: () => void;
}

export const DateFilter = ({
  dates,
  onChange,
  onDone,
}: DateFilterProps): ReactElement => {
  const presets = presetRanges(phoneDay(useNow()));
  const [typed, setTyped] = useState<[string, string] | null>(null);
  const [from, to] = typed ?? [dates?.from ?? '', dates?.to ?? ''];
  const problem = rangeProblem(from, to);

  const choose = (range: DateRange | null): void => {
    setTyped(null);
    onChange(range);
  };
  const type = (...days: [string, string]): void => {
    setTyped(days);
    if (!rangeProblem(...days)) onChange(customRange(...days));
  };

  return (
    <>
      <ChipRow choiceOf="Date range">
        {[null, ...presets].map((range) => (
          <Chip
            key={range?.label ?? 'any'}
            role="radio"
            label={range?.label ?? 'Any date'}
            chosen={range?.label === dates?.label}
            onPress={() => choose(range)}
          />
        ))}
      </ChipRow>
      <PickerField
        label="From"
        mode="date"
        value={from}
        onChange={(day) => type(day, to)}
      />
      <PickerField
        label="To"
        mode="date"
        value={to}
        onChange={(day) => type(from, day)}
      />
      {problem && <Notice message={problem} />}
      <Button label="Done" disabled={problem !== null} onPress={onDone} />
    </>
  );
};
