import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openEditor } from '@/actions/navigation.actions';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Column';
import { IconButton } from '@/components/IconButton';
import { Moon } from '@/components/moon/Moon';
import { ScreenHeader } from '@/components/ScreenHeader';
import { WriteButton } from '@/components/WriteButton';
import { lunarDetailsAt, phaseLabel } from '@/helpers/sky/moon';
import { formatDay } from '@/helpers/time/format';
import { phoneDay } from '@/helpers/time/wallTime';
import { useNow } from '@/hooks/useNow';

export const Home = (): ReactElement => {
  const now = useNow();
  const { phaseAngle, phaseName } = lunarDetailsAt(now);
  return (
    <View className="flex-1">
      <ScreenHeader title={formatDay(phoneDay(now), 'dddd D MMMM')}>
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => router.navigate('/settings')}
        />
      </ScreenHeader>
      <Column className="items-center gap-4 px-4 pb-24">
        <Moon phaseAngle={phaseAngle} size={168} />
        <AppText variant="title">{phaseLabel(phaseName)}</AppText>
      </Column>
      <WriteButton onPress={openEditor} />
    </View>
  );
};
