import type { ChineseSign, ZodiacSign } from '@/types/sky';

export const WESTERN_LINES: Record<ZodiacSign, string> = {
  Aries: 'Aries is said to leap first. Try your first answer.',
  Taurus: 'Taurus is known for patience. Take your time over this.',
  Gemini: 'Gemini is the sign of the twins. You may have two answers.',
  Cancer: 'Tradition gives Cancer the hearth. Start close to home.',
  Leo: 'Leo belongs to the Sun, they say. Write with some warmth.',
  Virgo: 'Virgo is known for a keen eye. Put the small things in.',
  Libra: 'Libra holds the scales. Give the other side a hearing.',
  Scorpio: 'Scorpio is said to love the depths. Go one layer down.',
  Sagittarius: 'Sagittarius is the archer. Let your answer travel.',
  Capricorn: 'Capricorn is said to climb steadily. Go line by line.',
  Aquarius: 'Aquarius is called the free thinker. Try an odd angle.',
  Pisces: 'Pisces is the dreamer of the old stories. Feel free to drift.',
};

export const CHINESE_LINES: Record<ChineseSign, string> = {
  Rat: 'The Rat won the great race by wit. Look for a side door.',
  Ox: 'The Ox is honoured for steady work. One furrow is plenty.',
  Tiger: 'The Tiger stands for courage. Risk the bolder sentence.',
  Rabbit: 'In legend a Rabbit lives on the Moon. Keep it company.',
  Dragon: 'The Dragon of the tales brings rain. Let the words pour.',
  Snake: 'The Snake is held to be wise. Think a while before you write.',
  Horse: 'The Horse is said to love open ground. Loosen the reins.',
  Goat: 'The Goat is known for gentleness. Save some for yourself.',
  Monkey: 'The Monkey is the trickster of the tales. Play a little.',
  Rooster: 'The Rooster is known for candour. Say it as it is.',
  Dog: 'The Dog stands for loyalty. Write as you would to a friend.',
  Pig: 'In the story, the Pig stopped for a meal. There is no hurry.',
};
