import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: keyof typeof colors;
}

/** Decoration: the control around it carries the name. */
export const Icon = ({
  name,
  size = 22,
  tone = 'muted',
}: IconProps): ReactElement => (
  <View aria-hidden style={{ width: size, height: size }}>
    <MaterialCommunityIcons name={name} size={size} color={colors[tone]} />
  </View>
);
