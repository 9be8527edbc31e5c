import type { ViewStyle } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { Gesture } from 'react-native-gesture-handler';
import type { AnimatedStyle } from 'react-native-reanimated';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const CLOSING_DISTANCE = 80;
const CLOSING_SPEED = 800;

interface SwipeDown {
  swipe: PanGesture;
  /** Moves the panel with the finger. */
  dragStyle: AnimatedStyle<ViewStyle>;
}

export const useSwipeDown = (
  enabled: boolean,
  onClose: () => void,
): SwipeDown => {
  const drag = useSharedValue(0);
  const swipe = Gesture.Pan()
    .enabled(enabled)
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drag.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED)
        onClose();
      drag.set(withTiming(0));
    });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: drag.get() }],
  }));
  return { swipe, dragStyle };
};
