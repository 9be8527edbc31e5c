import { cycleOf } from '@/helpers/journal/entries';
import type { Emotion, Entry } from '@/types/entry';
import { EMOTIONS } from '@/types/entry';
import type { PhaseName } from '@/types/sky';

import type { Tally } from './tally';

export const SMALLEST_GROUP = 5;
const GROWING_FROM = 15;
const STRONGER_FROM = 30;
const SMALLEST_LEAD_IN_POINTS = 15;

export interface Insight {
  emotion: Emotion;
  phaseName: PhaseName;
  /** The entries at this phase that record the emotion. */
  support: Entry[];
  /** What they are counted against: the phase's entries, or a very small journal's. */
  outOf: number;
  strength: 'early' | 'growing' | 'stronger';
  /** The emotion's share of all entries. Null when there is too little to compare. */
  overallShare: number | null;
  cycles: number;
  /** Other phases where the emotion stands out. */
  others: Tally<PhaseName>[];
}

/** Whether an entry is one of those behind a card. */
export const supports = (
  entry: Entry,
  { emotion, phaseName }: Pick<Insight, 'emotion' | 'phaseName'>,
): boolean =>
  entry.phaseName === phaseName &&
  entry.emotions.some((each) => each.emotion === emotion);

const strengthOf = (size: number): Insight['strength'] => {
  if (size >= STRONGER_FROM) return 'stronger';
  return size >= GROWING_FROM ? 'growing' : 'early';
};

/** At most one for each emotion, the best supported first. */
export const insightsFrom = (
  entries: readonly Entry[],
  phases: readonly Tally<PhaseName>[],
): Insight[] => {
  const total = entries.length;

  const insight = (
    emotion: Emotion,
    phaseName: PhaseName,
    outOf: number,
    overallShare: number | null,
    others: Tally<PhaseName>[] = [],
  ): Insight => {
    const support = entries.filter((entry) =>
      supports(entry, { emotion, phaseName }),
    );
    const cycles = new Set(support.map(cycleOf)).size;
    const strength = strengthOf(outOf);
    return {
      emotion,
      phaseName,
      support,
      outOf,
      strength,
      overallShare,
      cycles,
      others,
    };
  };

  const standingOut = (emotion: Emotion): Insight[] => {
    const overall = phases.reduce(
      (sum, { counts }) => sum + counts[emotion],
      0,
    );
    // In whole numbers, so that exactly 15 points is not lost to rounding.
    const leads = ({ size, counts }: Tally<PhaseName>): boolean =>
      100 * (counts[emotion] * total - overall * size) >=
      SMALLEST_LEAD_IN_POINTS * size * total;
    const [first, ...others] = phases
      .filter((phase) => phase.size >= SMALLEST_GROUP && leads(phase))
      .sort((a, b) => b.counts[emotion] - a.counts[emotion] || a.size - b.size);
    return first
      ? [insight(emotion, first.name, first.size, overall / total, others)]
      : [];
  };

  const mostOfJournal = (emotion: Emotion): Insight[] =>
    phases
      .filter(({ counts }) => counts[emotion] * 2 > total)
      .map(({ name }) => insight(emotion, name, total, null));

  const compared = EMOTIONS.flatMap(standingOut);
  const isSmall = total >= SMALLEST_GROUP && total < GROWING_FROM;
  return (
    !compared.length && isSmall ? EMOTIONS.flatMap(mostOfJournal) : compared
  ).sort((a, b) => b.support.length - a.support.length || a.outOf - b.outOf);
};
