import { useScrollToTop } from 'expo-router';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { useRef } from 'react';
import type { ScrollViewProps } from 'react-native';
import { ScrollView, View } from 'react-native';

interface ColumnProps {
  /** Replaces the default spacing. */
  className?: string;
  /** Holds how far it is scrolled, for the next time that it mounts. */
  offsetRef?: RefObject<number>;
  children: ReactNode;
}

/** Scrolling content, centred and no wider than is easy to read. A tap on its open tab takes it to the top. */
export const Column = ({
  className = 'gap-4 px-4 pb-6',
  offsetRef,
  children,
}: ColumnProps): ReactElement => {
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  const offsetProps: ScrollViewProps | undefined = offsetRef && {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      offsetRef.current = nativeEvent.contentOffset.y;
    },
    onContentSizeChange: () =>
      scrollView.current?.scrollTo({ y: offsetRef.current, animated: false }),
  };
  return (
    // A stop for the Tab key, so that text with no control in it can be scrolled too.
    <ScrollView
      {...offsetProps}
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      <View className={`w-full max-w-reading grow self-center ${className}`}>
        {children}
      </View>
    </ScrollView>
  );
};
