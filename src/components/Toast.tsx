import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Button } from './Button';

interface ToastProps {
  message: string;
  onUndo?: () => void;
}

export const Toast = ({ message, onUndo }: ToastProps): ReactElement => {
  useAnnouncement(message);
  return (
    <View
      className={`min-h-11 max-w-full flex-row items-center gap-3 rounded-3xl border border-handle/50 bg-raised px-5 ${onUndo ? '' : 'pointer-events-none'}`}
    >
      <AppText variant="small" className="shrink py-2">
        {message}
      </AppText>
      {onUndo && <Button kind="link" label="Undo" onPress={onUndo} />}
    </View>
  );
};
