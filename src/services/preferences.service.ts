import type { Preferences } from '@/types/preferences';
import { DEFAULT_PREFERENCES, preferencesSchema } from '@/types/preferences';

import { enqueue } from './scheduler.service';
import { readValue, writeValue } from './storage.service';

const KEY = 'earthshine:preferences';

/** Damaged preferences give way to the defaults, so they never shut a person out of the journal. */
export const readPreferences = async (): Promise<Preferences> => {
  const stored = await readValue(KEY, preferencesSchema);
  return stored.state === 'sound' ? stored.value : DEFAULT_PREFERENCES;
};

export const writePreferences = (
  change: (current: Preferences) => Partial<Preferences>,
): Promise<Preferences> =>
  enqueue(KEY, async () => {
    const current = await readPreferences();
    const next = { ...current, ...change(current) };
    await writeValue(KEY, next);
    return next;
  });
