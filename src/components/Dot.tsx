import type { ReactElement } from 'react';
import { View } from 'react-native';

interface DotProps {
  /** Null draws a hollow ring. */
  color: string | null;
}

export const Dot = ({ color }: DotProps): ReactElement => (
  <View
    className={`h-2.5 w-2.5 rounded-full ${color ? '' : 'border border-muted'}`}
    style={color ? { backgroundColor: color } : undefined}
  />
);
