import * as fc from 'fast-check';

import { EMOTIONS } from '@/types/entry';

import { aDraft, anEntry } from './fixtures';

export const SEEDED = { seed: 20270118, numRuns: 200 };

const AWKWARD = [
  '\n',
  '\n\n',
  ' ',
  '> ',
  'rain',
  '🌕',
  '👩🏽‍🚀',
  'e\u0301',
  'שָׁלוֹם',
  'قمر',
  '満月',
  'नमस्ते',
  '\u200f',
  '"',
  '\\',
  '\u2028',
];

export const anyText = fc
  .array(
    fc.oneof(
      fc.constantFrom(...AWKWARD),
      fc.string({ unit: 'grapheme', maxLength: 3 }),
    ),
    { maxLength: 12 },
  )
  .map((parts) => parts.join(''));

const anyWriting = fc.record({
  id: fc.uuid(),
  title: anyText.map((text) => [...text].slice(0, 120).join('')),
  body: anyText,
  promptId: fc.constantFrom(null, 'prompt-one-word'),
  entryAt: fc
    .tuple(
      fc.date({
        min: new Date('1900-01-02'),
        max: new Date('2100-12-30'),
        noInvalidDate: true,
      }),
      fc.constantFrom('+00:00', '-08:00', '+05:45', '+14:00'),
    )
    .map(([date, offset]) => date.toISOString().slice(0, 19) + offset),
  emotions: fc
    .tuple(fc.shuffledSubarray([...EMOTIONS], { maxLength: 3 }), fc.nat())
    .map(([names, seed]) =>
      names.map((emotion, index) => ({
        emotion,
        intensity: 1 + ((seed + index) % 5),
        primary: index === seed % names.length,
      })),
    ),
});

const DRAFT_SHAPES = [
  {},
  { body: 'long '.repeat(4100) },
  { title: 'Only a title', body: '', emotions: [] },
];

/** Entries and new drafts, over-long and title-only ones among them. */
export const anyJournal = fc
  .uniqueArray(anyWriting, {
    selector: ({ id }) => id,
    maxLength: 40,
    size: 'max',
  })
  .map((pages) => ({
    entries: pages
      .filter((_, index) => index % 5 !== 1)
      .map((page) =>
        anEntry({
          ...page,
          body: page.emotions.length ? page.body : `${page.body}.`,
        }),
      ),
    drafts: pages
      .filter((_, index) => index % 5 === 1)
      .map((page, index) => aDraft({ ...page, ...DRAFT_SHAPES[index % 3] })),
  }));

export const byId = (list) => [...list].sort((a, b) => (a.id < b.id ? -1 : 1));
