import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CoverContext, useIsCovered } from '@/hooks/useVisibility';

interface CoveredProps {
  when: boolean;
  children: ReactNode;
}

/** Keeps its content mounted but, when covered, away from screen readers and the keyboard. */
export const Covered = ({ when, children }: CoveredProps): ReactElement => (
  // Unflattening a view would move its native children, and a moved input loses its place.
  <View
    collapsable={false}
    aria-hidden={when}
    className="flex-1"
    {...{ inert: when }}
  >
    <CoverContext value={useIsCovered() || when}>{children}</CoverContext>
  </View>
);
