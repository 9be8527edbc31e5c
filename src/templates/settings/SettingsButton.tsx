import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';

export const SettingsButton = (): ReactElement => (
  <IconButton
    icon="cog-outline"
    label="Settings"
    onPress={() => router.navigate('/settings')}
  />
);
