import { promptById, promptQuoted } from '@/helpers/inspiration/quoted';
import { THEMES } from '@/types/inspiration';
import { PHASE_NAMES, ZODIAC_SIGNS } from '@/types/sky';

import { EVENT_QUESTIONS } from './eventQuestions';
import { INTENTION_QUESTIONS } from './intentions';
import { LIBRARY } from './library';
import { PHASE_PROMPTS } from './prompts';
import { REFLECTIONS } from './reflections';
import RELEASED from './released.test.json';
import { SIGN_PROMPTS } from './signPrompts';

const ids = LIBRARY.map(({ id }) => id);
const texts = [
  ...LIBRARY.flatMap(({ text, steps = [] }) => [text, ...steps]),
  ...Object.values(EVENT_QUESTIONS).flat(),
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

test.each(ZODIAC_SIGNS)('the Moon in %s has six prompts', (name) => {
  expect(
    SIGN_PROMPTS.filter(({ sign }) => sign === name).length,
  ).toBeGreaterThanOrEqual(6);
});

test.each(THEMES)('%s has a dozen prompts', (name) => {
  expect(LIBRARY.filter(({ theme }) => theme === name)).toHaveLength(12);
});

test.each(Object.entries(EVENT_QUESTIONS))(
  '%s has three questions',
  (_, questions) => {
    expect(
      questions.filter((text) => text.endsWith('?')).length,
    ).toBeGreaterThanOrEqual(3);
  },
);

test('every intention question is one of the New Moon’s', () => {
  for (const [id, steps] of INTENTION_QUESTIONS.flatMap(Object.entries)) {
    const prompt = promptById(id);
    expect(prompt.phaseName).toBe('New');
    expect(Math.max(...steps)).toBeLessThan(prompt.steps?.length ?? 1);
  }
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
    theme_prompt: 'prompt',
  };
  expect(new Set(ids).size).toBe(ids.length);
  for (const { id, kind } of LIBRARY) {
    expect(id).toMatch(new RegExp(`^${prefixes[kind]}(-[a-z]+)+$`));
  }
});

test('every released wording still names its id and step, since entries store both', () => {
  for (const [id, wordings] of Object.entries(RELEASED)) {
    [wordings]
      .flat()
      .forEach((text, step) =>
        expect(promptQuoted(text)).toMatchObject({ prompt: { id }, step }),
      );
  }
});
