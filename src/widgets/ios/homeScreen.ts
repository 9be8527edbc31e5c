import { createWidget } from 'expo-widgets';

import { timelineOf } from '@/helpers/widgets/timeline';
import { colors } from '@/theme/colors';
import type { Snapshot, WidgetName } from '@/types/snapshot';

import { Card } from './Card';

const { page, ink, soft, muted, chart, moon, raised } = colors;
const palette = { page, ink, soft, muted, chart, moon, raised };

/** Hands iOS every card to come, which it then turns over without the app. */
export const showWidget = (name: WidgetName, snapshot: Snapshot): void =>
  createWidget(name, Card).updateTimeline(
    timelineOf(name, snapshot, Date.now()).map(({ from, card }) => ({
      date: new Date(from),
      props: { card, palette },
    })),
  );
