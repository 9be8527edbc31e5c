import { birthdayProblem, signsOf } from './signs';

test.each([
  ['1900-01-01', 'Capricorn', 'Pig'],
  ['1990-01-26', 'Aquarius', 'Snake'],
  ['1990-01-27', 'Aquarius', 'Horse'],
  ['2000-03-20', 'Pisces', 'Dragon'],
  ['2000-03-21', 'Aries', 'Dragon'],
  ['2026-12-22', 'Capricorn', 'Horse'],
])('%s is %s and %s', (birthday, western, chinese) => {
  expect(signsOf({ birthday, westernSign: null, chineseSign: null })).toEqual({
    western,
    chinese,
  });
});

test.each(['2001-02-29', '1899-12-31', '19900-01-01', '2027-01-19'])(
  '%s is no birthday',
  (day) => {
    expect(birthdayProblem(day, '2027-01-18')).toMatch(/real date|future/);
  },
);
