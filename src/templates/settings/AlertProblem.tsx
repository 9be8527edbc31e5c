import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  enableInSystemSettings,
  handleSettingsChange,
} from '@/actions/reminders.actions';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useRemindersStore } from '@/stores/reminders.store';

/** Why the toggles beside it will bring no notification. */
export const AlertProblem = (): ReactElement | null => {
  const isDenied = useRemindersStore(
    ({ permission }) => permission === 'denied',
  );
  const hasFailed = useRemindersStore((state) => state.hasFailed);
  if (!isDenied && !hasFailed) return null;
  return (
    <View className="py-2">
      {isDenied ? (
        <Notice message="Notifications are turned off for Earthshine.">
          <Button
            kind="link"
            label="Enable in system settings"
            onPress={enableInSystemSettings}
          />
        </Notice>
      ) : (
        <Notice message="Your reminders could not be scheduled.">
          <Button
            kind="link"
            label="Try again"
            onPress={handleSettingsChange}
          />
        </Notice>
      )}
    </View>
  );
};
