import LUNAR_ECLIPSES from '@/content/lunarEclipses.json';
import SOLAR_ECLIPSES from '@/content/solarEclipses.json';
import { capitalise } from '@/helpers/text/words';
import {
  formatClock,
  formatDay,
  formatMoment,
  formatSpan,
} from '@/helpers/time/format';
import { nearestMinute } from '@/helpers/time/nearestMinute';
import {
  clockOf,
  daysBetween,
  MINUTE,
  phoneTime,
} from '@/helpers/time/wallTime';
import type { Location } from '@/types/preferences';
import type { SkyEvent } from '@/types/sky';

import { utcDay } from './eventSources';
import { formatPosition } from './location';

const NORTHERN_SEASONS = ['spring', 'summer', 'autumn', 'winter'];
const WORLDWIDE = 'Listed for the whole world; it may not show where you are.';

/** `Fri 22 Jan 2027, 12:18`, on the phone's clock. */
export const eventTime = (
  { peak }: Pick<SkyEvent, 'peak'>,
  hour12: boolean,
  datePattern = 'ddd D MMM YYYY',
): string => formatMoment(nearestMinute(phoneTime(peak)), datePattern, hour12);

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'];

/** `Today, 12:18`, or `Peak Fri 13 Aug, 09:10` for an event that lasts. Days next to `today` go by name. */
export const eventWhen = (
  event: SkyEvent,
  hour12: boolean,
  datePattern: string,
  today?: string,
): string => {
  const time = nearestMinute(phoneTime(event.peak));
  const nearDay = today && NEAR_DAYS[daysBetween(today, time) + 1];
  const when = nearDay
    ? `${nearDay}, ${formatClock(clockOf(time), hour12)}`
    : formatMoment(time, datePattern, hour12);
  return event.end === null ? capitalise(when) : `Peak ${when}`;
};

const showerNote = ({ start, peak, end, zhr }: SkyEvent): string => {
  // The window is published as dates, which are the same in every zone.
  const [from, to] = [start, end ?? peak].map((instant) =>
    formatDay(utcDay(instant), 'D MMM'),
  );
  return `Active ${from} to ${to}. Up to ${zhr} meteors an hour (ZHR).`;
};

const seasonNote = ({ peak }: SkyEvent, location: Location | null): string => {
  const quarter = Math.floor(new Date(peak).getUTCMonth() / 3);
  const north = NORTHERN_SEASONS[quarter];
  const south = NORTHERN_SEASONS[(quarter + 2) % 4];
  if (!location)
    return `${capitalise(north)} begins in the north, ${south} in the south.`;
  return location.lat < 0
    ? `${capitalise(south)} begins in the southern hemisphere.`
    : `${capitalise(north)} begins in the northern hemisphere.`;
};

const lunarEclipseNote = ({ peak }: SkyEvent): string => {
  const [, partial, total] =
    LUNAR_ECLIPSES.find((eclipse) => eclipse.peak === peak)?.minutes ?? [];
  if (!partial) return WORLDWIDE;
  const length = formatSpan((total || partial) * MINUTE);
  return `${total ? 'Total' : 'Partial'} for ${length}. ${WORLDWIDE}`;
};

const solarEclipseNote = ({ peak }: SkyEvent): string => {
  const place = SOLAR_ECLIPSES.find((eclipse) => eclipse.peak === peak)?.place;
  if (!place) return WORLDWIDE;
  const [lat, lon] = place;
  return `Greatest at ${formatPosition(lat, lon, 0)}. ${WORLDWIDE}`;
};

/** What there is to know beyond an event's name and time. */
export const eventNote = (
  event: SkyEvent,
  location: Location | null,
): string | null => {
  switch (event.type) {
    case 'meteor_shower':
      return showerNote(event);
    case 'equinox':
    case 'solstice':
      return seasonNote(event, location);
    case 'lunar_eclipse':
      return lunarEclipseNote(event);
    case 'solar_eclipse':
      return solarEclipseNote(event);
    default:
      return null;
  }
};
