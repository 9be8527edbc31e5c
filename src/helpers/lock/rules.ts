import { MINUTE } from '@/helpers/time/wallTime';
import type { PinRecord } from '@/types/lock';

export const PIN_DIGITS = { fewest: 4, most: 6 };

const AWAY_BEFORE_LOCKING = MINUTE;
const TRIES_BEFORE_WAITING = 5;
const FIRST_WAIT = 30_000;
const LONGEST_WAIT = 15 * MINUTE;

/** A clock that was set back says nothing about how long it has been. */
export const hasBeenAwayTooLong = (leftAt: number, now: number): boolean =>
  now < leftAt || now - leftAt >= AWAY_BEFORE_LOCKING;

const waitAfter = (failedAttempts: number): number =>
  failedAttempts < TRIES_BEFORE_WAITING
    ? 0
    : Math.min(
        LONGEST_WAIT,
        FIRST_WAIT * 2 ** (failedAttempts - TRIES_BEFORE_WAITING),
      );

export const afterWrongPin = (record: PinRecord, now: number): PinRecord => {
  const failedAttempts = record.failedAttempts + 1;
  const wait = waitAfter(failedAttempts);
  return { ...record, failedAttempts, lockUntil: wait ? now + wait : null };
};

export const afterRightPin = (record: PinRecord): PinRecord =>
  record.failedAttempts
    ? { ...record, failedAttempts: 0, lockUntil: null }
    : record;

export const waitLeft = ({ lockUntil }: PinRecord, now: number): number =>
  Math.max(0, (lockUntil ?? now) - now);

/** A clock that was set back starts the wait again, but never lengthens it. */
export const withWaitInBounds = (record: PinRecord, now: number): PinRecord => {
  const wait = waitAfter(record.failedAttempts);
  return waitLeft(record, now) > wait
    ? { ...record, lockUntil: now + wait }
    : record;
};
