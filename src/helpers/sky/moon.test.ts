import { lunarDetailsAt, nextMajorPhase, phaseNameOf } from './moon';
import { nearestPhaseText } from './moonText';

// Instants from the US Naval Observatory.
test.each([
  ['1900-01-01T13:52Z', 'New', 0],
  ['1900-01-08T05:40Z', 'First Quarter', 0.5],
  ['2020-01-10T19:21Z', 'Full', 1],
])('%s is the %s Moon', (time, phaseName, illumination) => {
  const instant = Date.parse(time);
  expect(lunarDetailsAt(instant)).toMatchObject({
    phaseName,
    illumination: expect.closeTo(illumination, 3),
  });
  expect(
    Math.abs(nextMajorPhase(instant - 86_400_000).at - instant),
  ).toBeLessThan(120_000);
});

test.each([
  [22.49, 'New'],
  [22.5, 'Waxing Crescent'],
  [157.5, 'Full'],
  [202.5, 'Waning Gibbous'],
  [337.49, 'Waning Crescent'],
  [337.5, 'New'],
  [360, 'New'],
])('%d° is %s', (angle, name) => {
  expect(phaseNameOf(angle)).toBe(name);
});

test.each([
  ['2027-01-21T10:00Z', '1 d 2 h before the Full Moon'],
  ['2027-01-22T12:18Z', 'At the Full Moon'],
  ['2027-01-22T15:00Z', '2 h 42 min after the Full Moon'],
])('%s is “%s”', (time, words) => {
  expect(nearestPhaseText(Date.parse(time))).toBe(words);
});
