import { flushDraft } from '@/actions/editor/autosave.actions';
import { endSession, saveDraft } from '@/actions/editor/close.actions';
import { changeText } from '@/actions/editor/edits.actions';
import { openDraft } from '@/actions/editor/open.actions';
import { DAY } from '@/helpers/time/wallTime';
import { draftKey } from '@/services/drafts.service';
import { useDeletedStore } from '@/stores/deleted.store';

import { disk } from '../../test/support/disk';
import {
  aDraft,
  anEntry,
  feeling,
  storedJournal,
  TONIGHT,
} from '../../test/support/fixtures';
import { admitCopy } from './copies.actions';
import { exportDamagedText, removeDamagedText } from './damage.actions';
import {
  deleteEntry,
  moveDraftToDeleted,
  recover,
  removeExpired,
} from './deleted.actions';
import {
  deleteDraft,
  findDraft,
  isDraftStored,
  persistDraft,
} from './drafts.actions';
import { loadJournal } from './journal.actions';

const entry = anEntry({ body: 'First words.' });
const LATER = '2027-01-19T21:00:00.000Z';
const stored = (value, version = 1) => JSON.stringify({ version, value });
const bodies = (list) => list.map(({ body }) => body).sort();

/** Runs work to its end, timers and all. */
const done = async (work) => {
  const outcome = Promise.allSettled([work]);
  await jest.advanceTimersByTimeAsync(1000);
  return (await outcome)[0].status === 'fulfilled';
};

const start = (journal) => {
  disk.fill(storedJournal(journal));
  return done(loadJournal());
};

beforeEach(() => jest.useFakeTimers({ now: new Date(TONIGHT) }));

describe('a draft', () => {
  const older = aDraft({ body: 'Older' });
  const newer = { ...older, body: 'Newer', updatedAt: LATER };

  test('is never removed in place of an earlier version', async () => {
    await start({ drafts: [older] });
    await done(Promise.all([deleteDraft(older), persistDraft(newer)]));
    await done(deleteDraft(older));

    expect([findDraft(older.id), disk.drafts()]).toEqual([newer, [newer]]);
  });

  test('does not count as stored because an earlier version was', async () => {
    await start({});
    disk.before = (_call, _key, text) =>
      text?.includes('Newer') && Promise.reject(new Error('Full'));
    await done(Promise.all([persistDraft(older), persistDraft(newer)]));

    expect(isDraftStored(older.id)).toBe(false);
  });

  test('that is only in memory is not replaced by a restored copy', async () => {
    await start({});
    disk.fail('setItem');
    await done(persistDraft(older));
    disk.before = null;
    await done(admitCopy(newer));

    expect(bodies(disk.drafts())).toEqual(['Newer', 'Older']);
  });

  test('from a newer version is not buried by a restored copy', async () => {
    disk.fill({ [draftKey(older.id)]: stored(older, 99) });
    await start({});

    expect(await done(admitCopy(newer))).toBe(false);
    expect(disk.values.get(draftKey(older.id))).toBe(stored(older, 99));
  });

  test('that is open does not overwrite a copy that arrives meanwhile', async () => {
    await start({ drafts: [older] });
    await done(openDraft({ id: older.id }, () => true));
    await done(admitCopy({ ...newer, body: 'Older, from the file' }));
    changeText('body', 'Older, typed');
    await done(flushDraft());

    expect(bodies(disk.drafts())).toEqual([
      'Older, from the file',
      'Older, typed',
    ]);
  });

  test('that is open keeps its id while the journal loads under it', async () => {
    await start({ drafts: [older] });
    await done(openDraft({ id: older.id }, () => true));
    await start({ entries: [{ ...entry, id: older.id }] });
    changeText('body', 'Older, typed');
    await done(endSession());

    expect(bodies(disk.drafts())).toEqual(['Older, typed']);
  });

  test('keeps a word that the keyboard reports during Save', async () => {
    await start({ drafts: [older] });
    await done(openDraft({ id: older.id }, () => true));
    disk.hang('setItem', 'earthshine:page:');
    await done(void saveDraft());
    changeText('body', 'Older still');
    await done(disk.answer());

    expect(bodies(disk.drafts())).toEqual(['Older still']);
  });
});

