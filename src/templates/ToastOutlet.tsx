import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Toast } from '@/components/Toast';
import { useToastStore } from '@/stores/toast.store';

// The web build understands `box-none` only in a style sheet.
const styles = StyleSheet.create({ outlet: { pointerEvents: 'box-none' } });

interface ToastOutletProps {
  /** How far above the parent's bottom edge it floats. Without it, it takes a row and hides nothing. */
  bottom?: number;
}

/** Stays mounted while empty, since browsers read out only a status that changes. */
export const ToastOutlet = ({ bottom }: ToastOutletProps): ReactElement => {
  const isFocused = useIsFocused();
  const toast = useToastStore((state) => (isFocused ? state.toast : null));
  return (
    <View
      role="status"
      className={`items-center px-4 ${bottom ? 'absolute inset-x-0' : ''}`}
      style={[styles.outlet, { bottom }]}
    >
      {toast && <Toast key={toast.id} {...toast} />}
    </View>
  );
};
