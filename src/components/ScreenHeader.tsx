import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Controls at the right. */
  children?: ReactNode;
}

export const ScreenHeader = ({
  title,
  subtitle,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement => (
  <View
    className={`min-h-16 flex-row items-center gap-1 pb-1.5 pr-2 pt-3 ${onBack ? 'pl-1' : 'pl-4'}`}
  >
    {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
    <View className="flex-1">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="small" tone="muted">
          {subtitle}
        </AppText>
      ) : null}
    </View>
    {children}
  </View>
);
