import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface ColumnProps {
  /** Replaces the default spacing. */
  className?: string;
  children: ReactNode;
}

/** Scrolling content, centred and no wider than is easy to read. */
export const Column = ({
  className = 'gap-4 px-4 pb-6',
  children,
}: ColumnProps): ReactElement => (
  // A stop for the Tab key, so that text with no control in it can be scrolled too.
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerClassName="grow"
  >
    <View className={`w-full max-w-reading grow self-center ${className}`}>
      {children}
    </View>
  </ScrollView>
);
