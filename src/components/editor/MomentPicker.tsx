import type { ReactElement } from 'react';
import { useState } from 'react';

import { Notice } from '@/components/Notice';
import { PickerField } from '@/components/PickerField';
import { clockOf, dayOf } from '@/helpers/time/wallTime';

interface MomentPickerProps {
  entryAt: string;
  problem: string | null;
  onChange: (day: string, clock: string) => void;
}

/** Shows the entry's time, or what is typed while that is out of range on its way. */
export const MomentPicker = ({
  entryAt,
  problem,
  onChange,
}: MomentPickerProps): ReactElement => {
  const [typed, setTyped] = useState<string[]>();
  const [day, clock] =
    problem && typed ? typed : [dayOf(entryAt), clockOf(entryAt)];
  const change = (nextDay: string, nextClock: string): void => {
    setTyped([nextDay, nextClock]);
    onChange(nextDay, nextClock);
  };
  return (
    <>
      <PickerField
        label="Date"
        mode="date"
        value={day}
        onChange={(value) => change(value, clock)}
      />
      <PickerField
        label="Time"
        mode="time"
        value={clock}
        onChange={(value) => change(day, value)}
      />
      {problem && <Notice message={problem} />}
    </>
  );
};
