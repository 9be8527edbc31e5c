import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeProps {
  /** What went wrong, and what to do. */
  message: string;
  /** Link buttons. */
  children?: ReactNode;
}

export const Notice = ({ message, children }: NoticeProps): ReactElement => {
  useAnnouncement(message);
  return (
    <View className="flex-row gap-2 rounded-lg border border-danger bg-panel p-3">
      <Icon name="alert-circle-outline" size={20} tone="warning" />
      <View className="flex-1">
        <AppText role="alert" variant="small" tone="warning">
          {message}
        </AppText>
        {children && (
          <View className="-mb-2 flex-row flex-wrap gap-x-5">{children}</View>
        )}
      </View>
    </View>
  );
};
