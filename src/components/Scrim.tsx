import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import type { AnimatedStyle } from 'react-native-reanimated';
import Animated from 'react-native-reanimated';

interface ScrimProps {
  style: AnimatedStyle<ViewStyle>;
  children: ReactNode;
}

/** Dims the screen behind a sheet or a dialog. */
export const Scrim = ({ style, children }: ScrimProps): ReactElement => (
  <View className="flex-1 web:overflow-clip">
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <View className="flex-1 bg-black/70" />
    </Animated.View>
    {children}
  </View>
);
