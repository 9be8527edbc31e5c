import { adviceFor } from '@/helpers/errors';
import { logError } from '@/services/log.service';
import {
  readPreferences,
  writePreferences,
} from '@/services/preferences.service';
import { unlessStalled } from '@/services/storage.service';
import { usePreferencesStore } from '@/stores/preferences.store';
import type { Preferences, Profile, Settings } from '@/types/preferences';

import { showToast } from './toast.actions';

export const loadPreferences = async (): Promise<void> => {
  usePreferencesStore.setState(await readPreferences());
};

/** Rejects when the change could not be stored. */
export const storePreferences = async (
  change: (current: Preferences) => Partial<Preferences>,
): Promise<void> =>
  usePreferencesStore.setState(await writePreferences(change));

/** Says whether the change was stored. If not, the person is told and nothing changes. */
export const changePreferences = async (
  change: (current: Preferences) => Partial<Preferences>,
): Promise<boolean> => {
  try {
    await unlessStalled(storePreferences(change));
    return true;
  } catch (error) {
    logError('preferences.changePreferences', error);
    showToast(`That setting could not be saved. ${adviceFor(error)}`);
    return false;
  }
};

export const changeProfile = (change: Partial<Profile>): Promise<boolean> =>
  changePreferences(({ profile }) => ({ profile: { ...profile, ...change } }));

export const changeSettings = (change: Partial<Settings>): Promise<boolean> =>
  changePreferences(({ settings }) => ({
    settings: { ...settings, ...change },
  }));
