import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasSheet } from '@/hooks/useDraft';

interface EditorFootProps {
  children: ReactNode;
}

/** The panel over the home bar. It stays mounted under the sheet, so a carry need not build it again. */
export const EditorFoot = ({ children }: EditorFootProps): ReactElement => {
  const { bottom } = useSafeAreaInsets();
  const display = useHasSheet() ? 'none' : 'flex';
  return (
    <View className="bg-panel" style={{ display, paddingBottom: bottom }}>
      {children}
    </View>
  );
};
