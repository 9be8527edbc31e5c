import type { Prompt } from '@/types/inspiration';
import type { ZodiacSign } from '@/types/sky';
import { ZODIAC_SIGNS } from '@/types/sky';

// By the sign that the Moon is in, on that sign's traditional themes.
const TEXTS: Record<ZodiacSign, Record<`sign-${string}`, string>> = {
  Aries: {
    'sign-aries-nerve': 'What would you do with one minute of perfect nerve?',
    'sign-aries-spark':
      'What made your temper flare lately, and what was it standing up for?',
    'sign-aries-go-first':
      'Where is everyone waiting for somebody else to go first?',
  },
  Taurus: {
    'sign-taurus-senses':
      'Record today as one taste, one smell and one thing that you touched.',
    'sign-taurus-slow-way': 'What do you like to do the slow way, and why?',
    'sign-taurus-heels':
      'Where have you dug in your heels? Describe the ground that you are holding.',
  },
  Gemini: {
    'sign-gemini-overheard':
      'Start with a sentence that you heard or read today, and see where it leads.',
    'sign-gemini-both-true':
      'Write two opposite things about yourself that are both true.',
    'sign-gemini-questions':
      'List five questions that you would love to have answered, from the tiny to the vast.',
  },
  Cancer: {
    'sign-cancer-home':
      'How would you know that you were home with your eyes shut?',
    'sign-cancer-handed-down':
      'Which saying, dish or habit have you kept from the people who raised you?',
    'sign-cancer-unspoken-care':
      'How do you show people that you care without telling them?',
  },
  Leo: {
    'sign-leo-boast': 'Boast for a whole paragraph. Nobody is listening.',
    'sign-leo-play':
      'What did you play for hours at the age of nine, and what comes closest now?',
    'sign-leo-toast': 'Write a toast to someone who seldom gets the applause.',
  },
  Virgo: {
    'sign-virgo-chore':
      'Which chore do you secretly enjoy? Explain how it ought to be done.',
    'sign-virgo-close-look':
      'Pick up the nearest object and find three things about it that you never noticed.',
    'sign-virgo-of-use':
      'When were you last of real use to someone, and what did it take?',
  },
  Libra: {
    'sign-libra-scales':
      'Put what you gave this week on one side of the scales, and what you received on the other.',
    'sign-libra-beauty':
      'What was the most beautiful thing in the plainest place you went today?',
    'sign-libra-peace':
      'When did you last say “I don’t mind” and mind? What would you have chosen?',
  },
  Scorpio: {
    'sign-scorpio-under-fine':
      'Someone asks how you are and has all night to listen. What do you say?',
    'sign-scorpio-trust':
      'Think of a person you trust completely. How did they earn it?',
    'sign-scorpio-before-after':
      'Which day divides your life into before and after, though it looked like any other?',
  },
  Sagittarius: {
    'sign-sagittarius-postcard':
      'Send yourself a postcard from somewhere that you have always wanted to go.',
    'sign-sagittarius-wrong-turn':
      'Tell the story of a wrong turning that was worth taking.',
    'sign-sagittarius-creed':
      'What do you believe about life that you did not get from anyone else?',
  },
  Capricorn: {
    'sign-capricorn-ten-years':
      'What would you be willing to spend ten years getting good at?',
    'sign-capricorn-look-down':
      'Stop climbing for a moment and look back down the path. How far have you come?',
    'sign-capricorn-relied-on':
      'What do people rely on you for, and which part of that did you choose?',
  },
  Aquarius: {
    'sign-aquarius-visitor':
      'Explain one of your daily customs to a visitor from another planet.',
    'sign-aquarius-your-people':
      'Among which people do your oddities need no explaining?',
    'sign-aquarius-street':
      'If you could change one thing for everyone on your street, what would it be?',
  },
  Pisces: {
    'sign-pisces-dream':
      'Set down a scrap of a dream or a daydream, without trying to explain it.',
    'sign-pisces-song':
      'Which song takes you somewhere else? Describe where you land.',
    'sign-pisces-water':
      'If your mood were a body of water, what would it be like to swim in?',
  },
};

export const SIGN_PROMPTS: readonly Prompt[] = ZODIAC_SIGNS.flatMap((sign) =>
  Object.entries(TEXTS[sign]).map(([id, text]) => ({
    id,
    kind: 'sign_prompt',
    phaseName: null,
    sign,
    text,
  })),
);
