import { z } from 'zod';

import { isSupportedDay, phoneTime } from '@/helpers/time/wallTime';
import { isKnownZone } from '@/helpers/time/zones';
import { EMOTIONS, entryEmotionSchema, entrySchema } from '@/types/entry';
import {
  locationSchema,
  profileSchema,
  settingsSchema,
} from '@/types/preferences';
import {
  CHINESE_SIGNS,
  PHASE_NAMES,
  SKY_EVENT_TYPES,
  ZODIAC_SIGNS,
} from '@/types/sky';

export const BACKUP_VERSION = 1;

const anyCaseOf = <Name extends string>(
  names: readonly Name[],
): z.ZodType<Name> => {
  const proper = new Map<unknown, Name>(
    names.map((name) => [name.toLowerCase(), name]),
  );
  return z.preprocess(
    (value) =>
      (typeof value === 'string' && proper.get(value.trim().toLowerCase())) ||
      value,
    z.literal(names),
  );
};

const id = z.string().min(1).max(100);

/** Other tools write a space for the T, and an offset with no colon. */
const timestamp = z
  .string()
  .trim()
  .overwrite((time) =>
    time.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .pipe(entrySchema.shape.entryAt);

export const backupEntrySchema = entrySchema.omit({ emotions: true }).extend({
  id,
  promptId: id.nullable(),
  createdAt: timestamp,
  updatedAt: timestamp,
  entryAt: timestamp.transform((time) =>
    time.endsWith('Z') ? phoneTime(Date.parse(time)) : time,
  ),
  phaseName: anyCaseOf(PHASE_NAMES),
  moonSign: anyCaseOf(ZODIAC_SIGNS),
  draft: z.boolean(),
});

export const backupEmotionSchema = entryEmotionSchema.extend({
  entryId: id,
  emotion: anyCaseOf(EMOTIONS),
});

/** It shares its entry's id, so it holds its own emotions. */
export const backupEditSchema = backupEntrySchema.omit({ draft: true }).extend({
  emotions: z.array(backupEmotionSchema.omit({ entryId: true })),
});

/** The file around its rows, which are checked one at a time. */
export const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestamp,
  /** Part of the journal could not be read when the file was made. */
  incomplete: z.boolean().catch(false),
  entries: z.array(z.unknown()),
  emotions: z.array(z.unknown()),
  edits: z.array(z.unknown()).default([]),
  profile: profileSchema.extend({
    westernSign: anyCaseOf(ZODIAC_SIGNS).nullable(),
    chineseSign: anyCaseOf(CHINESE_SIGNS).nullable(),
    birthday: z.string().refine(isSupportedDay).nullable(),
  }),
  settings: settingsSchema.extend({
    notifyTypes: z.array(anyCaseOf(SKY_EVENT_TYPES)),
    location: locationSchema
      .extend({
        tz: z.string().refine(isKnownZone),
        source: anyCaseOf(locationSchema.shape.source.options),
      })
      .nullable()
      .default(null),
  }),
});
export type BackupFile = z.infer<typeof backupSchema>;
