import { eventsBetween, PHASE_TYPES } from '@/helpers/sky/events';
import { moonDistanceAt } from '@/helpers/sky/moon';
import { nearestPhaseText } from '@/helpers/sky/moonText';
import { formatNumber, formatShare } from '@/helpers/text/words';
import { DAY } from '@/helpers/time/wallTime';
import type { Moment } from '@/types/entry';
import type { SkyEvent } from '@/types/sky';
import { SKY_EVENT_TYPES } from '@/types/sky';

import { dayOfCycle } from './cycles';
import { instantOf } from './entries';

/** The lines under the name of an entry's phase. */
export const lunarLines = (moment: Moment): string[] => [
  `${formatShare(moment.illumination)} illuminated · Moon in ${moment.moonSign}`,
  `Day ${dayOfCycle(moment.entryAt)} of the cycle · ${formatNumber(moonDistanceAt(instantOf(moment)))}\u00a0km`,
  nearestPhaseText(instantOf(moment)),
];

/** The eclipses, shower peaks, equinoxes and solstices of an entry's date, on the clock that it was written by. */
export const eventsOn = (moment: Moment): SkyEvent[] => {
  const sinceMidnight = Date.parse(
    `1970-01-01T${moment.entryAt.slice(11, 19)}Z`,
  );
  const midnight = instantOf(moment) - sinceMidnight;
  const types = SKY_EVENT_TYPES.filter((type) => !PHASE_TYPES.includes(type));
  return eventsBetween(midnight, midnight + DAY, types);
};
