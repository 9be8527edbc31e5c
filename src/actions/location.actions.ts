import type { City } from '@/helpers/sky/cities';
import { cityLocation } from '@/helpers/sky/location';
import { logError } from '@/services/log.service';
import { findDevice } from '@/services/position.service';
import { usePreferencesStore } from '@/stores/preferences.store';

import { changeSettings } from './preferences.actions';

export const chooseCity = (city: City): Promise<boolean> =>
  changeSettings({ location: cityLocation(city) });

const savedName = (): string | undefined =>
  usePreferencesStore.getState().settings.location?.name;

/** Saves the device's position, or gives the reason why it could not. */
export const locateDevice = async (): Promise<string | null> => {
  const before = savedName();
  try {
    const location = await findDevice();
    if (!location)
      return 'Earthshine is not allowed to use your location. Search for a city instead.';
    // A city chosen while the fix was on its way stays.
    if (savedName() === before) await changeSettings({ location });
    return null;
  } catch (error) {
    logError('location.locateDevice', error);
    return 'Your position could not be found. Search for a city instead.';
  }
};
