import type { ZodType } from 'zod';

import { draftOf } from '@/helpers/journal/drafts';
import { stampWithMoon } from '@/helpers/journal/entries';
import { entryProblem, MAX_EMOTIONS } from '@/helpers/journal/rules';
import { shorten } from '@/helpers/text/cut';
import type { Draft, Entry, EntryEmotion } from '@/types/entry';

import { Refusal } from './refusal';
import type { BackupFile } from './schema';
import {
  BACKUP_VERSION,
  backupEditSchema,
  backupEmotionSchema,
  backupEntrySchema,
  backupSchema,
} from './schema';

export interface BackupRow {
  entry: Entry;
  isDraft: boolean;
  /** A draft that holds unsaved changes to the entry of its id. */
  isEdit?: boolean;
}

const fieldOf = (row: unknown, field: string): unknown => Object(row)[field];

/** `Entry 3 (“Halfway”)` */
const entryName = (row: unknown, index: number, isEdit = false): string => {
  const label = [fieldOf(row, 'title'), fieldOf(row, 'id')].find(
    (value): value is string => typeof value === 'string' && value !== '',
  );
  return `${isEdit ? 'Unsaved edit' : 'Entry'} ${index + 1}${label ? ` (“${shorten(label, 40)}”)` : ''}`;
};

const parse = <Value>(
  schema: ZodType<Value>,
  row: unknown,
  name: () => string,
): Value => {
  const result = schema.safeParse(row);
  if (result.success) return result.data;
  const field = result.error.issues[0].path.join('.');
  throw new Refusal(
    field
      ? `${name()} has a missing or invalid “${field}”.`
      : `${name()} has no fields.`,
  );
};

const NOT_A_BACKUP =
  'This is not an Earthshine backup. Choose a JSON file made by Earthshine.';

/** Refuses a file from the first of its text, unless it opens as a JSON object. */
export const checkOpening = (text: string): void => {
  if (text.trimStart().startsWith('{')) return;
  throw new Refusal(
    text.includes('"exportedAt"')
      ? 'There is other text around the backup. Remove what lies outside its { and }.'
      : NOT_A_BACKUP,
  );
};

const parseJson = (text: string): unknown => {
  if (!text) throw new Refusal('The file is empty.');
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Refusal('The file is cut off or damaged: it is not valid JSON.', {
      cause,
    });
  }
};

export const readBackupFile = (text: string): BackupFile => {
  const json = parseJson(text);
  const version = fieldOf(json, 'version');
  if (
    fieldOf(json, 'exportedAt') === undefined &&
    fieldOf(json, 'emotions') === undefined
  )
    throw new Refusal(NOT_A_BACKUP);
  if (typeof version === 'number' && version > BACKUP_VERSION)
    throw new Refusal(
      'This backup is from a newer version. Update Earthshine, then try again.',
    );
  return parse(backupSchema, json, () => 'The backup');
};

/** Adds an entry, as yet without its emotions, to the rows read so far. */
export const readEntry = (
  rows: Map<string, BackupRow>,
  raw: unknown,
  index: number,
): void => {
  const name = (): string => entryName(raw, index);
  const { draft, ...fields } = parse(backupEntrySchema, raw, name);
  if (rows.has(fields.id))
    throw new Refusal(`${name()} has the same “id” as an earlier one.`);
  rows.set(fields.id, { entry: { ...fields, emotions: [] }, isDraft: draft });
};

export const readEmotion = (
  rows: Map<string, BackupRow>,
  raw: unknown,
  index: number,
): void => {
  const row = rows.get(String(fieldOf(raw, 'entryId')));
  if (!row)
    throw new Refusal(
      `Emotion ${index + 1} has an “entryId” that no entry has.`,
    );
  const { emotion, intensity, primary } = parse(backupEmotionSchema, raw, () =>
    entryName(row.entry, [...rows.values()].indexOf(row)),
  );
  row.entry.emotions.push({ emotion, intensity, primary });
};

const emotionsProblem = (emotions: readonly EntryEmotion[]): string | null => {
  if (emotions.length > MAX_EMOTIONS) return 'An entry has at most three.';
  if (new Set(emotions.map(({ emotion }) => emotion)).size < emotions.length)
    return 'One of them is there twice.';
  const primaries = emotions.filter(({ primary }) => primary).length;
  return emotions.length && primaries !== 1
    ? 'Exactly one must be primary.'
    : null;
};

/** Holds a row to the Editor's rules. A draft may be empty or too long. */
export const checkRow = (
  { entry, isDraft, isEdit }: BackupRow,
  index: number,
): void => {
  const refuse = (field: string, message: string): never => {
    throw new Refusal(
      `${entryName(entry, index, isEdit)} has a problem with “${field}”. ${message}`,
    );
  };
  const problem = entryProblem(entry);
  if (problem && (!isDraft || problem.field === 'entryAt'))
    refuse(problem.field, problem.message);
  const message = emotionsProblem(entry.emotions);
  if (message) refuse('emotions', message);
};

/** An unsaved edit, which began from the file's own copy of its entry. */
export const readEdit = (
  rows: Map<string, BackupRow>,
  raw: unknown,
  index: number,
): Draft => {
  const edit = parse(backupEditSchema, raw, () => entryName(raw, index, true));
  checkRow({ entry: edit, isDraft: true, isEdit: true }, index);
  const base = rows.get(edit.id)?.entry.updatedAt;
  return draftOf(edit, true, base ? [base] : []);
};

/** The entry as the file has it, unless its Moon is not that of its time, as after a date edited by hand. */
export const withTrueMoon = (entry: Entry): Entry => {
  const stamped = stampWithMoon(entry);
  const agrees =
    Math.abs(stamped.phaseAngle - entry.phaseAngle) < 0.01 &&
    Math.abs(stamped.illumination - entry.illumination) < 0.001 &&
    stamped.phaseName === entry.phaseName &&
    stamped.moonSign === entry.moonSign;
  return agrees ? entry : stamped;
};
