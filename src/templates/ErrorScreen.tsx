import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { goBack } from '@/actions/navigation.actions';
import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { EmptyState } from '@/components/EmptyState';

interface ErrorScreenProps {
  title: string;
  message?: string;
  onRetry?: () => void;
  children?: ReactNode;
}

export const ErrorScreen = ({
  title,
  message = 'Your entries and drafts are untouched. Try again, or close Earthshine and open it again.',
  onRetry,
  children,
}: ErrorScreenProps): ReactElement => (
  <View className="flex-1 bg-page">
    <Column>
      <EmptyState title={title} message={message}>
        {onRetry && <Button label="Try again" onPress={onRetry} />}
        {children}
      </EmptyState>
    </Column>
  </View>
);

export const AppErrorBoundary = ({
  retry,
}: ErrorBoundaryProps): ReactElement => (
  <ErrorScreen title="Something went wrong" onRetry={retry} />
);

export const ScreenErrorBoundary = ({
  retry,
}: ErrorBoundaryProps): ReactElement => (
  <ErrorScreen title="This screen could not be shown" onRetry={retry}>
    <Button kind="link" label="Back" onPress={goBack} />
  </ErrorScreen>
);
