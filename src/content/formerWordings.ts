type Wording = [promptId: string, text: string, step?: number];

/** Entries hold prompts as text, so a released wording is listed here once it changes. */
export const FORMER_WORDINGS: readonly Wording[] = [
  [
    'prompt-unspoken-wish',
    'Write down a wish that you have not yet said aloud.',
  ],
  [
    'prompt-glad-i-did',
    'Finish the sentence: “Four weeks from now, I would be glad that I…”',
  ],
  [
    'prompt-nobody-to-tell',
    'What would you still want to do if you could never tell anyone that you had done it?',
  ],
  [
    'prompt-morning-ahead',
    'Describe a morning that you would like to have this month, from the first sound you hear.',
  ],
  [
    'prompt-opening-message',
    'Draft the message that would set things moving. You need not send it today.',
  ],
  [
    'prompt-pick-it-up-again',
    'Name something that you used to love doing. Where would you pick it up again?',
  ],
  [
    'prompt-already-know',
    'Finish the sentence: “If I am honest, I have already decided to…”',
  ],
  [
    'prompt-chose-well',
    'Recall a hard choice that you are glad you made. What did you have to go on at the time?',
  ],
  [
    'prompt-missing-fact',
    'Which single fact would make up your mind, and who could tell you it?',
  ],
  [
    'prompt-not-to-notice',
    'Finish the sentence: “I have been trying not to notice that…”',
  ],
  [
    'prompt-untaken-photograph',
    'Describe the photograph that you did not take today.',
  ],
  [
    'prompt-unknown-hands',
    'Whose work made your day easier, though you do not know their name?',
  ],
  [
    'prompt-faithful-object',
    'Praise the most worn-out thing that you own and still use.',
  ],
  [
    'prompt-resignation-letter',
    'Write a polite letter of resignation from a role that you never applied for.',
  ],
  [
    'prompt-back-of-the-cupboard',
    'Choose something that you keep but never use. Tell its story, then see whether you still need the thing.',
  ],
  [
    'reflection-drawing-a-line',
    'Write the words that you will use the next time you are asked.',
    3,
  ],
  [
    'reflection-following-the-thread',
    'Name one thing that you enjoyed today, however slight.',
    0,
  ],
  [
    'sign-taurus-heels',
    'Where have you dug in your heels? Describe the ground that you are holding.',
  ],
  [
    'sign-gemini-questions',
    'List five questions that you would love to have answered, from the tiny to the vast.',
  ],
  [
    'sign-cancer-home',
    'How would you know that you were home with your eyes shut?',
  ],
  [
    'sign-sagittarius-postcard',
    'Send yourself a postcard from somewhere that you have always wanted to go.',
  ],
];
