import { DAY, MINUTE } from '@/helpers/time/wallTime';
import { WIDGET_NAMES } from '@/types/snapshot';

import { cardAt } from './cards';
import { buildSnapshot } from './snapshot';
import { timelineOf } from './timeline';

// Two eclipses, an equinox and a clock change lie ahead.
const NOW = Date.parse('2027-02-01T21:00Z');
let snapshot;

beforeAll(async () => {
  snapshot = await buildSnapshot(
    NOW,
    { isSouthern: false, hour12: false },
    async () => {},
  );
});

describe.each(WIDGET_NAMES)('%s', (name) => {
  test('the timeline shows what a card drawn on the spot would', () => {
    const timeline = timelineOf(name, snapshot, NOW);

    for (let at = NOW; at < NOW + 62 * DAY; at += 30 * MINUTE)
      expect(timeline.findLast(({ from }) => from <= at).card).toEqual(
        cardAt(name, snapshot, at),
      );
  });

  test('it starts now and ends with the snapshot', () => {
    const times = timelineOf(name, snapshot, NOW).map(({ from }) => from);

    expect([times[0], times.at(-1)]).toEqual([
      NOW,
      Date.parse('2027-04-02T00:00+01:00'),
    ]);
  });
});
