import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Heading } from './Heading';
import { Moon } from './moon/Moon';

interface EmptyStateProps {
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export const EmptyState = ({
  title,
  message,
  children,
}: EmptyStateProps): ReactElement => (
  <View className="grow items-center justify-center gap-3 px-6 py-10">
    <Moon phaseAngle={50} size={72} />
    <Heading variant="title" className="text-center">
      {title}
    </Heading>
    <AppText
      variant="small"
      tone="muted"
      className="mb-2 max-w-dialog text-center"
    >
      {message}
    </AppText>
    {children}
  </View>
);
