import { capitalise } from '@/helpers/text/words';
import type { Emotion, EntryEmotion } from '@/types/entry';

import { MAX_EMOTIONS } from './rules';

export const INTENSITIES = [1, 2, 3, 4, 5] as const;
const FIRST_INTENSITY = 3;

/** `Calm 4` */
export const emotionLabel = ({ emotion, intensity }: EntryEmotion): string =>
  `${capitalise(emotion)} ${intensity}`;

export const withPrimary = (
  chosen: readonly EntryEmotion[],
  emotion: Emotion,
): EntryEmotion[] =>
  chosen.map((each) => ({ ...each, primary: each.emotion === emotion }));

export const withIntensity = (
  chosen: readonly EntryEmotion[],
  emotion: Emotion,
  intensity: number,
): EntryEmotion[] =>
  chosen.map((each) =>
    each.emotion === emotion ? { ...each, intensity } : each,
  );

/** Adds or removes an emotion. The first one chosen is primary unless another is. */
export const withEmotionToggled = (
  chosen: readonly EntryEmotion[],
  emotion: Emotion,
): EntryEmotion[] => {
  const next = chosen.filter((each) => each.emotion !== emotion);
  if (next.length === chosen.length && next.length < MAX_EMOTIONS)
    next.push({ emotion, intensity: FIRST_INTENSITY, primary: false });
  const primary = next.find((each) => each.primary) ?? next.at(0);
  return primary ? withPrimary(next, primary.emotion) : [];
};
