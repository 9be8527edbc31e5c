import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Touch } from './Touch';

export interface Tab {
  route: string;
  label: string;
  icon: IconName;
}

interface TabBarProps {
  tabs: readonly Tab[];
  activeRoute: string;
  isRail: boolean;
  onChoose: (route: string) => void;
}

export const TabBar = ({
  tabs,
  activeRoute,
  isRail,
  onChoose,
}: TabBarProps): ReactElement => {
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      className={`bg-panel ${isRail ? '' : 'flex-row'}`}
      style={{
        paddingTop: isRail ? top + 12 : 0,
        paddingBottom: bottom,
        paddingLeft: left,
      }}
    >
      {tabs.map(({ route, label, icon }) => {
        const tone = route === activeRoute ? 'link' : 'muted';
        return (
          <Touch
            key={route}
            role="tab"
            aria-label={label}
            aria-selected={route === activeRoute}
            onPress={() => onChoose(route)}
            className={`items-center justify-center gap-0.5 ${isRail ? 'h-20 w-20 shrink' : 'flex-1 py-2.5'}`}
          >
            <Icon name={icon} size={isRail ? 28 : 24} tone={tone} />
            <AppText variant="caption" tone={tone} isCapped>
              {label}
            </AppText>
          </Touch>
        );
      })}
    </View>
  );
};
