import type { ReactElement } from 'react';

import { FIRST_DAY, LAST_DAY } from '@/helpers/time/wallTime';

import type { PickerProps } from './Picker';

export const Picker = ({
  label,
  mode,
  value,
  lastDay = LAST_DAY,
  onChange,
}: PickerProps): ReactElement => (
  <input
    aria-label={label}
    type={mode}
    value={value}
    onChange={(event) => onChange(event.target.value)}
    {...(mode === 'date' && { min: FIRST_DAY, max: lastDay })}
    className="min-h-11 max-w-full rounded-lg border border-line bg-field px-3 text-base text-ink"
  />
);
