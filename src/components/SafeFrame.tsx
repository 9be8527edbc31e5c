import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface SafeFrameProps {
  /** For content whose last panel runs under the home bar and pads itself. */
  toBottomEdge?: boolean;
  children: ReactNode;
}

/** Fills the window, clear of the notch, the home bar and the keyboard. */
export const SafeFrame = ({
  toBottomEdge,
  children,
}: SafeFrameProps): ReactElement => {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    // The keyboard covers the home bar, so the room kept for that bar goes under it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1 }}
    >
      <View
        className="flex-1"
        style={{
          paddingTop: top,
          paddingRight: right,
          paddingLeft: left,
          paddingBottom: toBottomEdge ? 0 : bottom,
        }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
};
