import { Platform } from 'react-native';

import { isDailyReminder, planReminders } from '@/helpers/reminders/plan';
import { toggled } from '@/helpers/toggled';
import { edition } from '@/services/edition';
import { usesHour12 } from '@/services/locale.service';
import { logAndReturn, logError } from '@/services/log.service';
import { enqueue, yieldToUi } from '@/services/scheduler.service';
import { openSystemSettings } from '@/services/system.service';
import { useEditorStore } from '@/stores/editor.store';
import { useJournalStore } from '@/stores/journal.store';
import { usePreferencesStore } from '@/stores/preferences.store';
import { useRemindersStore } from '@/stores/reminders.store';
import { useSubscriptionStore } from '@/stores/subscription.store';
import { hasLoaded, waitFor } from '@/stores/waitFor';
import type { Reminder } from '@/types/reminders';
import type { SkyEventType } from '@/types/sky';

import { whenUnlocked } from './lock.actions';
import { openEditor } from './navigation.actions';
import { changePreferences } from './preferences.actions';
import { showToast } from './toast.actions';

/** iOS drops all but the soonest 64. */
const MOST_PENDING = Platform.OS === 'ios' ? 64 : Infinity;

const FIRST_REMINDER_TIME = '21:00';

const { getState, setState } = useRemindersStore;

const currentPlan = (): Reminder[] =>
  planReminders(
    usePreferencesStore.getState().settings,
    useJournalStore.getState().entries,
    Date.now(),
    usesHour12(),
  ).slice(0, MOST_PENDING);

const isAnyOn = (): boolean => {
  const { reminderTime, notifyTypes } = usePreferencesStore.getState().settings;
  return reminderTime !== null || notifyTypes.length > 0;
};

const schedulePlan = async (): Promise<void> => {
  const { notifier } = edition;
  const permission = await notifier.permission();
  // After a first no, Android would still ask again. The no stands until the person changes it.
  if (permission !== 'undetermined') setState({ permission });
  else if (isAnyOn()) setState({ permission: 'denied' });
  const isWanted =
    permission === 'granted' && useSubscriptionStore.getState().hasAccess;
  const plan = isWanted ? currentPlan() : [];
  const scheduled = JSON.stringify(plan);
  if (scheduled === getState().scheduled) return;

  setState({ scheduled: null });
  await notifier.cancelAll();
  for (const reminder of plan)
    if (reminder.at > Date.now()) await notifier.schedule(reminder);
  setState({ scheduled });
};

export const replanReminders = async (): Promise<void> => {
  await waitFor(useJournalStore, hasLoaded);
  await yieldToUi();
  const hasFailed = await enqueue('reminders', schedulePlan).then(
    () => false,
    logAndReturn('reminders.plan', true),
  );
  setState({ hasFailed });
};

export const toggleDailyReminder = async (): Promise<void> => {
  await changePreferences(({ settings, lastReminderTime }) => {
    const time =
      settings.reminderTime ?? lastReminderTime ?? FIRST_REMINDER_TIME;
    return {
      settings: {
        ...settings,
        reminderTime: settings.reminderTime ? null : time,
      },
      lastReminderTime: time,
    };
  });
};

export const toggleSkyAlert = async (type: SkyEventType): Promise<void> => {
  await changePreferences(({ settings }) => ({
    settings: { ...settings, notifyTypes: toggled(settings.notifyTypes, type) },
  }));
};

/** Follows a change of settings. The first toggle that goes on, by hand or by a restore, asks for permission. */
export const handleSettingsChange = async (): Promise<void> => {
  try {
    if (isAnyOn() && getState().permission === 'undetermined')
      setState({ permission: await edition.notifier.request() });
    await replanReminders();
  } catch (error) {
    logError('reminders.handleSettingsChange', error);
    setState({ hasFailed: true });
  }
};

export const enableInSystemSettings = (): Promise<void> =>
  openSystemSettings().catch((error) => {
    logError('reminders.settings', error);
    showToast('Allow notifications for Earthshine in your phone’s settings.');
  });

/** Opens the Editor, with the sky event if that is what was tapped. A page that is open stays as it is. */
export const handleReminderTap = async (id: string): Promise<void> => {
  await whenUnlocked();
  if (useEditorStore.getState().draft) return;
  openEditor(isDailyReminder(id) ? {} : { carry: id });
};
