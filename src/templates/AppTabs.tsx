import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tab } from '@/components/TabBar';
import { TabBar } from '@/components/TabBar';
import { useIsWide } from '@/hooks/useLayout';

import { TabScene } from './TabScene';

const TABS: readonly Tab[] = [
  { route: 'index', label: 'Home', icon: 'weather-night' },
  { route: 'journal', label: 'Journal', icon: 'notebook-outline' },
  { route: 'patterns', label: 'Patterns', icon: 'chart-donut' },
  { route: 'calendar', label: 'Calendar', icon: 'calendar-month-outline' },
];

export const AppTabs = (): ReactElement => {
  const isWide = useIsWide();
  const { top, right, bottom } = useSafeAreaInsets();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
        sceneStyle: {
          paddingTop: top,
          paddingRight: right,
          paddingBottom: isWide ? bottom : 0,
        },
      }}
      screenLayout={({ route, children }) => (
        <TabScene routeKey={route.key}>{children}</TabScene>
      )}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={TABS}
          activeRoute={state.routes[state.index].name}
          isRail={isWide}
          onChoose={(route) => {
            // `useScrollToTop` listens for this.
            navigation.emit({
              type: 'tabPress',
              target: state.routes.find(({ name }) => name === route)?.key,
              canPreventDefault: true,
            });
            navigation.navigate(route);
          }}
        />
      )}
    />
  );
};
