import { DEGREE } from '@/helpers/degree';
import { fold, searchTerms } from '@/helpers/text/fold';

export interface City {
  name: string;
  /** Region and country. */
  area: string;
  lat: number;
  lon: number;
  tz: string;
  /** The name and the area as a search sees them. */
  nameKey: string;
  areaKey: string;
}

export type Area = Pick<City, 'area' | 'areaKey' | 'tz'>;

const MOST_SHOWN = 20;

/** Folded, with a space before each word, so that a search finds the starts of words. */
const keyOf = (text: string): string =>
  ` ${fold(text)
    .replace(/[-.,()/]/g, ' ')
    .replace(/'/g, '')}`;

export const areaFrom = (row: string): Area => {
  const [area, tz] = row.split('|');
  return { area, tz, areaKey: keyOf(area) };
};

export const cityFrom = (row: string, areas: readonly Area[]): City => {
  const [name, lat, lon, area] = row.split('|');
  return {
    name,
    nameKey: keyOf(name),
    lat: Number(lat),
    lon: Number(lon),
    ...areas[Number(area)],
  };
};

/** Every word must start a word of the name, region or country, and one must be in the name. */
export const searchCities = (
  cities: readonly City[],
  query: string,
): City[] => {
  const starts = searchTerms(keyOf(query)).map((term) => ` ${term}`);
  const found: City[] = [];
  if (!starts.length) return found;
  for (const city of cities) {
    const { nameKey, areaKey } = city;
    const isMatch =
      starts.some((start) => nameKey.includes(start)) &&
      starts.every(
        (start) => nameKey.includes(start) || areaKey.includes(start),
      );
    if (isMatch && found.push(city) === MOST_SHOWN) break;
  }
  return found;
};

export const nearestCity = (
  cities: readonly City[],
  lat: number,
  lon: number,
): City => {
  const narrowing = Math.cos(lat * DEGREE);
  let nearest = cities[0];
  let least = Infinity;
  for (const city of cities) {
    const east = (((city.lon - lon + 540) % 360) - 180) * narrowing;
    const gap = east ** 2 + (city.lat - lat) ** 2;
    if (gap < least) [nearest, least] = [city, gap];
  }
  return nearest;
};
