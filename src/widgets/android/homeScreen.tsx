import type { ReactElement } from 'react';
import type { WidgetInfo } from 'react-native-android-widget';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';

import { cardAt } from '@/helpers/widgets/cards';
import { readSnapshot } from '@/services/snapshot.service';
import type { Snapshot, WidgetName } from '@/types/snapshot';
import { WIDGET_NAMES } from '@/types/snapshot';

import { Card } from './Card';

const currentCard = (
  name: WidgetName,
  snapshot: Snapshot | null,
  { width, height }: WidgetInfo,
): ReactElement => (
  <Card
    card={cardAt(name, snapshot, Date.now())}
    width={width}
    height={height}
  />
);

/** Redraws each copy of the widget that is on the home screen. */
export const showWidget = (
  name: WidgetName,
  snapshot: Snapshot,
): Promise<void> =>
  requestWidgetUpdate({
    widgetName: name,
    renderWidget: (info) => currentCard(name, snapshot, info),
  });

/** Android has no timelines. It asks as a widget is added or resized, and about every 30 minutes. */
export const answerLauncher = (): void =>
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const name = WIDGET_NAMES.find((known) => known === widgetInfo.widgetName);
    if (name) renderWidget(currentCard(name, await readSnapshot(), widgetInfo));
  });
