import * as fc from 'fast-check';

import {
  discardDraft,
  endSession,
  resetEditor,
  saveDraft,
} from '@/actions/editor/close.actions';
import { changeText } from '@/actions/editor/edits.actions';
import { openDraft } from '@/actions/editor/open.actions';
import { isNewer } from '@/helpers/journal/copies';
import { useDeletedStore } from '@/stores/deleted.store';
import { useDraftsStore } from '@/stores/drafts.store';
import { useEditorStore } from '@/stores/editor.store';
import { useJournalStore } from '@/stores/journal.store';
import { useTransferStore } from '@/stores/transfer.store';

import { SEEDED } from '../../test/support/arbitraries';
import { disk } from '../../test/support/disk';
import { files } from '../../test/support/files';
import { storedJournal, TONIGHT } from '../../test/support/fixtures';
import { forgetEverything } from '../../test/support/memory';
import { deleteEntry, recover } from './deleted.actions';
import { exportJournal } from './export.actions';
import { loadJournal } from './journal.actions';
import {
  chooseBackup,
  mergeBackup,
  replaceWithBackup,
} from './restore.actions';
import { dismissTransfer } from './transfer.actions';

const mockLeave = () => void endSession();
jest.mock('./navigation.actions', () => ({ goBack: () => mockLeave() }));

const WORD = /w\d{4}/g;
const wordsIn = (copies) =>
  copies.flatMap(({ body }) => body.match(WORD) ?? []);
const pass = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);
const editor = () => useEditorStore.getState();
const transfer = () => useTransferStore.getState().transfer;
const pickFrom = (list, number) => list[number % list.length];

/** Long enough for any work to end on slow storage. */
const REST = 60_000;

/**
 * One person with two devices, of which one is running. `promised` holds the words
 * that a device said it had stored, less those that the person then removed.
 */
class Person {
  devices = [0, 1].map(() => ({
    values: new Map(Object.entries(storedJournal())),
    promised: new Set(),
  }));
  files = [];
  erased = [];
  wordCount = 0;
  isDown = false;

  get promised() {
    return this.devices[0].promised;
  }

  promise(copies) {
    if (!this.isDown)
      wordsIn(copies).forEach(
        (word) => this.removed.has(word) || this.promised.add(word),
      );
  }

  /** A report that comes late promises nothing for words that were removed meanwhile. */
  removed = new Set();

  remove(words) {
    for (const word of words) {
      this.promised.delete(word);
      this.removed.add(word);
    }
  }

  /** "Draft saved" in the Editor, and a row in the Journal without "not stored yet". */
  watch() {
    return [
      useEditorStore.subscribe(
        ({ draft, draftStatus }) =>
          draftStatus === 'stored' && this.promise([draft]),
      ),
      useDraftsStore.subscribe(({ drafts, unwritten }) =>
        this.promise(drafts.filter(({ id }) => !unwritten.includes(id))),
      ),
    ];
  }

  async launch() {
    Object.assign(disk, {
      values: this.devices[0].values,
      before: null,
      after: null,
    });
    this.isDown = false;
    void loadJournal();
    await pass(100);
  }

  async kill() {
    this.isDown = true;
    const dead = () => Promise.reject(new Error('The process has ended.'));
    Object.assign(disk, { before: dead, after: dead });
    await pass(REST);
    resetEditor();
    forgetEverything();
    this.removed.clear();
  }

  async open(id) {
    await this.close();
    let isOpen = false;
    void openDraft({ id }, () => true).then(() => (isOpen = true));
    while (!isOpen) await pass(50);
  }

  async type() {
    if (editor().status !== 'editing') await this.open();
    const word = `w${String((this.wordCount += 1)).padStart(4, '0')}`;
    if (editor().draft) changeText('body', `${editor().draft.body} ${word}`);
  }

  erase(number) {
    const { draft, status } = editor();
    const word = status === 'editing' && pickFrom(wordsIn([draft]), number);
    if (!word) return;
    this.remove([word]);
    this.erased.push(word);
    changeText('body', draft.body.replace(word, ''));
  }

  async close() {
    if (editor().status !== 'closed') void endSession();
    await pass(10);
  }

  /** Saving an edit confirms what was erased in it, on either device. */
  save() {
    const { draft } = editor();
    if (draft)
      this.remove(this.erased.filter((word) => !draft.body.includes(word)));
    void saveDraft();
  }

  async edit(number) {
    const copy = pickFrom(
      [
        ...useJournalStore.getState().entries,
        ...useDraftsStore.getState().drafts,
      ],
      number,
    );
    if (copy) await this.open(copy.id);
  }

  discard() {
    void discardDraft();
  }

  async delete(number) {
    await this.close();
    const entry = pickFrom(useJournalStore.getState().entries, number);
    if (entry) void deleteEntry(entry.id);
  }

