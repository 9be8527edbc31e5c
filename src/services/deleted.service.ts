import { randomUUID } from 'expo-crypto';

import { DAYS_KEPT_DELETED } from '@/helpers/journal/rules';
import { DAY } from '@/helpers/time/wallTime';
import type { Copy, Deleted } from '@/types/entry';
import { deletedSchema } from '@/types/entry';

import { logAndReturn } from './log.service';
import { listKeys, readValue, removeKeys, writeValue } from './storage.service';

/** A key goes on with the time of the deletion, so that it expires even if its value is torn. */
const PREFIX = 'earthshine:deleted:';

const expiryOf = (key: string): number =>
  parseInt(key.slice(PREFIX.length), 10) + DAYS_KEPT_DELETED * DAY;

export interface StoredDeleted {
  /** The last deleted first. */
  items: Deleted[];
  isIncomplete: boolean;
}

/** Removes what has expired, and reads the rest. */
export const readDeleted = async (now: number): Promise<StoredDeleted> => {
  const all = await listKeys(PREFIX);
  await removeKeys(all.filter((key) => expiryOf(key) <= now));
  const keys = all
    .filter((key) => expiryOf(key) > now)
    .sort((a, b) => expiryOf(b) - expiryOf(a));
  const read = await Promise.all(
    keys.map(async (key) => {
      const stored = await readValue(key, deletedSchema).catch(
        logAndReturn('deleted.read', null),
      );
      return stored?.state === 'sound'
        ? [{ ...stored.value, key, expiresAt: expiryOf(key) }]
        : [];
    }),
  );
  const items = read.flat();
  return { items, isIncomplete: items.length < keys.length };
};

/** The schema leaves out a draft's undo history. */
export const writeDeleted = async (
  copy: Copy,
  wasSaved: boolean,
  now: number,
): Promise<Deleted> => {
  const key = `${PREFIX}${now}:${randomUUID()}`;
  const value = deletedSchema.parse({ ...copy, wasSaved });
  await writeValue(key, value);
  return { ...value, key, expiresAt: expiryOf(key) };
};
