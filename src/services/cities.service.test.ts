import { nearestCity, searchCities } from '@/helpers/sky/cities';
import { isKnownZone } from '@/helpers/time/zones';

import { loadCities } from './cities.service';

test.each([
  ['paris', 'Paris, Île-de-France, France'],
  ['Paris, Texas', 'Paris, Texas, United States'],
  ['LODZ', 'Łódź, Łódź Voivodeship, Poland'],
  ['st johns', "St. John's, Newfoundland and Labrador, Canada"],
])('“%s” finds %s first', async (query, expected) => {
  const [{ name, area }] = searchCities(await loadCities(), query);
  expect(`${name}, ${area}`).toBe(expected);
});

test('the nearest city is found across the date line', async () => {
  expect(nearestCity(await loadCities(), -16.8, -179.9).name).toBe('Labasa');
});

test('every city is in a zone that the app knows', async () => {
  const zones = new Set((await loadCities()).map(({ tz }) => tz));
  expect([...zones].filter((zone) => !isKnownZone(zone))).toEqual([]);
});
