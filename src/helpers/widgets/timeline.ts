import { nightEnd } from '@/helpers/time/night';
import { midnightAfter, phoneDay } from '@/helpers/time/wallTime';
import type { Snapshot, WidgetCard, WidgetName } from '@/types/snapshot';

import { cardAt } from './cards';

/** Each card that a widget shows from now on. The last asks for the app to be opened. */
export const timelineOf = (
  name: WidgetName,
  snapshot: Snapshot,
  now: number,
): { from: number; card: WidgetCard }[] => {
  const changes = [
    ...snapshot.days.map(({ day }) => midnightAfter(day)),
    ...snapshot.events.map(({ peak }) => nightEnd(phoneDay(peak))),
  ]
    .filter((instant) => instant > now)
    .sort((a, b) => a - b);
  return [now, ...changes]
    .map((from) => ({ from, card: cardAt(name, snapshot, from) }))
    .filter(
      ({ card }, index, all) =>
        JSON.stringify(card) !== JSON.stringify(all[index - 1]?.card),
    );
};
