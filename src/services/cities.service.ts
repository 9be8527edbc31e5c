import type { Area, City } from '@/helpers/sky/cities';
import { areaFrom, cityFrom } from '@/helpers/sky/cities';

import { inSlices } from './scheduler.service';

let loaded: City[] | undefined;

/** The bundled list, read in slices the first time that it is needed. */
export const loadCities = async (): Promise<City[]> => {
  if (loaded) return loaded;
  const { AREAS, TOWNS } = await import('@/content/cities');
  const areas: Area[] = [];
  const cities: City[] = [];
  await inSlices(AREAS, (row) => areas.push(areaFrom(row)));
  await inSlices(TOWNS, (row) => cities.push(cityFrom(row, areas)));
  loaded = cities;
  return cities;
};
