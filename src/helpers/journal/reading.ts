import type { LoadStatus, UnreadablePart } from '@/types/storage';

interface Reading {
  status: LoadStatus;
  unreadable: readonly UnreadablePart[];
}

export const isIncomplete = ({ status, unreadable }: Reading): boolean =>
  status === 'failed' || unreadable.length > 0;

/** Whether there is text to rescue, rather than a read that failed or a newer format. */
export const isDamage = ({ text, isNewer }: UnreadablePart): boolean =>
  text !== null && !isNewer;
