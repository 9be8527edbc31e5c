import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomBytes } from 'expo-crypto';

import { NewerVersionError } from '@/helpers/errors';
import type { PinRecord } from '@/types/lock';
import { pinRecordSchema } from '@/types/lock';

import { logAndReturn } from './log.service';
import { readSecret, removeSecret, writeSecret } from './secrets.service';
import {
  decodeValue,
  encodeValue,
  listKeys,
  removeKeys,
  SNAPSHOT_KEY,
  writeValue,
} from './storage.service';

/** Says only that a PIN is set. It is written before the record and removed after it. */
const MARK_KEY = 'earthshine:lock';

/** Names the record's kind, for its version. */
const RECORD_KEY = 'earthshine.pin';

/** The hash yields through a timer, which waits a frame on Android. */
const MS_BETWEEN_YIELDS = 100;

/** About half a second without a JIT. */
const ITERATIONS = 6000;

const hashOf = async (
  pin: string,
  salt: string,
  iterations: number,
): Promise<string> =>
  bytesToHex(
    await pbkdf2Async(sha256, pin, salt, {
      c: iterations,
      asyncTick: MS_BETWEEN_YIELDS,
    }),
  );

export const isRightPin = async (
  pin: string,
  { hash, salt, iterations }: PinRecord,
): Promise<boolean> => (await hashOf(pin, salt, iterations)) === hash;

/** `lost` is a PIN that was set and whose record is gone, as on a new phone. */
export type StoredPin = PinRecord | 'lost' | 'unreadable' | null;

export const readPin = async (): Promise<StoredPin> => {
  const [keys, stored] = await Promise.all([
    listKeys('earthshine:'),
    readSecret().then(
      (text) => decodeValue(RECORD_KEY, text, pinRecordSchema),
      logAndReturn('pin.readPin', null),
    ),
  ]);
  if (stored?.state !== 'sound') {
    if (!keys.includes(MARK_KEY)) return null;
    if (stored?.state === 'newer') throw new NewerVersionError();
    return stored?.state === 'missing' ? 'lost' : 'unreadable';
  }
  if (keys.some((key) => key !== SNAPSHOT_KEY)) return stored.value;
  // The iOS keychain outlives an uninstall.
  await removeSecret();
  return null;
};

export const writePinRecord = (record: PinRecord): Promise<void> =>
  writeSecret(encodeValue(RECORD_KEY, record));

export const createPin = async (
  pin: string,
  biometric: boolean,
): Promise<PinRecord> => {
  const salt = bytesToHex(getRandomBytes(16));
  const record = {
    hash: await hashOf(pin, salt, ITERATIONS),
    salt,
    iterations: ITERATIONS,
    biometric,
    failedAttempts: 0,
    lockUntil: null,
  };
  const isFirst = !(await listKeys(MARK_KEY)).length;
  if (isFirst) await writeValue(MARK_KEY, true);
  try {
    await writePinRecord(record);
  } catch (error) {
    if (isFirst) await removeKeys([MARK_KEY]);
    throw error;
  }
  return record;
};

export const erasePin = async (): Promise<void> => {
  await removeSecret();
  await removeKeys([MARK_KEY]);
};
