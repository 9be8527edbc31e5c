import { z } from 'zod';

import { CHINESE_SIGNS, SKY_EVENT_TYPES, ZODIAC_SIGNS } from './sky';

export const locationSchema = z.object({
  name: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  /** An IANA zone name. */
  tz: z.string(),
  source: z.enum(['device', 'manual']),
});
export type Location = z.infer<typeof locationSchema>;

export const profileSchema = z.object({
  /** Signs chosen by hand. Null leaves the sign to the birthday. */
  westernSign: z.enum(ZODIAC_SIGNS).nullable(),
  chineseSign: z.enum(CHINESE_SIGNS).nullable(),
  birthday: z.iso.date().nullable(),
  onboarded: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const settingsSchema = z.object({
  /** `HH:mm` on the phone's clock. */
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
  notifyTypes: z.array(z.enum(SKY_EVENT_TYPES)),
  location: locationSchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const preferencesSchema = z.object({
  profile: profileSchema,
  settings: settingsSchema,
  lastBackupAt: z.iso.datetime().nullable(),
  /** The time that the daily reminder takes when it is turned on again. */
  lastReminderTime: settingsSchema.shape.reminderTime,
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  profile: {
    westernSign: null,
    chineseSign: null,
    birthday: null,
    onboarded: false,
  },
  settings: { reminderTime: null, notifyTypes: [], location: null },
  lastBackupAt: null,
  lastReminderTime: null,
};
