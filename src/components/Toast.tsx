import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

interface ToastProps {
  message: string;
  isSpokenOnly: boolean;
}

const PILL =
  'mb-2 min-h-11 max-w-full justify-center rounded-3xl border border-handle/50 bg-raised px-5 py-2';
const UNSEEN = 'absolute h-px w-px overflow-hidden opacity-0';

export const Toast = ({ message, isSpokenOnly }: ToastProps): ReactElement => {
  useAnnouncement(message);

  return (
    <View className={`pointer-events-none ${isSpokenOnly ? UNSEEN : PILL}`}>
      <AppText variant="small">{message}</AppText>
    </View>
  );
};
