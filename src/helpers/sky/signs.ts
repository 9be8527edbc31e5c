import CHINESE_NEW_YEARS from '@/content/chineseNewYears.json';
import { FIRST_YEAR, isSupportedDay } from '@/helpers/time/wallTime';
import type { Profile } from '@/types/preferences';
import type { ChineseSign, ZodiacSign } from '@/types/sky';
import { CHINESE_SIGNS, ZODIAC_SIGNS } from '@/types/sky';

export interface Signs {
  western: ZodiacSign | null;
  chinese: ChineseSign | null;
}

/** The customary date in each month, from January, on which the next sign opens. */
const OPENING_DATES = [20, 19, 21, 20, 21, 21, 23, 23, 23, 23, 22, 22];

const westernSignOf = (birthday: string): ZodiacSign => {
  const [, month, date] = birthday.split('-').map(Number);
  const openingMonth = date >= OPENING_DATES[month - 1] ? month : month - 1;
  // Aries opens in March.
  return ZODIAC_SIGNS[(openingMonth + 9) % 12];
};

const chineseSignOf = (birthday: string): ChineseSign => {
  // The year that opened in 1900 was a year of the Rat.
  const years = Number(birthday.slice(0, 4)) - FIRST_YEAR;
  const isBeforeNewYear = birthday < CHINESE_NEW_YEARS[years];
  return CHINESE_SIGNS[(years + (isBeforeNewYear ? 11 : 0)) % 12];
};

/** A sign chosen by hand wins over the birthday's. */
export const signsOf = ({
  westernSign,
  chineseSign,
  birthday,
}: Omit<Profile, 'onboarded'>): Signs => {
  const isKnown = birthday !== null && isSupportedDay(birthday);
  return {
    western: westernSign ?? (isKnown ? westernSignOf(birthday) : null),
    chinese: chineseSign ?? (isKnown ? chineseSignOf(birthday) : null),
  };
};

/** Why a date cannot be a birthday, or null when it can. */
export const birthdayProblem = (day: string, today: string): string | null => {
  if (!isSupportedDay(day))
    return `Enter a real date, from ${FIRST_YEAR} to today.`;
  return day > today ? 'A birthday cannot be in the future.' : null;
};
