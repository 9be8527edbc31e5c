import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

import { WriteError } from '@/helpers/errors';

import { logError } from './log.service';
import { drainQueues } from './scheduler.service';

/** Every value is stored as `{ version, value }`. */
const FORMAT_VERSION = 1;

/** The one key that is written without the person having done anything. */
export const SNAPSHOT_KEY = 'earthshine:snapshot';

export type Stored<T> =
  | { state: 'sound'; value: T }
  | { state: 'missing' }
  | { state: 'damaged'; text: string };

/** Android reads a row through a window of 2 MiB, though it will write a larger one. */
export const ROW_BYTES = 2_000_000;

/** UTF-8 spends at most three bytes on a UTF-16 unit. */
export const isWithinRow = (text: string): boolean =>
  text.length * 3 <= ROW_BYTES ||
  new TextEncoder().encode(text).length <= ROW_BYTES;

export const encodeValue = (value: unknown): string =>
  JSON.stringify({ version: FORMAT_VERSION, value });

export const decodeValue = <T>(
  text: string | null,
  schema: ZodType<T>,
): Stored<T> => {
  if (text === null) return { state: 'missing' };
  try {
    const { version, value } = JSON.parse(text) as {
      version: unknown;
      value: unknown;
    };
    return version === FORMAT_VERSION
      ? { state: 'sound', value: schema.parse(value) }
      : { state: 'damaged', text };
  } catch (error) {
    logError('storage.decode', error);
    return { state: 'damaged', text };
  }
};

/** Rejects when the read itself fails, which is never the same as `missing`. */
export const readValue = async <T>(
  key: string,
  schema: ZodType<T>,
): Promise<Stored<T>> => decodeValue(await AsyncStorage.getItem(key), schema);

export const writeText = (key: string, text: string): Promise<void> =>
  isWithinRow(text)
    ? AsyncStorage.setItem(key, text).catch((error) => {
        throw new WriteError(error);
      })
    : Promise.reject(new Error('The value would be too large to read back.'));

export const writeValue = (key: string, value: unknown): Promise<void> =>
  writeText(key, encodeValue(value));

export const listKeys = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const removeKeys = async (keys: readonly string[]): Promise<void> => {
  // Android rejects an empty list.
  if (keys.length) await AsyncStorage.multiRemove(keys);
};

/** Removes every key, after all writes under way. */
export const eraseStorage = async (): Promise<void> => {
  await drainQueues();
  await removeKeys(await listKeys('earthshine:'));
};
