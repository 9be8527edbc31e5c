import { z } from 'zod';

import type { LunarDetails } from './sky';
import { PHASE_NAMES, ZODIAC_SIGNS } from './sky';

export const EMOTIONS = [
  'joy',
  'calm',
  'gratitude',
  'hope',
  'sadness',
  'anxiety',
  'anger',
  'tiredness',
  'love',
  'curiosity',
] as const;
export type Emotion = (typeof EMOTIONS)[number];

export const entryEmotionSchema = z.object({
  emotion: z.enum(EMOTIONS),
  intensity: z.int().min(1).max(5),
  primary: z.boolean(),
});
export type EntryEmotion = z.infer<typeof entryEmotionSchema>;

const timestamp = z.iso.datetime({ offset: true });

/** What an entry and its draft share. */
export const writingSchema = z.object({
  id: z.string(),
  createdAt: timestamp,
  /** The writer's clock time and UTC offset: `2027-01-18T21:10:00+01:00`. */
  entryAt: timestamp,
  updatedAt: timestamp,
  title: z.string(),
  body: z.string(),
  promptId: z.string().nullable(),
  emotions: z.array(entryEmotionSchema),
});
export type Writing = z.infer<typeof writingSchema>;

export const entrySchema = writingSchema.extend({
  phaseAngle: z.number().min(0).max(360),
  phaseName: z.enum(PHASE_NAMES),
  illumination: z.number().min(0).max(1),
  moonSign: z.enum(ZODIAC_SIGNS),
});
export type Entry = z.infer<typeof entrySchema>;

/** An entry's time and its Moon. */
export type Moment = Pick<Writing, 'entryAt'> & LunarDetails;

const selectionSchema = z.object({ start: z.number(), end: z.number() });
/** Offsets in UTF-16 units, as text inputs report them. A caret has both equal. */
export type Selection = z.infer<typeof selectionSchema>;

const placeSchema = z.object({
  focus: z.enum(['title', 'body']),
  title: selectionSchema,
  body: selectionSchema,
  /** Pixels of the body above the top of its field. */
  scroll: z.number(),
});
/** Where the writer is in the Editor. */
export type Place = z.infer<typeof placeSchema>;

const stepSchema = z.object({
  field: placeSchema.shape.focus,
  start: z.int(),
  end: z.int(),
  inserted: z.string(),
  /** What the step restores, and what its opposite does. */
  selection: selectionSchema,
  oppositeSelection: selectionSchema,
  promptId: z.string().nullable(),
});
/** One Undo or Redo: it replaces a stretch of a field. */
export type HistoryStep = z.infer<typeof stepSchema>;

/** The next step to take is the last of each. */
const historySchema = z.object({
  undo: z.array(stepSchema),
  redo: z.array(stepSchema),
});
export type UndoHistory = z.infer<typeof historySchema>;
export const NO_HISTORY: UndoHistory = { undo: [], redo: [] };

const copySchema = writingSchema.extend({
  /** True beside a saved entry, false for a new one. */
  isEdit: z.boolean(),
  /** The `updatedAt` of each entry that it may replace: the one it began from, and any that its own Save wrote. */
  baseVersions: z.array(timestamp),
});
/** A draft without what only the Editor needs. */
export type Copy = z.infer<typeof copySchema>;

export const deletedSchema = copySchema.extend({
  /** True for a deleted entry, false for a discarded draft. */
  wasSaved: z.boolean(),
});
export type Deleted = z.infer<typeof deletedSchema> & {
  key: string;
  /** Milliseconds since 1970. */
  expiresAt: number;
};

export const draftSchema = copySchema.extend({
  place: placeSchema,
  history: historySchema.catch(NO_HISTORY),
});
export type Draft = z.infer<typeof draftSchema>;
