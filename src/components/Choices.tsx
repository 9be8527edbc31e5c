import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface ChoicesProps<Value extends string> {
  values: readonly Value[];
  chosen: readonly (Value | null)[];
  /** Names a choice of one. Without it, any number may be chosen. */
  choiceOf?: string;
  labelOf?: (value: Value) => string;
  dots?: Record<Value, string>;
  onPress: (value: Value) => void;
}

export const Choices = <Value extends string>({
  values,
  chosen,
  choiceOf,
  labelOf = String,
  dots,
  onPress,
}: ChoicesProps<Value>): ReactElement => (
  <ChipRow choiceOf={choiceOf}>
    {values.map((value) => (
      <Chip
        key={value}
        role={choiceOf ? 'radio' : 'checkbox'}
        label={labelOf(value)}
        dot={dots?.[value]}
        chosen={chosen.includes(value)}
        onPress={() => onPress(value)}
      />
    ))}
  </ChipRow>
);
