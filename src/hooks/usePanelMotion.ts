import { createContext, use, useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { useWindowDimensions } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { Gesture } from 'react-native-gesture-handler';
import type { AnimatedStyle } from 'react-native-reanimated';
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DURATION = 200;
const TIMING = { duration: DURATION, easing: Easing.out(Easing.cubic) };
const CLOSING_DISTANCE = 80;
const CLOSING_SPEED = 800;

/** True inside a sheet or dialog that has closed, and is only easing out. */
export const ExitingContext = createContext(false);

/** How long a closed panel stays mounted. */
export const useExitDuration = (): number =>
  useReducedMotion() ? 0 : DURATION;

/** Whether to draw a panel: while it is open, and while it eases out. */
export const useIsDrawn = (isOpen: boolean): boolean => {
  const shown = useSharedValue(1);
  const [isDrawn, setDrawn] = useState(isOpen);
  if (isOpen && !isDrawn) setDrawn(true);
  useEffect(() => {
    if (isOpen) return shown.set(1);
    shown.set(
      withTiming(0, TIMING, (hasFinished) => {
        if (hasFinished) scheduleOnRN(setDrawn, false);
      }),
    );
  }, [isOpen, shown]);
  return isDrawn;
};

interface PanelMotion {
  swipe: PanGesture;
  panelStyle: AnimatedStyle<ViewStyle>;
  scrimStyle: AnimatedStyle<ViewStyle>;
}

/** Eases a panel in and out. One that `slides` comes from the bottom edge and follows a drag, on the UI thread. */
export const usePanelMotion = (
  slides: boolean,
  onClose: () => void,
): PanelMotion => {
  const isExiting = use(ExitingContext);
  const { height } = useWindowDimensions();
  // `withTiming` itself jumps to its end under reduced motion.
  const shown = useSharedValue(useReducedMotion() ? 1 : 0);
  const drag = useSharedValue(0);

  useEffect(() => {
    if (!isExiting) drag.set(0);
    shown.set(withTiming(isExiting ? 0 : 1, TIMING));
  }, [isExiting, shown, drag]);

  const swipe = Gesture.Pan()
    .enabled(slides)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drag.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED)
        scheduleOnRN(onClose);
      else drag.set(withTiming(0));
    });

  const panelStyle = useAnimatedStyle(() => ({
    opacity: isExiting && !slides ? shown.get() : 1,
    transform: [
      { translateY: drag.get() + (1 - shown.get()) * (slides ? height : 16) },
    ],
  }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: shown.get() }));

  return { swipe, panelStyle, scrimStyle };
};
