import type { LoadStatus, UnreadablePart } from '@/types/storage';

interface Reading {
  status: LoadStatus;
  unreadable: readonly UnreadablePart[];
}

export const isIncomplete = ({ status, unreadable }: Reading): boolean =>
  status === 'failed' || unreadable.length > 0;

/** Whether there is text to rescue, rather than a read that failed. */
export const hasDamage = ({ unreadable }: Reading): boolean =>
  unreadable.some(({ text }) => text !== null);