  async recover(number) {
    await this.close();
    const item = pickFrom(useDeletedStore.getState().items, number);
    if (item) void recover(item);
  }

  async rest() {
    await pass(REST);
  }

  async backUp() {
    await this.close();
    await this.rest();
    files.reset();
    void exportJournal('json');
    await this.rest();
    dismissTransfer();
    if (!files.shared.length) return;
    const { text } = files.shared[0];
    this.files.unshift(text);
    const deleted = wordsIn(disk.deleted());
    expect(
      [...this.promised].filter(
        (word) => !text.includes(word) && !deleted.includes(word),
      ),
    ).toEqual([]);
  }

  async restore(number, how) {
    const content = pickFrom(this.files, number);
    if (!content) return;
    await this.close();
    files.chosen = { content };
    void chooseBackup();
    await this.rest();
    const { backup } = transfer();
    const own = disk.entries();
    const isReplace = how === replaceWithBackup;
    if (isReplace) this.remove(wordsIn(own));
    void how(backup);
    await this.rest();
    if (transfer().title === 'Journal restored') {
      // Merge skips a copy of an entry that the journal has in a later version.
      const taken = backup.entries.filter(
        (entry) =>
          isReplace ||
          !own.some((other) => other.id === entry.id && !isNewer(entry, other)),
      );
      this.removed = new Set(this.erased);
      this.promise([...taken, ...backup.drafts]);
    }
    dismissTransfer();
  }

  merge(number) {
    return this.restore(number, mergeBackup);
  }

  replace(number) {
    return this.restore(number, replaceWithBackup);
  }

  async relaunch() {
    await this.kill();
    await this.launch();
  }

  async swap() {
    await this.kill();
    this.devices.reverse();
    await this.launch();
  }

  slow() {
    disk.slow('earthshine:page:', 2000);
  }

  /** One of the next calls fails, before or after taking effect, and in a crash so do all that follow. */
  fail(number, isCrash = false) {
    let left = number >> 1;
    const error = new Error('I/O error');
    disk[number % 2 ? 'after' : 'before'] = () => {
      if (left-- !== 0) return;
      if (isCrash) disk.before = () => Promise.reject(error);
      throw error;
    };
  }

  crash(number) {
    this.fail(number, true);
  }

  expectNothingLost() {
    const found = new Set(
      wordsIn([...disk.entries(), ...disk.drafts(), ...disk.deleted()]),
    );
    expect([...this.promised].filter((word) => !found.has(word))).toEqual([]);
  }

  /** After a clean launch, by what the app shows. */
  expectWholeAndSingle() {
    const { entries } = useJournalStore.getState();
    const { drafts } = useDraftsStore.getState();
    const shown = new Set(
      wordsIn([...entries, ...drafts, ...useDeletedStore.getState().items]),
    );
    expect([...this.promised].filter((word) => !shown.has(word))).toEqual([]);
    const texts = [...disk.entries(), ...drafts]
      .filter((copy) => wordsIn([copy]).length)
      .map(({ body }) => body);
    expect(texts).toEqual([...new Set(texts)]);
  }
}

const live = async (steps) => {
  jest.useFakeTimers({ now: new Date(TONIGHT) });
  const person = new Person();
  const stops = person.watch();
  try {
    await person.launch();
    for (const [names, number] of steps) {
      for (const name of names.split(' ')) {
        await person[name](number);
        await pass(50);
        person.expectNothingLost();
      }
    }
    for (let device = 0; device < 2; device += 1) {
      await person.swap();
      person.expectWholeAndSingle();
    }
  } finally {
    await person.kill();
    stops.forEach((stop) => stop());
  }
};

const STEPS = [
  ...[
    'type',
    'erase',
    'close',
    'save',
    'edit',
    'discard',
    'delete',
    'recover',
    'rest',
  ],
  ...[
    'backUp',
    'merge',
    'replace',
    'relaunch',
    'swap',
    'slow',
    'fail',
    'crash',
  ],
  ...[
    'type save',
    'type close',
    'edit save',
    'edit type',
    'edit type save',
    'edit erase type save',
  ],
  ...[
    'backUp swap merge',
    'backUp swap merge swap',
    'backUp swap replace',
    'slow type save',
  ],
];

const example = (names) => [[[names, 0]]];

test('words that were reported as stored stay until the person removes them, and nothing is doubled', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(...STEPS), fc.nat(23)), {
        maxLength: 30,
        size: 'max',
      }),
      live,
    ),
    {
      ...SEEDED,
      numRuns: 150,
      examples: [
        example(
          'type backUp swap merge swap type save backUp swap merge edit save',
        ),
        example('slow type save close type close rest'),
      ],
    },
  );
});
