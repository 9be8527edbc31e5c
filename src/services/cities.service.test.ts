import { searchCities } from '@/helpers/sky/cities';
import { nearestCity } from '@/helpers/sky/location';
import { isKnownZone } from '@/helpers/time/zones';

import { loadCities } from './cities.service';

test.each([
  ['paris', 'Paris, Île-de-France, France'],
  ['Paris, Texas', 'Paris, Texas, United States'],
  ['LODZ', 'Łódź, Łódź Voivodeship, Poland'],
  ['st johns', "St. John's, Newfoundland and Labrador, Canada"],
  ['Cologne', 'Köln, North Rhine-Westphalia, Germany'],
  ['München', 'Munich, Bavaria, Germany'],
  ['Geneva', 'Geneva, Geneva, Switzerland'],
  ['Genève', 'Geneva, Geneva, Switzerland'],
  ['Bangalore', 'Bengaluru, Karnataka, India'],
  ['Washington DC', 'Washington, District of Columbia, United States'],
  ['Washington, D.C.', 'Washington, District of Columbia, United States'],
  ['London UK', 'London, England, United Kingdom'],
  ['London ON', 'London, Ontario, Canada'],
  ['Austin TX', 'Austin, Texas, United States'],
  ['Saint Louis MO', 'St. Louis, Missouri, United States'],
  ['Ft Worth', 'Fort Worth, Texas, United States'],
  ['Helena MT', 'Helena, Montana, United States'],
  ['Kos', 'Kos, South Aegean, Greece'],
  ['York', 'York, England, United Kingdom'],
  ['New York', 'New York City, New York, United States'],
  ['東京', 'Tokyo, Tokyo, Japan'],
  ['Αθήνα', 'Athens, Attica, Greece'],
  ['Hanoi', 'Hanoi, Hanoi, Vietnam'],
])('“%s” finds %s first', async (query, expected) => {
  const [{ name, area }] = searchCities(await loadCities(), query);
  expect(`${name}, ${area}`).toBe(expected);
});

test('the nearest city is found across the date line', async () => {
  expect(nearestCity(await loadCities(), -16.8, -179.9).city.name).toBe(
    'Labasa',
  );
});

test('every city is in a zone that the app knows', async () => {
  const zones = new Set((await loadCities()).map(({ tz }) => tz));
  expect([...zones].filter((zone) => !isKnownZone(zone))).toEqual([]);
});
