import { latestOnly, memoize } from '@/helpers/memoize';
import { cycleNumber, lunarDetailsAt } from '@/helpers/sky/moon';
import type { Emotion, Entry, Moment, Writing } from '@/types/entry';

export const instantOf = ({ entryAt }: Pick<Writing, 'entryAt'>): number =>
  Date.parse(entryAt);

export const primaryEmotionOf = ({ emotions }: Writing): Emotion | null =>
  emotions.find(({ primary }) => primary)?.emotion ?? null;

export const plainTextOf = ({ title, body }: Writing): string =>
  [title, body].filter(Boolean).join('\n\n');

/** The days named New on both sides of a New Moon count in the cycle that it opens. */
export const cycleOf = (entry: Moment): number =>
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

/** The Editor, Inspiration and Save all ask about the same time. */
export const momentAt = memoize(
  (entryAt: string): Moment => ({
    entryAt,
    ...lunarDetailsAt(instantOf({ entryAt })),
  }),
  latestOnly(),
);

export const stampWithMoon = (writing: Writing): Entry => ({
  ...writingOf(writing),
  ...momentAt(writing.entryAt),
});
