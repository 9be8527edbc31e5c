import {
  Body,
  Equator,
  Horizon,
  Observer,
  SearchRiseSet,
} from 'astronomy-engine';

import { addDays, DAY, MINUTE } from '@/helpers/time/wallTime';
import { zoneDayStart } from '@/helpers/time/zones';
import type { Location } from '@/types/preferences';

export interface Crossing {
  kind: 'rise' | 'set';
  at: number;
}

export interface Course {
  body: 'Sun' | 'Moon';
  /** In order. A day may have two of a kind, or none. */
  crossings: Crossing[];
  /** The stretches for which it is up. */
  up: [from: number, to: number][];
}

/** From one local midnight to the next, which may be 23 or 25 hours. */
export interface SkyDay {
  start: number;
  end: number;
  courses: Course[];
}

/** Where a disc's centre stands as its upper limb meets the refracted horizon. */
const RISING_ALTITUDE = -0.83;

const altitudeAt = (
  body: Body,
  observer: Observer,
  instant: number,
): number => {
  const date = new Date(instant);
  const { ra, dec } = Equator(body, date, observer, true, true);
  return Horizon(date, observer, ra, dec).altitude;
};

const courseOf = (
  name: Course['body'],
  observer: Observer,
  start: number,
  end: number,
): Course => {
  const body = Body[name];
  const findAll = (kind: Crossing['kind'], from: number): Crossing[] => {
    const direction = kind === 'rise' ? 1 : -1;
    const found =
      from < end &&
      SearchRiseSet(
        body,
        observer,
        direction,
        new Date(from),
        (end - from) / DAY,
      );
    if (!found) return [];
    const at = found.date.getTime();
    return [{ kind, at }, ...findAll(kind, at + MINUTE)];
  };
  const crossings = [...findAll('rise', start), ...findAll('set', start)].sort(
    (a, b) => a.at - b.at,
  );

  // With no crossing, two looks half a day apart cannot both be close calls.
  const startsUp = crossings.length
    ? crossings[0].kind === 'set'
    : altitudeAt(body, observer, start) +
        altitudeAt(body, observer, start + DAY / 2) >
      2 * RISING_ALTITUDE;
  const edges = [start, ...crossings.map(({ at }) => at), end];
  const up: Course['up'] = [];
  for (let at = startsUp ? 0 : 1; at + 1 < edges.length; at += 2)
    up.push([edges[at], edges[at + 1]]);
  return { body: name, crossings, up };
};

export const skyDayAt = (
  { lat, lon, tz }: Pick<Location, 'lat' | 'lon' | 'tz'>,
  day: string,
): SkyDay => {
  const observer = new Observer(lat, lon, 0);
  const start = zoneDayStart(day, tz);
  const end = zoneDayStart(addDays(day, 1), tz);
  return {
    start,
    end,
    courses: (['Sun', 'Moon'] as const).map((body) =>
      courseOf(body, observer, start, end),
    ),
  };
};

/** What needs saying about a day with no rise. */
export const courseNote = ({ crossings, up }: Course): string | null => {
  if (crossings.some(({ kind }) => kind === 'rise')) return null;
  const isUpAllDay = !crossings.length && up.length > 0;
  return `Does not rise today${isUpAllDay ? '. Up all day' : ''}`;
};
