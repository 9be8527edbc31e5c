import { cycleNumber, lunarDetailsAt } from '@/helpers/sky/moon';
import type { Emotion, Entry, Writing } from '@/types/entry';
import type { LunarDetails } from '@/types/sky';

export const instantOf = ({ entryAt }: Pick<Writing, 'entryAt'>): number =>
  Date.parse(entryAt);

export const primaryEmotionOf = ({ emotions }: Writing): Emotion | null =>
  emotions.find(({ primary }) => primary)?.emotion ?? null;

/** The days named New on both sides of a New Moon count in the cycle that it opens. */
export const cycleOf = (
  entry: Pick<Writing, 'entryAt'> & LunarDetails,
): number =>
  cycleNumber(
    instantOf(entry),
    entry.phaseName === 'New' ? 0 : entry.phaseAngle,
  );

/** Only the fields that entries and drafts share. */
export const writingOf = ({
  id,
  createdAt,
  entryAt,
  updatedAt,
  title,
  body,
  promptId,
  emotions,
}: Writing): Writing => ({
  id,
  createdAt,
  entryAt,
  updatedAt,
  title,
  body,
  promptId,
  emotions,
});

export const stampWithMoon = (writing: Writing): Entry => ({
  ...writingOf(writing),
  ...lunarDetailsAt(instantOf(writing)),
});
