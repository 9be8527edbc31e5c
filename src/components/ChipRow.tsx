import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface ChipRowProps {
  /** Names a row whose chips are radios. */
  choiceOf?: string;
  children: ReactNode;
}

export const ChipRow = ({ choiceOf, children }: ChipRowProps): ReactElement => (
  <View
    role={choiceOf ? 'radiogroup' : undefined}
    aria-label={choiceOf}
    className="flex-row flex-wrap items-center gap-x-2"
  >
    {children}
  </View>
);
