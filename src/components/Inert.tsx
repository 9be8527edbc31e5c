import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export interface InertProps {
  when: boolean;
  children: ReactNode;
}

/** Keeps its content mounted, but away from screen readers and the keyboard. */
export const Inert = ({ when, children }: InertProps): ReactElement => (
  // Unflattening a view would move its native children, and a moved input loses its place.
  <View
    collapsable={false}
    aria-hidden={when}
    className="flex-1"
    {...{ inert: when }}
  >
    {children}
  </View>
);
