import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from './Column';
import { SafeFrame } from './SafeFrame';
import { ScreenHeader } from './ScreenHeader';

interface ScrollScreenProps {
  title: string;
  onBack?: () => void;
  /** At the right of the header. */
  control?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen outside the tabs. */
export const ScrollScreen = ({
  title,
  onBack,
  control,
  children,
}: ScrollScreenProps): ReactElement => (
  <SafeFrame>
    <View className="w-full max-w-reading self-center">
      <ScreenHeader title={title} onBack={onBack}>
        {control}
      </ScreenHeader>
    </View>
    <Column>{children}</Column>
  </SafeFrame>
);
