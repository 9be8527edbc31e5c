import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import { z } from 'zod';

import { AdvisedError, StallError, WriteError } from '@/helpers/errors';
import { currentVersionOf, upgraded } from '@/helpers/migrations';
import type { UnreadablePart } from '@/types/storage';

import { logError } from './log.service';
import { withTimeout } from './scheduler.service';

/** A read that is given up on frees its queue. A write is never given up on, since it may still land. */
const READ_TIMEOUT = 8000;
const SECONDS_TO_STALL = 9;

/** The one key that is written without the person having done anything. */
export const SNAPSHOT_KEY = 'earthshine:snapshot';

export type Stored<T> =
  | { state: 'sound'; value: T }
  | { state: 'missing' }
  | { state: 'damaged' | 'newer'; text: string };

/** Android reads a row through a window of 2 MiB, though it will write a larger one. */
export const ROW_BYTES = 2_000_000;

/** UTF-8 spends at most three bytes on a UTF-16 unit. */
export const isWithinRow = (text: string): boolean =>
  text.length * 3 <= ROW_BYTES ||
  new TextEncoder().encode(text).length <= ROW_BYTES;

const envelopeSchema = z.object({
  version: z.int().positive(),
  value: z.unknown().optional(),
});

export const encodeValue = (key: string, value: unknown): string =>
  JSON.stringify({ version: currentVersionOf(key), value });

export const decodeValue = <T>(
  key: string,
  text: string | null,
  schema: ZodType<T>,
): Stored<T> => {
  if (text === null) return { state: 'missing' };
  try {
    const { version, value } = envelopeSchema.parse(JSON.parse(text));
    return version > currentVersionOf(key)
      ? { state: 'newer', text }
      : { state: 'sound', value: schema.parse(upgraded(key, version, value)) };
  } catch (error) {
    logError('storage.decode', error);
    return { state: 'damaged', text };
  }
};

/** A listed key that did not open. Null is a failed read. A missing value, as when iOS has lost its file, is damage. */
export const unreadablePart = (
  key: string,
  stored: Stored<unknown> | null,
): UnreadablePart => ({
  key,
  text: stored && ('text' in stored ? stored.text : ''),
  isNewer: stored?.state === 'newer',
});

let answerCount = 0;

const counted = <T>(call: Promise<T>): Promise<T> =>
  call.finally(() => (answerCount += 1));

/** Reports, once, that storage has fallen silent during the work. The work goes on. */
export const watchForStall = <T>(
  work: Promise<T>,
  onStall: (error: StallError) => void,
): Promise<T> => {
  let seen = answerCount;
  let silence = 0;
  const timer = setInterval(() => {
    silence = answerCount === seen ? silence + 1 : 1;
    seen = answerCount;
    if (silence < SECONDS_TO_STALL) return;
    clearInterval(timer);
    onStall(new StallError());
  }, 1000);
  return work.finally(() => clearInterval(timer));
};

/** Stops waiting, with a StallError, once storage has fallen silent. */
export const unlessStalled = <T>(work: Promise<T>): Promise<T> =>
  new Promise((resolve, reject) =>
    watchForStall(work, reject).then(resolve, reject),
  );

const read = <T>(call: Promise<T>): Promise<T> =>
  withTimeout(READ_TIMEOUT, counted(call));

/** Rejects when the read itself fails, which is never the same as `missing`. */
export const readValue = async <T>(
  key: string,
  schema: ZodType<T>,
): Promise<Stored<T>> =>
  decodeValue(key, await read(AsyncStorage.getItem(key)), schema);

export const writeText = async (key: string, text: string): Promise<void> => {
  if (!isWithinRow(text))
    throw new AdvisedError('The text is too long to store. Shorten it.');
  await counted(AsyncStorage.setItem(key, text)).catch((error) => {
    throw new WriteError(error);
  });
};

export const writeValue = (key: string, value: unknown): Promise<void> =>
  writeText(key, encodeValue(key, value));

export const listKeys = async (prefix: string): Promise<string[]> =>
  (await read(AsyncStorage.getAllKeys())).filter((key) =>
    key.startsWith(prefix),
  );

export const removeKeys = async (keys: readonly string[]): Promise<void> => {
  // Android rejects an empty list.
  if (keys.length) await counted(AsyncStorage.multiRemove(keys));
};

export const eraseStorage = async (): Promise<void> =>
  removeKeys(await listKeys('earthshine:'));
