import { latestOnly, memoize } from '@/helpers/memoize';
import { cycleNumber, lunarDetailsAt } from '@/helpers/sky/moon';
import type { Emotion, Entry, Moment, Writing } from '@/types/entry';

import { emotionLabel } from './emotions';

export const instantOf = ({ entryAt }: Pick<Writing, 'entryAt'>): number =>
  Date.parse(entryAt);

export const primaryEmotionOf = ({ emotions }: Writing): Emotion | null =>
  emotions.find(({ primary }) => primary)?.emotion ?? null;

/** `Calm 4, Hope 2` */
export const emotionsText = ({ emotions }: Writing): string =>
  emotions.map(emotionLabel).join(', ');

/** The title and the body. Emotions stand in for a body that is empty. */
export const plainTextOf = (writing: Writing): string =>
  [writing.title, writing.body.trim() ? writing.body : emotionsText(writing)]
    .filter((part) => part.trim())
    .join('\n\n');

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
