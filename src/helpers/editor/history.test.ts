import * as fc from 'fast-check';

import { fromPrompt } from '@/helpers/inspiration/carriables';
import { carryInto } from '@/helpers/inspiration/carry';
import { applyChange } from '@/helpers/text/change';
import { readDrafts, writeDraft } from '@/services/drafts.service';

import { anyText, SEEDED } from '../../../test/support/arbitraries';
import { disk } from '../../../test/support/disk';
import { aDraft, PROMPT } from '../../../test/support/fixtures';
import { stepThrough, withStep, withText } from './history';

const select = (draft, at, length = 0) => {
  const start = at % (draft.body.length + 1);
  const body = { start, end: Math.min(draft.body.length, start + length) };
  return { ...draft, place: { ...draft.place, body } };
};

const put = (draft, inserted, isInRun, back = 0) => {
  const { start, end } = draft.place.body;
  const text = applyChange(draft.body, {
    start: Math.max(0, start - back),
    end,
    inserted,
  });
  return text === draft.body
    ? draft
    : withText(draft, 'body', text, isInRun).draft;
};

const restart = async (draft) => {
  await writeDraft(draft);
  return (await readDrafts()).drafts.find(({ id }) => id === draft.id);
};

const EDITS = {
  type: (draft, { text, isInRun }) =>
    [...text].reduce((typed, key) => put(typed, key, isInRun), draft),
  backspace: (draft, { isInRun }) => put(draft, '', isInRun, 1),
  correct: (draft, { text, length, isInRun }) =>
    put(draft, text, isInRun, length),
  paste: (draft, { text, isInRun }) => put(draft, text, isInRun),
  select: (draft, { at, length }) => select(draft, at, length),
  move: (draft, { at }) => select(draft, at),
  title: (draft, { text, isInRun }) =>
    withText(draft, 'title', text, isInRun).draft,
  carry: (draft) =>
    withStep(draft, carryInto(draft, fromPrompt(PROMPT)), 'body'),
  undoThenType: (draft) => put(stepThrough(draft, 'undo'), '!', false),
  restart,
};

const anyEdit = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  text: anyText,
  at: fc.nat(),
  length: fc.nat(12),
  isInRun: fc.boolean(),
});

const allTheWay = (draft, direction) =>
  draft.history[direction].reduce(
    (each) => stepThrough(each, direction),
    draft,
  );

const textsOf = ({ title, body, promptId }) => ({ title, body, promptId });

test('undoing everything gives the first text, and redoing everything the last', async () => {
  await fc.assert(
    fc.asyncProperty(
      anyText,
      fc.array(anyEdit, { maxLength: 12, size: 'max' }),
      async (body, edits) => {
        disk.reset();
        const first = aDraft({ body });
        let last = first;
        for (const edit of edits) last = await EDITS[edit.name](last, edit);

        const undone = allTheWay(await restart(last), 'undo');
        expect(textsOf(undone)).toEqual(textsOf(first));
        expect(textsOf(allTheWay(await restart(undone), 'redo'))).toEqual(
          textsOf(last),
        );
      },
    ),
    SEEDED,
  );
});

test('the stored history holds small changes, within its cap', async () => {
  let draft = aDraft({ body: 'x'.repeat(19_000) });
  for (let key = 0; key < 400; key += 1) draft = put(draft, 'y', false);
  const { history } = await restart(draft);

  expect(history.undo).toHaveLength(300);
  expect(JSON.stringify(history).length).toBeLessThan(60_000);
});

test('a paste too large to store can be undone and redone, and then stops no autosave', async () => {
  const huge = '月'.repeat(700_000);
  const undone = stepThrough(
    put(aDraft({ body: 'Kept.' }), huge, false),
    'undo',
  );

  expect(stepThrough(undone, 'redo').body).toHaveLength(700_005);
  expect((await restart(undone)).body).toBe('Kept.');
});
