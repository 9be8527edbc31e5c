import { majorPhasesBetween } from '@/helpers/sky/moon';
import { countEntries } from '@/helpers/text/words';
import { formatDay } from '@/helpers/time/format';
import {
  addDays,
  DAY,
  dayOf,
  daysBetween,
  phoneDay,
} from '@/helpers/time/wallTime';
import type { Emotion, Entry } from '@/types/entry';

/** From the date of a New Moon to the day before the next one's. */
export interface Cycle {
  from: string;
  to: string;
}

/** The longest cycle, with room for any zone. */
const REACH = 32 * DAY;

/** The cycle that holds a day, or a wall time's own date. */
export const cycleOn = (wallTime: string): Cycle => {
  const day = dayOf(wallTime);
  const midnight = Date.parse(day);
  const starts = majorPhasesBetween(
    midnight - REACH,
    midnight + REACH,
    (phaseName) => phaseName === 'New',
  ).map(({ at }) => phoneDay(at));
  const next = starts.findIndex((start) => start > day);
  return { from: starts[next - 1], to: addDays(starts[next], -1) };
};

export const isWithin = ({ from, to }: Cycle, wallTime: string): boolean => {
  const day = dayOf(wallTime);
  return day >= from && day <= to;
};

/** 1 on the date of the New Moon. */
export const dayOfCycle = (wallTime: string): number =>
  daysBetween(cycleOn(wallTime).from, wallTime) + 1;

/** `7 Jan – 5 Feb 2027`, `9 Dec 2026 – 6 Jan 2027` */
export const cycleLabel = ({ from, to }: Cycle): string => {
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDay(from, isOneYear ? 'D MMM' : 'D MMM YYYY')} – ${formatDay(to, 'D MMM YYYY')}`;
};

/** Null when none is recorded more than the rest. Being primary settles a tie. */
const commonestEmotion = (entries: readonly Entry[]): Emotion | null => {
  const scores = new Map<Emotion, number>();
  const perEntry = entries.length + 1;
  for (const { emotions } of entries) {
    for (const { emotion, primary } of emotions)
      scores.set(
        emotion,
        (scores.get(emotion) ?? 0) + perEntry + Number(primary),
      );
  }
  const best = Math.max(...scores.values());
  const leaders = [...scores].filter(([, score]) => score === best);
  return leaders.length === 1 ? leaders[0][0] : null;
};

/** `21 entries · most often calm` */
export const cycleSummary = (entries: readonly Entry[]): string => {
  const emotion = entries.length > 1 && commonestEmotion(entries);
  return (
    countEntries(entries.length) + (emotion ? ` · most often ${emotion}` : '')
  );
};
