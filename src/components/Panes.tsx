import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useFirstPaneWidth, useIsWide } from '@/hooks/useLayout';

import { Heading } from './Heading';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';

interface PanesProps {
  children: ReactNode;
  /** A list that fills the second pane, or opens as a sheet on a phone. */
  detail?: SheetProps | null;
  /** What the second pane shows otherwise. */
  second?: ReactNode;
  hasChart?: boolean;
}

/** The first pane keeps its place in the tree, and so its state, as the width changes. */
export const Panes = ({
  children,
  detail,
  second,
  hasChart,
}: PanesProps): ReactElement => {
  const isWide = useIsWide();
  const width = useFirstPaneWidth(hasChart);
  return (
    <View className="flex-1 flex-row">
      <View style={isWide ? { width } : { flex: 1 }}>{children}</View>
      {isWide && (
        <View className="flex-1 border-l border-line">
          {detail && (
            <Heading variant="title" className="px-4 pb-3.5 pt-5">
              {detail.title}
            </Heading>
          )}
          {detail ? detail.children : second}
        </View>
      )}
      {!isWide && detail && <Sheet tall {...detail} />}
    </View>
  );
};