describe('Recently deleted', () => {
  test('never overwrites a different entry of the same id on Recover', async () => {
    await start({ entries: [entry] });
    await done(deleteEntry(entry.id));
    await start({ entries: [{ ...entry, body: 'Restored.' }] });
    await done(recover(useDeletedStore.getState().items[0]));

    expect([bodies(disk.entries()), bodies(disk.drafts())]).toEqual([
      ['Restored.'],
      [entry.body],
    ]);
  });

  test('keeps its copy until the recovered draft is stored', async () => {
    const draft = aDraft();
    await start({ drafts: [draft] });
    await done(moveDraftToDeleted(draft));
    disk.fail('setItem');
    await done(recover(useDeletedStore.getState().items[0]));
    await done(loadJournal());

    expect(disk.deleted()).toHaveLength(1);
  });

  test('brings back an emotion from an edit whose words the entry has', async () => {
    const edit = aDraft({
      ...entry,
      isEdit: true,
      baseVersions: [entry.updatedAt],
      emotions: feeling('hope'),
    });
    await start({ entries: [entry], drafts: [edit] });
    await done(moveDraftToDeleted(edit));
    jest.setSystemTime(Date.parse(LATER) + DAY);
    await start({
      entries: [{ ...entry, body: `${entry.body} PS`, updatedAt: LATER }],
    });
    await done(recover(useDeletedStore.getState().items[0]));
    await done(loadJournal());

    expect(disk.drafts()).toMatchObject([{ emotions: feeling('hope') }]);
  });

  test('lets go on the last day in an app that stays running', async () => {
    await start({ entries: [entry] });
    await done(deleteEntry(entry.id));
    jest.setSystemTime(Date.now() + 30 * DAY);
    await done(removeExpired());

    expect(disk.deleted()).toEqual([]);
  });
});

test('the older of two stored copies that differ becomes a draft, once', async () => {
  disk.fill({
    'earthshine:page:0:1': stored([
      { ...entry, body: 'Rewritten.', updatedAt: LATER },
    ]),
  });
  await start({ entries: [entry] });
  expect(bodies(disk.drafts())).toEqual([entry.body]);
  await done(deleteDraft(disk.drafts()[0]));
  await done(loadJournal());

  expect(disk.drafts()).toEqual([]);
});

test('while the pointer cannot be read, an unfinished set’s entry is no reason to drop a draft', async () => {
  disk.fill({
    'earthshine:journal': stored({ set: null, pages: 0, unfinished: 1 }, 2),
    'earthshine:page:1:0': stored([entry]),
  });
  disk.fail('getItem', 'earthshine:journal');
  await start({ drafts: [aDraft(entry)] });

  expect(disk.drafts()).toHaveLength(1);
});

test('a superseded set stays while a page of the new one is torn', async () => {
  disk.fill({
    'earthshine:journal': stored({ set: 1 }),
    'earthshine:page:1:0': '{"ver',
  });
  await start({ entries: [entry] });

  expect(disk.values.has('earthshine:page:0:0')).toBe(true);
});

test('only the damaged text that was exported is let go', async () => {
  disk.fill({ 'earthshine:page:0:0': '{"one', 'earthshine:draft:x': '{"two' });
  await start({});
  const exported = await exportDamagedText();
  disk.fill({
    'earthshine:page:0:0': '{"other',
    'earthshine:draft:x': stored(aDraft({ id: 'x' })),
  });
  const before = new Map(disk.values);
  await done(removeDamagedText(exported));

  expect(disk.values).toEqual(before);
});
