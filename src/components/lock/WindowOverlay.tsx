import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowOverlayProps {
  children: ReactNode;
}

/** An opaque layer over the whole window. On iOS a plain view would lie under the Editor and the Entry sheet. */
export const WindowOverlay = ({
  children,
}: WindowOverlayProps): ReactElement => {
  const layer = <View className="absolute inset-0 bg-page">{children}</View>;
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{layer}</FullWindowOverlay>
  ) : (
    layer
  );
};
