import { eventsShownSince } from '@/helpers/sky/events';
import { eventTime } from '@/helpers/sky/eventText';
import { phaseLabel } from '@/helpers/sky/moon';
import { formatShare } from '@/helpers/text/words';
import { formatDay } from '@/helpers/time/format';
import { daysBetween, phoneDay } from '@/helpers/time/wallTime';
import type {
  Snapshot,
  SnapshotDay,
  SnapshotEvent,
  WidgetCard,
  WidgetMoon,
  WidgetName,
} from '@/types/snapshot';

interface Sky extends Snapshot {
  today: SnapshotDay;
}

const DATE = 'ddd D MMM';
/** What fits a medium widget on the smallest iPhone. */
const LIST_ROWS = 2;

const TITLES: Record<WidgetName, string> = {
  MoonToday: 'Moon Today',
  NextFullMoon: 'Next Full Moon',
  MeteorShowers: 'Meteor Showers',
  UpcomingEvents: 'Upcoming Events',
};

const OPEN_THE_APP = {
  headline: 'Open Earthshine',
  detail: 'to update the sky',
};

const moonIn = ({ isSouthern }: Sky, phaseAngle: number): WidgetMoon => ({
  phaseAngle,
  turn: isSouthern ? 180 : 0,
});

/** In calendar days, so that it holds from one midnight to the next. Yesterday's event still has its night. */
const countdownTo = ({ peak }: SnapshotEvent, { today }: Sky): string => {
  const days = daysBetween(today.day, phoneDay(peak));
  return ['Tonight', 'Today', 'Tomorrow'][days + 1] ?? `In ${days} days`;
};

const CONTENTS: Record<WidgetName, (sky: Sky) => Omit<WidgetCard, 'title'>> = {
  MoonToday: (sky) => ({
    moon: moonIn(sky, sky.today.phaseAngle),
    rows: [
      {
        headline: phaseLabel(sky.today.phaseName),
        detail: `${formatShare(sky.today.illumination)} lit at noon`,
      },
    ],
  }),

  NextFullMoon: (sky) => ({
    moon: moonIn(sky, 180),
    rows: sky.events
      .filter(({ type }) => type === 'full_moon')
      .slice(0, 1)
      .map((fullMoon) => ({
        headline: countdownTo(fullMoon, sky),
        detail: eventTime(fullMoon, sky.hour12, DATE),
      })),
  }),

  MeteorShowers: (sky) => ({
    rows: sky.events
      .filter(({ type }) => type === 'meteor_shower')
      .slice(0, LIST_ROWS)
      .map((shower) => ({
        headline: shower.name,
        detail: `Peak ${formatDay(phoneDay(shower.peak), DATE)}, up to ${shower.zhr} an hour`,
        countdown: countdownTo(shower, sky),
      })),
  }),

  UpcomingEvents: (sky) => ({
    rows: sky.events.slice(0, LIST_ROWS).map((event) => ({
      headline: event.name,
      detail: eventTime(event, sky.hour12, DATE),
      countdown: countdownTo(event, sky),
    })),
  }),
};

/** What a widget shows at this instant, on either platform. */
export const cardAt = (
  name: WidgetName,
  snapshot: Snapshot | null,
  now: number,
): WidgetCard => {
  const title = TITLES[name];
  const date = phoneDay(now);
  const today = snapshot?.days.find(({ day }) => day === date);
  if (!snapshot || !today) return { title, rows: [OPEN_THE_APP] };
  const since = eventsShownSince(now);
  const events = snapshot.events.filter(({ peak }) => peak >= since);
  return { title, ...CONTENTS[name]({ ...snapshot, events, today }) };
};

/** The card as a screen reader says it. */
export const spokenCard = ({ title, rows }: WidgetCard): string =>
  [title, ...rows.flatMap((row) => [row.headline, row.countdown, row.detail])]
    .filter(Boolean)
    .join('. ');
