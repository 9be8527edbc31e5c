import { eventsBetween } from '@/helpers/sky/events';
import { lunarDetailsAt } from '@/helpers/sky/moon';
import { addDays } from '@/helpers/time/wallTime';
import { ZODIAC_SIGNS } from '@/types/sky';

import { eventQuestion } from './eventQuestion';
import { signCardFor } from './signCard';

test('a writer who answers Home’s prompt every night meets no repeat in two rounds of the signs', () => {
  const answers = new Map();
  for (let night = 0; night < 54; night += 1) {
    const day = addDays('2027-01-07', night);
    const entryAt = `${day}T21:00:00+00:00`;
    const { moonSign } = lunarDetailsAt(Date.parse(entryAt));
    answers.set(signCardFor({}, moonSign, day, answers).prompt.id, { entryAt });
  }
  expect(answers.size).toBe(54);
});

test.each([
  [{ western: 'Virgo' }, 'Virgo', /your own sign/],
  [{ western: 'Virgo' }, 'Pisces', /faces your sign/],
  [{ western: 'Virgo' }, 'Taurus', /your element/],
  [{ chinese: 'Rat' }, 'Gemini', /Rat and the Horse face/],
  [{ chinese: 'Rat' }, 'Aries', /Dragon .* ally of the Rat/],
])('%j has a line for each Moon sign, such as %s', (signs, moonSign, line) => {
  const lineFor = (sign) =>
    signCardFor(signs, sign, '2027-01-18', new Map()).line;
  expect(lineFor(moonSign)).toMatch(line);
  expect(new Set(ZODIAC_SIGNS.map(lineFor)).size).toBe(12);
});

describe('events', () => {
  const events = eventsBetween(Date.UTC(2027, 0), Date.UTC(2031, 0));
  const questionsOf = (name) =>
    events.filter((event) => event.name.includes(name)).map(eventQuestion);

  test.each([
    'New Moon',
    'First Quarter',
    'Full Moon',
    'Last Quarter',
    'equinox',
    'solstice',
    'Perseids',
  ])('no %s asks what the one before it did', (name) => {
    const questions = questionsOf(name);
    expect(new Set(questions).size).toBeGreaterThanOrEqual(3);
    expect(
      questions.filter((text, index) => text === questions[index - 1]),
    ).toEqual([]);
  });

  test('the quarters share no question', () => {
    expect(new Set(questionsOf('Quarter')).size).toBe(6);
  });
});
