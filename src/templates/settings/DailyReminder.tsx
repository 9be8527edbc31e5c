import type { ReactElement } from 'react';

import { changeSettings } from '@/actions/preferences.actions';
import { toggleDailyReminder } from '@/actions/reminders.actions';
import { PickerField } from '@/components/PickerField';
import { Row } from '@/components/Row';
import { useStoredField } from '@/hooks/useStoredField';
import { usePreferencesStore } from '@/stores/preferences.store';

export const DailyReminder = (): ReactElement => {
  const time = usePreferencesStore(({ settings }) => settings.reminderTime);
  const [shown, change] = useStoredField(time, (reminderTime) =>
    reminderTime ? changeSettings({ reminderTime }) : null,
  );
  return (
    <>
      <Row
        icon="bell-outline"
        label="Daily reminder"
        detail="Skipped once you have written that day"
        isOn={time !== null}
        onPress={toggleDailyReminder}
      />
      {time && (
        <PickerField
          label="Reminder time"
          mode="time"
          value={shown}
          onChange={change}
        />
      )}
    </>
  );
};
