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
    'sign-aries-impatient':
      'What were you impatient for today, and what did you do with the wait?',
    'sign-aries-no-plan':
      'Tell the story of something you did on impulse and would do again.',
    'sign-aries-contest':
      'Who or what are you racing, and where is the finish line?',
  },
  Taurus: {
    'sign-taurus-senses':
      'Record today as one taste, one smell and one thing that you touched.',
    'sign-taurus-slow-way': 'What do you like to do the slow way, and why?',
    'sign-taurus-heels':
      'Where have you dug in your heels? Describe the ground you’re holding.',
    'sign-taurus-well-spent':
      'What is the best small sum of money you ever spent?',
    'sign-taurus-same-again':
      'What do you order, wear or reread again and again without tiring of it?',
    'sign-taurus-tree':
      'Describe a tree or a plant you pass most days. What is it doing this week?',
  },
  Gemini: {
    'sign-gemini-overheard':
      'Start with a sentence that you heard or read today, and see where it leads.',
    'sign-gemini-both-true':
      'Write two opposite things about yourself that are both true.',
    'sign-gemini-questions':
      'List five questions you’d love to have answered, from the tiny to the vast.',
    'sign-gemini-unfinished-talk':
      'Which conversation ended too soon? Carry on with your half of it.',
    'sign-gemini-private-word':
      'Write the dictionary entry for a word only your family or friends use.',
    'sign-gemini-changed-mind':
      'Who last changed your mind, and what exactly did they say?',
  },
  Cancer: {
    'sign-cancer-home':
      'With your eyes shut, how would you know you were home?',
    'sign-cancer-handed-down':
      'Which saying, dish or habit have you kept from the people who raised you?',
    'sign-cancer-unspoken-care':
      'How do you show people that you care without telling them?',
    'sign-cancer-kitchen':
      'Walk round a kitchen from your childhood and open the cupboards.',
    'sign-cancer-shell':
      'What sends you into your shell, and what coaxes you out again?',
    'sign-cancer-keepsake':
      'Which thing in your home would look worthless to anyone else? Write its museum label.',
  },
  Leo: {
    'sign-leo-boast': 'Boast for a whole paragraph. Nobody is listening.',
    'sign-leo-play':
      'What did you play for hours at the age of nine, and what comes closest now?',
    'sign-leo-toast': 'Write a toast to someone who seldom gets the applause.',
    'sign-leo-unseen': 'What did you do well today that nobody saw?',
    'sign-leo-outfit':
      'Describe what you wear when you want to feel like the main event.',
    'sign-leo-lights-up':
      'Whose face lights up when you walk in? Describe the last time it did.',
  },
  Virgo: {
    'sign-virgo-chore':
      'Which chore do you secretly enjoy? Explain how it ought to be done.',
    'sign-virgo-close-look':
      'Pick up the nearest object and find three things about it that you never noticed.',
    'sign-virgo-of-use':
      'When were you last of real use to someone, and what did it take?',
    'sign-virgo-first-hour':
      'Set down the first hour of today, step by step. Which step would you miss most?',
    'sign-virgo-pockets':
      'Empty your bag or your pockets onto the page. What does each thing say about your week?',
    'sign-virgo-flaw': 'Which crack, stain or wobble have you grown fond of?',
  },
  Libra: {
    'sign-libra-scales':
      'Put what you gave this week on one side of the scales, and what you received on the other.',
    'sign-libra-beauty':
      'What was the most beautiful thing in the plainest place you went today?',
    'sign-libra-peace':
      'When did you last say “I don’t mind” and mind? What would you have chosen?',
    'sign-libra-halfway':
      'When did someone last meet you halfway? What did each of you give up?',
    'sign-libra-good-pair':
      'Who do you make a good pair with, and who does which part?',
    'sign-libra-room':
      'Think of a room where everything feels right. What is in it, and what isn’t?',
  },
  Scorpio: {
    'sign-scorpio-under-fine':
      'Someone asks how you are and has all night to listen. What do you say?',
    'sign-scorpio-trust':
      'Think of a person you trust completely. How did they earn it?',
    'sign-scorpio-before-after':
      'Which day divides your life into before and after, though it looked like any other?',
    'sign-scorpio-deleted': 'What did you type lately and then delete?',
    'sign-scorpio-shed-skin':
      'Describe a version of you that your newest friend has never met.',
    'sign-scorpio-cannot-leave':
      'Which small mystery in your own life can’t you leave alone? Lay out the evidence.',
  },
  Sagittarius: {
    'sign-sagittarius-postcard':
      'Send yourself a postcard from somewhere you’ve always wanted to go.',
    'sign-sagittarius-wrong-turn':
      'Tell the story of a wrong turning that was worth taking.',
    'sign-sagittarius-creed':
      'What do you believe about life that you did not get from anyone else?',
    'sign-sagittarius-last-stop':
      'Stay on your usual bus, train or road to the very end. What do you hope is there?',
    'sign-sagittarius-stranger':
      'Write about a stranger you met once, far from home, and still think of.',
    'sign-sagittarius-tall-tale':
      'Tell today’s dullest errand as a great expedition.',
  },
  Capricorn: {
    'sign-capricorn-ten-years':
      'What would you be willing to spend ten years getting good at?',
    'sign-capricorn-look-down':
      'Stop climbing for a moment and look back down the path. How far have you come?',
    'sign-capricorn-relied-on':
      'What do people rely on you for, and which part of that did you choose?',
    'sign-capricorn-still-standing':
      'What have you made or set up that still works without you?',
    'sign-capricorn-first-pay':
      'What was the first work you were paid for, and what has stuck from it?',
    'sign-capricorn-eighty':
      'You are eighty and reading about today. Which detail are you glad you put in?',
  },
  Aquarius: {
    'sign-aquarius-visitor':
      'Explain one of your daily customs to a visitor from another planet.',
    'sign-aquarius-your-people':
      'Among which people do your oddities need no explaining?',
    'sign-aquarius-street':
      'If you could change one thing for everyone on your street, what would it be?',
    'sign-aquarius-odd-one-out':
      'What does everyone around you seem to agree on that you can’t quite believe?',
    'sign-aquarius-time-capsule':
      'Pick three things from today for a box to be opened in a hundred years.',
    'sign-aquarius-nodding-terms':
      'Who do you know only by sight and would miss if they stopped turning up?',
  },
  Pisces: {
    'sign-pisces-dream':
      'Set down a scrap of a dream or a daydream, without trying to explain it.',
    'sign-pisces-song':
      'Which song takes you somewhere else? Describe where you land.',
    'sign-pisces-water':
      'If your mood were a body of water, what would it be like to swim in?',
    'sign-pisces-lost-hour':
      'When did you last lose track of time, and what brought you back?',
    'sign-pisces-caught-mood':
      'Whose mood did you catch today, and where did you take it?',
    'sign-pisces-story':
      'Which book or film would you like to live in for a week, as a minor character?',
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
