import {
  changePreferences,
  readPreferences,
} from '@/services/preferences.service';
import { usePreferencesStore } from '@/stores/preferences.store';
import type { Preferences, Profile, Settings } from '@/types/preferences';

import { showToast } from './toast.actions';

export const loadPreferences = async (): Promise<void> => {
  usePreferencesStore.setState(await readPreferences());
};

/** Says whether the change was stored. If not, the person is told and nothing changes. */
export const updatePreferences = async (
  change: (current: Preferences) => Partial<Preferences>,
): Promise<boolean> => {
  try {
    usePreferencesStore.setState(await changePreferences(change));
    return true;
  } catch {
    showToast(
      'That setting could not be saved. Free some space and try again.',
    );
    return false;
  }
};

export const updateProfile = (change: Partial<Profile>): Promise<boolean> =>
  updatePreferences(({ profile }) => ({ profile: { ...profile, ...change } }));

export const updateSettings = (change: Partial<Settings>): Promise<boolean> =>
  updatePreferences(({ settings }) => ({
    settings: { ...settings, ...change },
  }));
