import { fold } from '@/helpers/text/fold';

export interface City {
  name: string;
  /** Region and country. */
  area: string;
  lat: number;
  lon: number;
  tz: string;
  /** As a search sees them: every name, its own first, and the area with its abbreviations. */
  namesKey: string;
  areaKey: string;
}

export type Area = Pick<City, 'area' | 'areaKey' | 'tz'>;

const MOST_SHOWN = 20;
const RADIX = 36;

const SPELT_OUT: Record<string, string> = {
  st: 'saint',
  ft: 'fort',
  mt: 'mount',
};

/** Folded, with a space before each word, so that a search finds the starts of words. */
const keyOf = (text: string): string =>
  ` ${fold(text)
    .replace(/'|\b(\w)\./g, '$1')
    .replace(/[-.,()/\s]+/g, ' ')
    .replace(/(?<=^|\| )[sfm]t(?= \w)/g, (short) => SPELT_OUT[short])}`;

export const areaFrom = (row: string): Area => {
  const [area, tz, abbreviations] = row.split('|');
  return { area, tz, areaKey: keyOf(`${area} ${abbreviations}`) };
};

export const cityFrom = (row: string, areas: readonly Area[]): City => {
  const [name, lat, lon, area, ...otherNames] = row.split('|');
  return {
    name,
    namesKey: keyOf([name, ...otherNames].join('| ')),
    lat: parseInt(lat, RADIX) / 100,
    lon: parseInt(lon, RADIX) / 100,
    ...areas[parseInt(area, RADIX)],
  };
};

/** 0 for its own name in full, 1 for another, 2 and 3 for a part of those, and -1 for no match. */
const rankOf = ({ namesKey, areaKey }: City, words: string[]): number => {
  const isPart = (name: string): boolean =>
    words.some((word) => name.includes(word)) &&
    words.every((word) => name.includes(word) || areaKey.includes(word));
  const typed = `${words.join('')} `;
  const isWhole = (name: string): boolean =>
    typed.startsWith(`${name.trimEnd()} `) && isPart(name);
  const [own, ...others] = namesKey.split('|');
  if (isWhole(own)) return 0;
  if (others.some(isWhole)) return 1;
  if (isPart(own)) return 2;
  return others.some(isPart) ? 3 : -1;
};

/**
 * Every word must start a word of a name or of the area, and one must be in the
 * name. Exact names come first, and then the larger town.
 */
export const searchCities = (
  cities: readonly City[],
  query: string,
): City[] => {
  const words = keyOf(query).match(/ \S+/g) ?? [];
  const byRank: City[][] = [[], [], [], []];
  const candidates = words.reduce(
    (left, word) =>
      left.filter(
        ({ namesKey, areaKey }) =>
          namesKey.includes(word) ||
          (words.length > 1 && areaKey.includes(word)),
      ),
    words.length ? cities : [],
  );
  for (const city of candidates) byRank[rankOf(city, words)]?.push(city);
  return byRank.flat().slice(0, MOST_SHOWN);
};
