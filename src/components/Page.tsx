import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from './Column';
import { SafeFrame } from './SafeFrame';
import { ScreenHeader } from './ScreenHeader';

interface PageProps {
  title: string;
  onBack?: () => void;
  children: ReactNode;
}

/** A scrolling screen outside the tabs. */
export const Page = ({ title, onBack, children }: PageProps): ReactElement => (
  <SafeFrame>
    <View className="w-full max-w-page self-center">
      <ScreenHeader title={title} onBack={onBack} />
    </View>
    <Column>{children}</Column>
  </SafeFrame>
);
