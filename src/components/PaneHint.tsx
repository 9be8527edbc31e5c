import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface PaneHintProps {
  text: string;
}

/** Fills a second pane while nothing is chosen. */
export const PaneHint = ({ text }: PaneHintProps): ReactElement => (
  <View className="flex-1 justify-center p-8">
    <AppText variant="small" tone="muted" className="text-center">
      {text}
    </AppText>
  </View>
);
