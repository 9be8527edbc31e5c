import type { ReactElement } from 'react';
import { View } from 'react-native';

interface DotProps {
  color: string;
}

export const Dot = ({ color }: DotProps): ReactElement => (
  <View
    className="h-2.5 w-2.5 rounded-full"
    style={{ backgroundColor: color }}
  />
);
