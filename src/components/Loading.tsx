import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '@/theme/colors';

import { AppText } from './AppText';

interface LoadingProps {
  label: string;
}

export const Loading = ({ label }: LoadingProps): ReactElement => (
  <View className="grow items-center justify-center gap-3 p-8">
    <ActivityIndicator aria-label={label} color={colors.link} />
    <AppText aria-hidden variant="small" tone="muted" className="text-center">
      {label}
    </AppText>
  </View>
);
