import { DEGREE } from '@/helpers/degree';
import { lastDays } from '@/helpers/journal/dateRanges';
import { primaryEmotionOf } from '@/helpers/journal/entries';
import { entriesDated } from '@/helpers/journal/order';
import { phaseGap } from '@/helpers/sky/moon';
import type { Emotion, Entry } from '@/types/entry';

/** Radii from the Wheel's centre, in units so fine that whole ones place a dot well. */
export const RIM = 1000;
export const HUB = 310;
const NEWEST = 930;
const OLDEST = 380;

const NEARBY_DEGREES = 15;

const DAYS_IN = { '30 d': 30, '90 d': 90, '1 y': 365, All: null };
type TimeFrame = keyof typeof DAYS_IN;
export const TIME_FRAMES = Object.keys(DAYS_IN) as TimeFrame[];

export interface WheelFilter {
  frame: TimeFrame;
  emotions: readonly Emotion[];
}

export interface Point {
  x: number;
  y: number;
}

/** New is at the top, and the cycle runs clockwise. */
export const pointAt = (phaseAngle: number, radius: number): Point => ({
  x: Math.round(radius * Math.sin(phaseAngle * DEGREE)),
  y: Math.round(-radius * Math.cos(phaseAngle * DEGREE)),
});

export const angleAt = ({ x, y }: Point): number =>
  (Math.atan2(x, -y) / DEGREE + 360) % 360;

/** Between the hub and the rim, where dots lie. */
export const isOnRing = ({ x, y }: Point): boolean => {
  const radius = Math.hypot(x, y);
  return radius >= HUB && radius <= RIM;
};

/** A time frame is so many calendar days up to today, as in the Journal. */
export const entriesOnWheel = (
  entries: readonly Entry[],
  { frame, emotions }: WheelFilter,
  today: string,
): readonly Entry[] => {
  const days = DAYS_IN[frame];
  const recent = days
    ? entriesDated(entries, lastDays(days, today).from, today)
    : entries;
  const wanted = new Set<Emotion | null>(emotions);
  return wanted.size
    ? recent.filter((entry) => wanted.has(primaryEmotionOf(entry)))
    : recent;
};

/** By rank rather than by date, so that one entry from long ago does not crowd the rest to the rim. */
const dotAt = (entries: readonly Entry[], index: number): Point =>
  pointAt(
    entries[index].phaseAngle,
    NEWEST - ((NEWEST - OLDEST) * index) / Math.max(1, entries.length - 1),
  );

/** Dots shrink as the Wheel fills. */
export const dotWidth = (count: number): number =>
  Math.round(Math.min(72, Math.max(20, 1000 / Math.sqrt(count))));

/** An SVG path for each primary emotion, whose round line caps are the dots. */
export const dotPaths = (
  entries: readonly Entry[],
): Map<Emotion | null, string> => {
  const paths = new Map<Emotion | null, string>();
  entries.forEach((entry, index) => {
    const { x, y } = dotAt(entries, index);
    const emotion = primaryEmotionOf(entry);
    paths.set(emotion, `${paths.get(emotion) ?? ''}M${x} ${y}h1`);
  });
  return paths;
};

const distance = (a: Point, b: Point): number =>
  Math.hypot(a.x - b.x, a.y - b.y);

/** The entry whose dot is nearest, if within reach, with any whose dots overlap it. */
export const entriesAtPoint = (
  entries: readonly Entry[],
  point: Point,
  reach: number,
): Entry[] => {
  const dots = entries.map((_, index) => dotAt(entries, index));
  const [nearest] = dots
    .filter((dot) => distance(dot, point) <= reach)
    .sort((a, b) => distance(a, point) - distance(b, point));
  const width = dotWidth(entries.length);
  return nearest
    ? entries.filter((_, index) => distance(dots[index], nearest) < width)
    : [];
};

export const isNearAngle = ({ phaseAngle }: Entry, angle: number): boolean =>
  phaseGap(phaseAngle, angle) <= NEARBY_DEGREES;
