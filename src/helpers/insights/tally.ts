import type { Emotion, Entry } from '@/types/entry';
import { EMOTIONS } from '@/types/entry';

export interface Tally<Name extends string> {
  name: Name;
  /** Entries in the group, with or without an emotion. */
  size: number;
  /** An entry counts for every emotion that it records. */
  counts: Record<Emotion, number>;
}

/** A tally for each name, in the order given. */
export const tallyBy = <Field extends 'phaseName' | 'moonSign'>(
  entries: readonly Entry[],
  field: Field,
  names: readonly Entry[Field][],
): Tally<Entry[Field]>[] => {
  const tallies = names.map((name) => ({
    name,
    size: 0,
    counts: Object.fromEntries(
      EMOTIONS.map((emotion) => [emotion, 0]),
    ) as Record<Emotion, number>,
  }));
  for (const entry of entries) {
    const tally = tallies[names.indexOf(entry[field])];
    tally.size += 1;
    for (const { emotion } of entry.emotions) tally.counts[emotion] += 1;
  }
  return tallies;
};
