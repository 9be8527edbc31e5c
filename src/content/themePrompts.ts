import type { Prompt, Theme } from '@/types/inspiration';
import { THEMES } from '@/types/inspiration';

// Those for hard days ask and never advise.
const TEXTS: Record<Theme, Record<`prompt-${string}`, string>> = {
  'Any night': {
    'prompt-three-scenes':
      'Tell today in three scenes: morning, afternoon and evening.',
    'prompt-minute-to-keep':
      'If you could keep one minute of today, which would it be?',
    'prompt-not-in-the-plan':
      'What happened today that you couldn’t have guessed at breakfast?',
    'prompt-todays-cast':
      'List everyone you spoke to today, with a line for each.',
    'prompt-what-hands-did': 'What did your hands do today?',
    'prompt-where-mind-went':
      'Where did your mind go today whenever you left it alone?',
    'prompt-nearly-said': 'What did you nearly say today, and to whom?',
    'prompt-tonights-meal':
      'What did you eat tonight, where did you sit, and what was on your mind?',
    'prompt-todays-headline':
      'Give today a headline, then write the small story at the foot of the page.',
    'prompt-day-turned':
      'At what point did today change its mood? Describe the five minutes before.',
    'prompt-out-of-doors':
      'What was the sky doing the first time you saw it today?',
    'prompt-gone-in-a-year':
      'Which ordinary detail of today will you have forgotten in a year? Put it here.',
  },
  'Hard days': {
    'prompt-just-what-happened':
      'Say what happened, in the plainest words you have.',
    'prompt-heaviest-hour':
      'Which hour of today was the heaviest, and where were you for it?',
    'prompt-would-have-told':
      'What would you have told them today, if you could?',
    'prompt-small-thing-missed':
      'Describe one small habit of someone you miss.',
    'prompt-caught-off-guard':
      'Where did the loss catch you off guard lately: a shop, a song, a time of day?',
    'prompt-wish-they-asked':
      'What do people keep saying to you, and what do you wish they would ask?',
    'prompt-three-in-the-morning':
      'What does the fear say at three in the morning? Take it down word for word.',
    'prompt-known-and-unknown':
      'What are you waiting to find out, and what is the waiting like?',
    'prompt-done-while-afraid': 'What did you do today while you were afraid?',
    'prompt-quietest-time':
      'When is it quietest where you live? Describe what you can hear then.',
    'prompt-knock-at-the-door':
      'If there were a knock at the door now, who would you want it to be?',
    'prompt-alone-in-company':
      'Write about a time you felt alone in a full room. What did nobody there know?',
  },
};

export const THEME_PROMPTS: readonly Prompt[] = THEMES.flatMap((theme) =>
  Object.entries(TEXTS[theme]).map(([id, text]) => ({
    id,
    kind: 'theme_prompt',
    phaseName: null,
    sign: null,
    theme,
    text,
  })),
);
