import type { View } from 'react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

export const focusPanel = (panel: View | null): void => {
  Keyboard.dismiss();
  if (panel) AccessibilityInfo.sendAccessibilityEvent(panel, 'focus');
};

/** Returns a function that puts focus back. A phone does not tell apps where its screen reader is. */
export const captureFocus = (): (() => void) => () => undefined;

/** Props that leave focus in a text field when the view is pressed, as a phone does anyway. */
export const KEEPS_FOCUS: object = {};

/** Props that let the space bar press a control whose role is not `button`. Phones need none. */
export const spaceKeyProps = (_onPress: () => void): object => ({});
