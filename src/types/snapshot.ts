import { z } from 'zod';

import { PHASE_NAMES, SKY_EVENT_TYPES } from './sky';

/** As app.json names them on both platforms. */
export const WIDGET_NAMES = [
  'MoonToday',
  'NextFullMoon',
  'MeteorShowers',
  'UpcomingEvents',
] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

/** All that widgets know. They show outside the Lock, so nothing from the journal belongs here. */
export const snapshotSchema = z.object({
  isSouthern: z.boolean(),
  hour12: z.boolean(),
  /** The Moon at noon on the phone's clock, for consecutive days. */
  days: z.array(
    z.object({
      day: z.iso.date(),
      phaseAngle: z.number(),
      phaseName: z.enum(PHASE_NAMES),
      illumination: z.number(),
    }),
  ),
  /** In order. They run on past the last day, which still has to name what comes next. */
  events: z.array(
    z.object({
      type: z.enum(SKY_EVENT_TYPES),
      name: z.string(),
      peak: z.int(),
      zhr: z.int().nullable(),
    }),
  ),
});
export type Snapshot = z.infer<typeof snapshotSchema>;
export type SnapshotDay = Snapshot['days'][number];
export type SnapshotEvent = Snapshot['events'][number];

export interface WidgetMoon {
  phaseAngle: number;
  /** Degrees: 180 south of the equator. */
  turn: number;
}

export interface WidgetRow {
  headline: string;
  detail: string;
  countdown?: string;
}

/** What a widget shows at one time. iOS keeps it in a property list, which cannot hold null. */
export interface WidgetCard {
  title: string;
  moon?: WidgetMoon;
  rows: WidgetRow[];
}
