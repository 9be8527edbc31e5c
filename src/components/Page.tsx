import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from './Column';
import { SafeFrame } from './SafeFrame';
import { ScreenHeader } from './ScreenHeader';

interface PageProps {
  title: string;
  onBack?: () => void;
  /** At the right of the header. */
  control?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen outside the tabs. */
export const Page = ({
  title,
  onBack,
  control,
  children,
}: PageProps): ReactElement => (
  <SafeFrame>
    <View className="w-full max-w-page self-center">
      <ScreenHeader title={title} onBack={onBack}>
        {control}
      </ScreenHeader>
    </View>
    <Column>{children}</Column>
  </SafeFrame>
);
