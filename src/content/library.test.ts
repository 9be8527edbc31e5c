import {
  CHINESE_SIGNS,
  PHASE_NAMES,
  SKY_EVENT_TYPES,
  ZODIAC_SIGNS,
} from '@/types/sky';

import { EVENT_QUESTIONS } from './eventQuestions';
import { PHASE_PROMPTS } from './prompts';
import { REFLECTIONS } from './reflections';
import RELEASED_IDS from './releasedIds.test.json';
import { CHINESE_LINES, WESTERN_LINES } from './signLines';
import { SIGN_PROMPTS } from './signPrompts';

const library = [...PHASE_PROMPTS, ...REFLECTIONS, ...SIGN_PROMPTS];
const ids = library.map(({ id }) => id);
const signLines = { ...WESTERN_LINES, ...CHINESE_LINES };
const texts = [
  ...library.flatMap(({ text, steps = [] }) => [text, ...steps]),
  ...Object.values(signLines),
  ...Object.values(EVENT_QUESTIONS),
];

test.each(PHASE_NAMES)('%s has twelve prompts and two reflections', (name) => {
  const ofPhase = ({ phaseName }) => phaseName === name;
  expect(PHASE_PROMPTS.filter(ofPhase).length).toBeGreaterThanOrEqual(12);
  expect(REFLECTIONS.filter(ofPhase).length).toBeGreaterThanOrEqual(2);
});

test('a reflection has three to five steps', () => {
  expect(
    REFLECTIONS.filter(({ steps }) => steps.length < 3 || steps.length > 5),
  ).toEqual([]);
});

test.each(ZODIAC_SIGNS)('the Moon in %s has three prompts', (name) => {
  expect(
    SIGN_PROMPTS.filter(({ sign }) => sign === name).length,
  ).toBeGreaterThanOrEqual(3);
});

test.each([...ZODIAC_SIGNS, ...CHINESE_SIGNS])(
  '%s has a short line that names it',
  (sign) => {
    expect(signLines[sign]).toContain(sign);
    expect(signLines[sign].length).toBeLessThan(70);
  },
);

test.each(SKY_EVENT_TYPES)('%s has a question', (type) => {
  expect(EVENT_QUESTIONS[type]).toMatch(/\?$/);
});

test('every text is one trimmed line, so that it makes one quote', () => {
  expect(texts.filter((text) => !/^\S.*\S$/.test(text))).toEqual([]);
});

test('no text repeats or begins another, so that a quote names one prompt', () => {
  expect(
    texts.filter(
      (text) => texts.filter((other) => other.startsWith(text)).length > 1,
    ),
  ).toEqual([]);
});

test('ids are unique slugs that tell their kind', () => {
  const prefixes = {
    phase_prompt: 'prompt',
    reflection: 'reflection',
    sign_prompt: 'sign',
  };
  expect(new Set(ids).size).toBe(ids.length);
  for (const { id, kind } of library) {
    expect(id).toMatch(new RegExp(`^${prefixes[kind]}(-[a-z]+)+$`));
  }
});

test('no released id has gone, since entries store them', () => {
  expect(RELEASED_IDS.filter((id) => !ids.includes(id))).toEqual([]);
});
