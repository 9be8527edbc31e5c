import * as fc from 'fast-check';

import { useTransferStore } from '@/stores/transfer.store';

import { anyJournal, byId, SEEDED } from '../../test/support/arbitraries';
import { backupText } from '../../test/support/backups';
import { disk } from '../../test/support/disk';
import { files } from '../../test/support/files';
import {
  aDraft,
  anEntry,
  feeling,
  LISBON,
  storedJournal,
} from '../../test/support/fixtures';
import { forgetEverything } from '../../test/support/memory';
import { exportJournal } from './export.actions';
import { loadJournal } from './journal.actions';
import {
  chooseBackup,
  mergeBackup,
  replaceWithBackup,
} from './restore.actions';

jest.useFakeTimers({ advanceTimers: 1 });

const startWith = (journal) => {
  forgetEverything();
  files.reset();
  disk.reset();
  disk.fill(storedJournal(journal));
  return loadJournal();
};

const backUp = async () => {
  await exportJournal('backup');
  return files.shared.at(-1).text;
};

const choose = async (content) => {
  files.chosen = { content };
  await chooseBackup();
  return useTransferStore.getState().transfer.backup;
};

test('a backup and a restore return any journal exactly', async () => {
  await fc.assert(
    fc.asyncProperty(
      anyJournal,
      fc.constantFrom(mergeBackup, replaceWithBackup),
      async (journal, restore) => {
        await startWith(journal);
        const file = await backUp();
        await startWith({});
        await restore(await choose(file));

        expect(byId(disk.entries())).toEqual(byId(journal.entries));
        expect(byId(disk.drafts())).toEqual(byId(journal.drafts));
      },
    ),
    { ...SEEDED, numRuns: 30 },
  );
});

test('Merge twice equals Merge once', async () => {
  await fc.assert(
    fc.asyncProperty(anyJournal, async (journal) => {
      await startWith({ entries: [anEntry(), ...journal.entries.slice(5)] });
      await mergeBackup(await choose(backupText(journal)));
      const once = new Map(disk.values);
      await mergeBackup(await choose(backupText(journal)));

      expect(disk.values).toEqual(once);
      expect(disk.entries()).toHaveLength(journal.entries.length + 1);
    }),
    { ...SEEDED, numRuns: 20 },
  );
});

test('a randomly damaged file is either valid or refused for a reason, with nothing changed', async () => {
  const sound = Buffer.from(
    backupText({
      entries: [
        anEntry({ body: 'Café 満月', emotions: feeling('calm', 'joy') }),
      ],
      drafts: [aDraft()],
      settings: { location: LISBON },
    }),
  );
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.nat(sound.length)),
      fc.nat(4),
      fc.uint8Array({ maxLength: 2, max: 140 }),
      async (at, lost, junk) => {
        await startWith({ entries: [anEntry()] });
        const before = new Map(disk.values);
        const backup = await choose(
          Buffer.concat([
            sound.subarray(0, at),
            junk,
            sound.subarray(at + lost),
          ]),
        );
        outcomes.add(Boolean(backup));
        expect(disk.values).toEqual(before);
        if (!backup)
          return void expect(
            useTransferStore.getState().transfer.message,
          ).not.toMatch(/could not be read/);

        await replaceWithBackup(backup);
        expect((await choose(await backUp())).entries).toEqual(backup.entries);
      },
    ),
    SEEDED,
  );
  expect(outcomes.size).toBe(2);
});
