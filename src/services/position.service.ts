import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { deviceLocation } from '@/helpers/sky/location';
import type { Location } from '@/types/preferences';

import { loadCities } from './cities.service';
import { phoneZone } from './locale.service';
import { withTimeout } from './scheduler.service';

const FIX_TIMEOUT = 15_000;

/** About a kilometre, which moves a rise by seconds and keeps a backup from holding an address. */
const coarse = (degrees: number): number => Number(degrees.toFixed(2));

/** Null when the person does not allow it. Rejects when no fix comes. */
export const findDevice = async (): Promise<Location | null> => {
  const { status } = await requestForegroundPermissionsAsync();
  if (status !== 'granted') return null;
  const [{ coords }, cities] = await Promise.all([
    withTimeout(
      FIX_TIMEOUT,
      getCurrentPositionAsync({ accuracy: Accuracy.Low }),
    ),
    loadCities(),
  ]);
  return deviceLocation(
    {
      lat: coarse(coords.latitude),
      lon: coarse(coords.longitude),
      tz: phoneZone(),
    },
    cities,
    Date.now(),
  );
};
