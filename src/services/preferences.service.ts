import type { ZodType } from 'zod';
import { z } from 'zod';

import { NewerVersionError } from '@/helpers/errors';
import { isKnownZone } from '@/helpers/time/zones';
import type { Preferences } from '@/types/preferences';
import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  profileSchema,
  settingsSchema,
} from '@/types/preferences';
import { SKY_EVENT_TYPES } from '@/types/sky';

import { enqueue } from './scheduler.service';
import { readValue, writeValue } from './storage.service';

const KEY = 'earthshine:preferences';

/** Each field that the schema accepts, and the default for any other. */
const soundFields = <T extends object>(
  { shape }: z.ZodObject<Record<string, ZodType>>,
  defaults: T,
  stored: object,
): T =>
  Object.fromEntries(
    Object.entries(defaults).map(([name, fallback]) => [
      name,
      shape[name].catch(fallback).parse(Object(stored)[name]),
    ]),
  ) as T;

const knownOf = <Value>(known: readonly Value[], stored: unknown): Value[] =>
  Array.isArray(stored) ? stored.filter((value) => known.includes(value)) : [];

/** One bad value costs only itself. */
const storedSchema = z.unknown().transform((value): Preferences => {
  const stored = Object(value);
  const defaults = DEFAULT_PREFERENCES;
  const { location, ...settings } = soundFields(
    settingsSchema,
    defaults.settings,
    stored.settings,
  );
  return {
    ...soundFields(preferencesSchema, defaults, stored),
    profile: soundFields(
      profileSchema,
      { ...defaults.profile, onboarded: true },
      stored.profile,
    ),
    settings: {
      ...settings,
      notifyTypes: knownOf(SKY_EVENT_TYPES, stored.settings?.notifyTypes),
      location: location && isKnownZone(location.tz) ? location : null,
    },
  };
});

/** Torn preferences give way to the defaults, so they never shut a person out of the journal. */
export const readPreferences = async (): Promise<Preferences> => {
  const stored = await readValue(KEY, storedSchema);
  if (stored.state === 'newer') throw new NewerVersionError();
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
