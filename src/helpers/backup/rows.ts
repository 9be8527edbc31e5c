import { besideEntry } from '@/helpers/journal/copies';
import { stampWithMoon } from '@/helpers/journal/entries';
import type { Draft, Entry } from '@/types/entry';

import type { BackupRow } from './read';

/** The entries, given newest first, from the oldest on, and then every draft that adds something. */
export const rowsOf = (
  entries: readonly Entry[],
  drafts: readonly Draft[],
): BackupRow[] => {
  const saved = new Map(entries.map((entry) => [entry.id, entry]));
  const isTaken = (id: string): boolean =>
    saved.has(id) || drafts.some((draft) => draft.id === id);
  return [
    ...entries.map((entry) => ({ entry, isDraft: false })).reverse(),
    ...drafts.flatMap((held) => {
      const draft = besideEntry(held, saved.get(held.id));
      return !draft || (draft.id !== held.id && isTaken(draft.id))
        ? []
        : { entry: stampWithMoon(draft), isDraft: true, isEdit: draft.isEdit };
    }),
  ];
};
