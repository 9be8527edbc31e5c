import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Heading } from '@/components/Heading';
import type { Panes } from '@/components/Panes';
import { Sheet } from '@/components/Sheet';
import { useIsWide } from '@/hooks/useLayout';

/** The rail, and the narrowest second pane. */
const LEAST_BESIDE = 80 + 290;

/** The whole window on a phone. */
export const useChartPaneWidth = (): number => {
  const { width } = useWindowDimensions();
  return useIsWide()
    ? Math.min(Math.round(width * 0.55), width - LEAST_BESIDE)
    : width;
};

/** `Panes` whose first pane is the larger, for a chart. */
export const ChartPanes = ({
  children,
  detail,
  second,
}: ComponentProps<typeof Panes>): ReactElement => {
  const isWide = useIsWide();
  const width = useChartPaneWidth();
  const beside = detail ? (
    <>
      <Heading variant="title" className="px-4 pb-3.5 pt-5">
        {detail.title}
      </Heading>
      {detail.children}
    </>
  ) : (
    second
  );
  return (
    <View className="flex-1 flex-row">
      <View style={isWide ? { width } : { flex: 1 }}>{children}</View>
      {isWide ? (
        <View className="flex-1 border-l border-line">{beside}</View>
      ) : (
        detail && <Sheet tall {...detail} />
      )}
    </View>
  );
};
