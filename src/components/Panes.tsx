import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWide } from '@/hooks/useIsWide';

interface PanesProps {
  children: ReactNode;
  /** Shown only on wide screens. */
  second: ReactNode;
}

/** The first pane keeps its place in the tree, and so its state, as the width changes. */
export const Panes = ({ children, second }: PanesProps): ReactElement => {
  const isWide = useIsWide();
  return (
    <View className="flex-1 flex-row">
      <View className={isWide ? 'w-[54%] max-w-[420px]' : 'flex-1'}>
        {children}
      </View>
      {isWide && <View className="flex-1 border-l border-line">{second}</View>}
    </View>
  );
};
