import * as fc from 'fast-check';

import { stepThrough, withStep } from '@/helpers/editor/history';

import { anyText, SEEDED } from '../../../test/support/arbitraries';
import { aDraft } from '../../../test/support/fixtures';
import { carryInto } from './carry';

const blank = aDraft({ promptId: 'prompt-one-word' });
const draftWith = (body, start, end = start) => ({
  ...blank,
  body,
  place: { ...blank.place, body: { start, end } },
});

test.each([
  ['|', '> Q\n\n|'],
  ['a|', 'a\n\n> Q\n\n|'],
  ['a\n|', 'a\n\n> Q\n\n|'],
  ['> Lo|ng?', '> Long?\n\n> Q\n\n|'],
  ['> Lo|ng?\n\nYes.\n\nb', '> Long?\n\nYes.\n\n> Q\n\n|\n\nb'],
  ['|b', '> Q\n\n|\n\nb'],
  ['a|\nb', 'a\n\n> Q\n\n|\n\nb'],
  ['a\n\n|\n\nb', 'a\n\n> Q\n\n|\n\nb'],
  ['e|\u0301b', 'e\u0301\n\n> Q\n\n|\n\nb'],
  ['👩|🏽‍🚀b', '👩🏽‍🚀\n\n> Q\n\n|\n\nb'],
])('%j becomes %j', (before, after) => {
  const { body, place } = carryInto(
    draftWith(before.replace('|', ''), before.indexOf('|')),
    { quotes: ['Q'] },
  );
  expect(`${body.slice(0, place.body.end)}|${body.slice(place.body.end)}`).toBe(
    after,
  );
});

test('at every caret and selection a carry removes and reorders nothing, and Undo is exact', () => {
  const carried = { id: 'reflection-x', quotes: ['First?', 'Second?'] };
  const added = /^\n{0,2}> First\?\n{4}> Second\?\n{2,4}$/;

  const holds = (text, start, end) => {
    const before = draftWith(text, start, end);
    const after = carryInto(before, carried);
    const { body, place } = after;
    const grown = body.length - text.length;
    const isInsertion = (at) =>
      added.test(body.slice(at, at + grown)) &&
      body.slice(0, at) + body.slice(at + grown) === text;
    return (
      Array.from(
        { length: text.length - end + 1 },
        (_, step) => end + step,
      ).some(isInsertion) &&
      body.isWellFormed() &&
      /(^|\n\n)> First\?\n\n$/.test(body.slice(0, place.body.start)) &&
      place.body.start === place.body.end &&
      after.promptId === carried.id &&
      JSON.stringify({
        ...stepThrough(withStep(before, after, 'body'), 'undo'),
        history: before.history,
      }) === JSON.stringify(before)
    );
  };

  fc.assert(
    fc.property(anyText, (text) => {
      const failures = [];
      for (let end = 0; end <= text.length; end += 1)
        for (let start = 0; start <= end; start += 1)
          if (!holds(text, start, end)) failures.push([start, end]);
      expect(failures).toEqual([]);
    }),
    SEEDED,
  );
});
