import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { OpenTabContext } from '@/hooks/useVisibility';

interface TabSceneProps {
  routeKey: string;
  children: ReactNode;
}

/** A browser keeps visited tabs stacked behind the open one, where the Tab key would reach them. */
export const TabScene = ({
  routeKey,
  children,
}: TabSceneProps): ReactElement => {
  const isOpen = useNavigationState(
    ({ routes, index }) => routes[index].key === routeKey,
  );
  return (
    <View className={`flex-1 ${isOpen ? '' : 'web:invisible'}`}>
      <OpenTabContext value={isOpen}>{children}</OpenTabContext>
    </View>
  );
};
