import * as fc from 'fast-check';

import { byId, SEEDED } from '../../../test/support/arbitraries';
import { disk } from '../../../test/support/disk';
import { anEntry, storedJournal } from '../../../test/support/fixtures';
import {
  mergeEntries,
  readJournal,
  removeEntry,
  replaceEntries,
  writeEntry,
} from './journal.service';

const model = anEntry();
const entry = (number, body = 'First') => ({
  ...model,
  id: `entry-${number}`,
  body,
});
const entries = (count, from = 0) =>
  Array.from({ length: count }, (_, index) => entry(from + index));
const stored = async () => byId((await readJournal()).entries);
const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** A call fails before or after taking effect. After a crash, so does every later call until a restart. */
const FAULTS = ['before', 'after'].flatMap((moment) =>
  [false, true].map((isCrash) => ({ moment, isCrash })),
);

/**
 * Runs the work again and again from the same journal, with each fault at each
 * storage call, until a run gets through untouched. Says how many calls it hit.
 */
const atEveryCall = async (journal, work) => {
  const hit = new Set();
  for (const { moment, isCrash } of FAULTS) {
    for (let failing = 0, calls = 0; failing <= calls; failing += 1) {
      disk.reset();
      disk.fill(storedJournal({ entries: journal }));
      await readJournal();
      calls = 0;
      let isDown = false;
      const hook = (now) => () => {
        const isHit = now === moment && calls++ === failing;
        isDown ||= isHit && isCrash;
        if (isHit) hit.add(failing);
        if (isHit || isDown) throw new Error('Storage failed.');
      };
      Object.assign(disk, { before: hook('before'), after: hook('after') });
      await work({
        restartIfDown: async () => {
          if (!isDown) return;
          isDown = false;
          await readJournal();
        },
        mend: () => Object.assign(disk, { before: null, after: null }),
      });
    }
  }
  return hit.size;
};

const succeeds = (promise) =>
  promise.then(
    () => true,
    () => false,
  );

test('with a failure or crash at any storage call, no confirmed save is lost and no deleted entry returns', async () => {
  const step = fc.record({
    number: fc.integer({ min: 22, max: 27 }),
    isDelete: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 23, max: 26 }),
      fc.array(step, { minLength: 3, maxLength: 7 }),
      (size, steps) =>
        atEveryCall(entries(size), async ({ restartIfDown, mend }) => {
          /** The bodies that each id may have; undefined is gone. */
          const allowed = new Map(
            entries(28).map(({ id }, index) => [
              id,
              [index < size ? 'First' : undefined],
            ]),
          );
          for (const [turn, { number, isDelete }] of steps.entries()) {
            const next = entry(number, `Turn ${turn}`);
            const isConfirmed = await succeeds(
              isDelete ? removeEntry(next.id) : writeEntry(next),
            );
            allowed.set(next.id, [
              isDelete ? undefined : next.body,
              ...(isConfirmed ? [] : allowed.get(next.id)),
            ]);
            await restartIfDown();
          }
          mend();
          const found = await stored();
          const wrong = [...allowed].filter(
            ([id, bodies]) =>
              !bodies.includes(found.find((each) => each.id === id)?.body),
          );
          expect([wrong, disk.entries().length]).toEqual([[], found.length]);
        }).then((covered) => covered >= steps.length),
    ),
    { ...SEEDED, numRuns: 25 },
  );
});

test('a failure or crash at any step of Replace leaves the old journal or the new one, whole', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(60), fc.nat(60), async (oldSize, newSize) => {
      const incoming = entries(newSize, 10).map((each) => ({
        ...each,
        body: 'New',
      }));
      const covered = await atEveryCall(entries(oldSize), async ({ mend }) => {
        const isConfirmed = await succeeds(replaceEntries(incoming));
        mend();
        const found = await stored();
        const outcomes = isConfirmed
          ? [incoming]
          : [incoming, entries(oldSize)];
        expect(outcomes.some((outcome) => same(byId(outcome), found))).toBe(
          true,
        );
        expect(disk.entries()).toHaveLength(found.length);
      });

      disk.reset();
      disk.fill(storedJournal({ entries: entries(oldSize) }));
      await readJournal();
      let steps = 0;
      disk.before = () => void (steps += 1);
      await replaceEntries(incoming);
      expect(covered).toBe(steps);
      expect(covered).toBeGreaterThan(
        Math.ceil(oldSize / 25) + Math.ceil(newSize / 25),
      );
    }),
    { ...SEEDED, numRuns: 10 },
  );
});

test('an interrupted Merge is finished by running it again', async () => {
  await atEveryCall(entries(30), async ({ mend, restartIfDown }) => {
    await succeeds(mergeEntries(entries(60, 20)));
    await restartIfDown();
    mend();
    await mergeEntries(entries(60, 20));
    expect(same(byId(disk.entries()), byId(entries(80)))).toBe(true);
  });
});

test('a save, an edit and a delete each write one page of at most 25', async () => {
  disk.fill(storedJournal({ entries: entries(100) }));
  await readJournal();
  const writes = [];
  disk.after = (call, key, text) =>
    call === 'setItem' && writes.push([key, JSON.parse(text).value.length]);
  await writeEntry(entry(100));
  await writeEntry(entry(3, 'Edited'));
  await removeEntry('entry-30');

  expect(writes).toEqual([
    ['earthshine:page:0:4', 1],
    ['earthshine:page:0:0', 25],
    ['earthshine:page:0:1', 24],
  ]);
});

test('while the pointer cannot be read, every page opens and none is removed', async () => {
  await replaceEntries(entries(2));
  disk.fill({
    ...storedJournal({ entries: entries(3, 10) }),
    'earthshine:journal': '{"vers',
  });
  expect(await stored()).toHaveLength(5);
  expect(disk.entries()).toHaveLength(5);
});

test('a page from a newer format is left alone', async () => {
  const page = JSON.stringify({ version: 2, value: [entry(0)] });
  disk.fill({ 'earthshine:page:0:0': page });
  expect((await readJournal()).unreadable).toEqual([
    { key: 'earthshine:page:0:0', text: page, isNewer: true },
  ]);
  await writeEntry(entry(1));
  expect(disk.values.get('earthshine:page:0:0')).toBe(page);
});

test.each([
  [0, 25],
  [25, 0],
])(
  'of two stored copies of an entry the newer opens, at %d against %d',
  async (newer, older) => {
    const all = entries(26);
    all[older] = entry('twin', 'Older');
    all[newer] = {
      ...entry('twin', 'Newer'),
      updatedAt: '2027-02-01T00:00:00.000Z',
    };
    disk.fill(storedJournal({ entries: all }));

    expect((await stored()).filter(({ id }) => id === 'entry-twin')).toEqual([
      all[newer],
    ]);
  },
);

test('a page of emoji is closed before it outgrows what Android can read', async () => {
  await readJournal();
  await mergeEntries(
    entries(25).map((each) => ({ ...each, body: '🌕'.repeat(20_000) })),
  );

  const sizes = [...disk.values.values()].map((text) =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
  expect(disk.entries()).toHaveLength(25);
});

test('an edit that outgrows its row moves to another page', async () => {
  const body = '🌕'.repeat(20_000);
  disk.fill(
    storedJournal({
      entries: [
        entry('short'),
        ...entries(24).map((each) => ({ ...each, body })),
      ],
    }),
  );
  await readJournal();
  await writeEntry(entry('short', body));

  expect(disk.read('earthshine:page:').map(({ length }) => length)).toEqual([
    24, 1,
  ]);
  expect((await stored()).every((each) => each.body === body)).toBe(true);
});
