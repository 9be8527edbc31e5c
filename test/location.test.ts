import { CodedError } from 'expo-modules-core';

import { buttons, openApp, press, sees, type, wait } from './support/app';
import { device, location } from './support/device';
import { disk } from './support/disk';
import { log } from './support/log';
import { zoneSetting } from './support/zone';

const stored = () => disk.read('earthshine:preferences')[0].settings.location;

const openSheet = async () => {
  await openApp();
  await press(/^Set location/);
};

test.each([
  [48.147, -103.618, 'America/Chicago', 'Williston, North Dakota', 'America/Chicago'],
  [-17.956, 122.239, 'Australia/Perth', '17.96°S 122.24°E', 'Australia/Perth'],
  [35.689, 139.692, 'Europe/Lisbon', 'Tokyo, Japan', 'Asia/Tokyo'],
  [35.689, 139.692, 'GMT+09:00', 'Tokyo, Japan', 'Asia/Tokyo'],
])(
  'a phone at %d, %d on %s time is at %s, in %s',
  async (latitude, longitude, zone, name, tz) => {
    device.position = { latitude, longitude };
    await openSheet();
    zoneSetting.name = zone;
    await wait(1000);
    expect(device.locationQuestions).toBe(0);
    await press('Use my location');

    expect(stored()).toEqual({
      name,
      lat: Math.round(latitude * 100) / 100,
      lon: Math.round(longitude * 100) / 100,
      tz,
      source: 'device',
    });
  },
);

const failWith = (code, message) => () =>
  jest
    .spyOn(location, 'getCurrentPositionAsync')
    .mockRejectedValueOnce(new CodedError(code, message));

test.each([
  ['a refusal', () => (device.allowsLocation = false), /not allowed to use/, /^$/],
  ['no fix', () => undefined, /could not be found/, /No answer/],
  [
    'a failed fix',
    failWith('ERR_LOCATION_UNAVAILABLE', 'Cannot obtain current location'),
    /could not be found/,
    /Cannot obtain/,
  ],
  [
    'location services that are off',
    failWith(
      'ERR_LOCATION_SETTINGS_UNSATISFIED',
      'Location request failed due to unsatisfied device settings',
    ),
    /could not be found/,
    /unsatisfied/,
  ],
])('after %s it says so and offers the list', async (_, arrange, message, cause) => {
  arrange();
  await openSheet();
  await press('Use my location');
  await wait(15_000);

  expect(sees(message)).toBe(true);
  expect(log.join()).toMatch(cause);
  expect(stored()).toBeNull();
  await type('Search for a city', 'sao paulo');
  expect(buttons(/^São Paulo/)[0]).toBe('São Paulo São Paulo, Brazil');
});

test('while the question goes unanswered a city can be chosen, and shows with its region', async () => {
  jest
    .spyOn(location, 'requestForegroundPermissionsAsync')
    .mockReturnValueOnce(new Promise(() => undefined));
  await openSheet();
  await press('Use my location');
  await type('Search for a city', 'Springfield');
  await press('Illinois, United States');

  expect(sees('Springfield, Illinois')).toBe(true);
});
