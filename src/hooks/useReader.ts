import { useMemo, useState } from 'react';

import { positionOf } from '@/helpers/journal/order';
import { useJournalStore } from '@/stores/journal.store';
import type { Entry } from '@/types/entry';

/** An open entry and the ways on from it. One that leads nowhere is undefined. */
export interface Reader {
  entry: Entry;
  /** Its place in the list, from 1. Null once an edit has taken it out. */
  position: number | null;
  count: number;
  goEarlier?: () => void;
  goLater?: () => void;
  /** Opens an entry from outside the list, from which `goBack` returns. */
  visit: (id: string) => void;
  goBack?: () => void;
}

interface Visit {
  /** The entry that the reader has got to. */
  id: string;
  /** The entries to go back to, the nearest last. */
  trail: string[];
}

/** The saved entries with these ids, or all of them. */
export const useEntriesWithIds = (
  ids?: readonly string[],
): readonly Entry[] => {
  const journal = useJournalStore(({ entries }) => entries);
  return useMemo(() => {
    const wanted = new Set(ids);
    return ids ? journal.filter(({ id }) => wanted.has(id)) : journal;
  }, [journal, ids]);
};

/** Turns through a list, or through the whole journal while on a visit. */
export const useReader = (
  entry: Entry | undefined,
  list: readonly Entry[],
  onOpen: (id: string) => void,
): Reader | null => {
  const journal = useJournalStore(({ entries }) => entries);
  const [visit, setVisit] = useState<Visit | null>(null);
  if (visit && visit.id !== entry?.id) setVisit(null);
  if (!entry) return null;

  const trail = visit?.trail ?? [];
  const open = (id: string, behind = trail): void => {
    setVisit(behind.length ? { id, trail: behind } : null);
    onOpen(id);
  };
  const entries = visit ? journal : list;
  const at = positionOf(entries, entry);
  const isListed = entries.at(at)?.id === entry.id;
  const earlier = entries.at(isListed ? at + 1 : at);
  const origin = trail.at(-1);
  return {
    entry,
    position: isListed ? at + 1 : null,
    count: entries.length,
    goEarlier: earlier && (() => open(earlier.id)),
    goLater: at > 0 ? () => open(entries[at - 1].id) : undefined,
    visit: (id) => open(id, [...trail, entry.id]),
    goBack: origin ? () => open(origin, trail.slice(0, -1)) : undefined,
  };
};
