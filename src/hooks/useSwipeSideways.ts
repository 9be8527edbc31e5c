import type { PanGesture } from 'react-native-gesture-handler';
import { Gesture, PointerType } from 'react-native-gesture-handler';

const TURNING_DISTANCE = 48;

/** A mouse is left to select text. */
export const useSwipeSideways = (
  onRight?: () => void,
  onLeft?: () => void,
): PanGesture =>
  Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-16, 16])
    .onEnd(({ translationX, pointerType }, isComplete) => {
      if (!isComplete || pointerType === PointerType.MOUSE) return;
      if (translationX > TURNING_DISTANCE) onRight?.();
      if (translationX < -TURNING_DISTANCE) onLeft?.();
    });
