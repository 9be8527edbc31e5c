import type { Prompt } from '@/types/inspiration';
import type { PhaseName } from '@/types/sky';
import { PHASE_NAMES } from '@/types/sky';

// The themes, in order: intend, begin, decide, refine, see, thank, release, rest.
const TEXTS: Record<PhaseName, Record<`prompt-${string}`, string>> = {
  New: {
    'prompt-intention':
      'What is your intention for this cycle? One sentence is enough.',
    'prompt-make-room':
      'What would you like to make room for between now and the next New Moon?',
    'prompt-one-word':
      'Choose one word for the month ahead. What would it look like on an ordinary Tuesday?',
    'prompt-unspoken-wish': 'Write down a wish you haven’t said out loud yet.',
    'prompt-glad-i-did':
      'Finish the sentence: “Four weeks from now, I’ll be glad I…”',
    'prompt-more-and-less':
      'Make two short lists: more of this, and less of that.',
    'prompt-nobody-to-tell':
      'What would you still want to do if you could never tell anyone about it?',
    'prompt-note-for-full-moon':
      'Leave yourself a note to read at the Full Moon. What should you be reminded of?',
    'prompt-morning-ahead':
      'Describe a morning you’d like to have this month, from the first sound you hear.',
    'prompt-know-better':
      'Who would you like to know a little better, and what would you ask them first?',
    'prompt-envy-as-a-map':
      'Think of someone you envied lately. Which part of their life, exactly, would you like in yours?',
    'prompt-small-promise':
      'Make yourself a promise small enough to keep on your busiest day.',
    'prompt-leave-unchanged':
      'What is already right in your life, and how do you mean to protect it?',
    'prompt-question-to-carry':
      'Set yourself a question instead of a goal. What would you like to find out this month?',
  },
  'Waxing Crescent': {
    'prompt-ten-minutes':
      'What could you start in ten minutes, using only what is already in the house?',
    'prompt-last-a-beginner':
      'Tell the story of the last time you were a complete beginner.',
    'prompt-permission-slip':
      'Write yourself a permission slip to do one thing badly. Sign and date it.',
    'prompt-first-shoots':
      'List three small signs that something is under way, even if nobody else could spot them.',
    'prompt-opening-message':
      'Draft the message that would set things moving. You don’t have to send it today.',
    'prompt-as-soon-as':
      'Finish the sentence: “I will start as soon as…” Then argue with it.',
    'prompt-by-the-door':
      'What could you lay out before bed to make tomorrow’s first step easier?',
    'prompt-how-we-met':
      'How did one of your closest friendships begin? Who spoke first?',
    'prompt-keep-looking-up':
      'What do you keep reading about and have never tried?',
    'prompt-seedling':
      'Which idea of yours is too young for other people’s opinions? Give it some space here.',
    'prompt-first-time-this-week':
      'What did you taste, hear or try for the first time this week?',
    'prompt-opening-lines':
      'If a new chapter of your life began today, what would its opening lines be?',
    'prompt-pick-it-up-again':
      'Name something you used to love doing. Where would you pick it up again?',
  },
  'First Quarter': {
    'prompt-coin-in-the-air':
      'Imagine tossing a coin over a choice you face. While it is in the air, which side are you hoping for?',
    'prompt-price-of-yes':
      'Take your most recent yes. What did it quietly say no to?',
    'prompt-kind-refusal':
      'Write a kind refusal in two sentences, without the word “sorry”.',
    'prompt-size-of-the-obstacle':
      'Describe what is in your way as if it were a piece of furniture. Do you move it, climb it or go round?',
    'prompt-only-one-thing':
      'If only one thing gets done this week, which should it be, and why that one?',
    'prompt-already-know':
      'Finish the sentence: “If I’m honest, I’ve already decided to…”',
    'prompt-two-voices':
      'Let your cautious side and your bold side talk it over, a line each.',
    'prompt-way-back':
      'List the choices that are waiting on you. Mark each one that you could undo later.',
    'prompt-chose-well':
      'Think of a hard choice you’re glad you made. What did you have to go on at the time?',
    'prompt-whose-should':
      'Catch one “I should” from today. Whose voice is it in, and do you agree?',
    'prompt-decided-by-waiting':
      'What is being settled for you while you wait?',
    'prompt-worth-the-trouble':
      'What has turned out harder than you expected, and is still worth the trouble?',
    'prompt-missing-fact':
      'What one fact would make up your mind, and who could you ask?',
  },
  'Waxing Gibbous': {
    'prompt-take-one-thing-out':
      'Look at something you are making or planning. What would be better left out?',
    'prompt-easier-than-before':
      'What can you do easily now that took all your attention a year ago?',
    'prompt-daily-snag':
      'Find the snag in your day: the sticking drawer, the lost keys, the rushed half hour. What would smooth it?',
    'prompt-good-enough':
      'Finish the sentence, in terms that anyone could check: “It will be good enough when…”',
    'prompt-second-take':
      'Replay a recent conversation and rewrite just one of your lines.',
    'prompt-hidden-detail':
      'Which detail do you take care over although hardly anyone notices?',
    'prompt-stung-and-helped':
      'Write about a piece of criticism that stung at first and proved useful later.',
    'prompt-recipe-for-a-day':
      'Write the recipe for your best recent day, with quantities. What would you adjust next time?',
    'prompt-cannot-be-hurried':
      'What in your life cannot be hurried, and how are you spending the wait?',
    'prompt-thirty-ten-three':
      'Say what you are working towards in thirty words, then in ten, then in three.',
    'prompt-skilled-hands':
      'Describe someone you have watched doing a job really well. What could you borrow from them?',
    'prompt-long-middle':
      'What keeps you going through the middle of things, once the novelty has worn off?',
    'prompt-worth-mending':
      'List three things that you would rather mend than replace. They need not be objects.',
  },
  Full: {
    'prompt-plain-now':
      'What is plain to you now that you could not see two weeks ago?',
    'prompt-nearest-window':
      'Spend a minute at the nearest window, then set down exactly what is out there.',
    'prompt-strangers-guess':
      'From your last seven days alone, what would a stranger say you care about?',
    'prompt-portrait':
      'Write a portrait of someone you see most days, as though you had only just met.',
    'prompt-full-size-feeling':
      'Which feeling is taking up the most room? Let it speak for a paragraph, uninterrupted.',
    'prompt-not-to-notice':
      'Finish the sentence: “I’ve been trying not to notice that…”',
    'prompt-done-list':
      'List what you have done since the New Moon, including everything that was never on a list.',
    'prompt-far-side':
      'The Moon always shows us the same face. What is on your far side?',
    'prompt-other-chair':
      'Tell a recent disagreement from the other person’s chair, so fairly that they would nod.',
    'prompt-most-yourself':
      'When did you feel most like yourself this month? Put in the place, the hour and the company.',
    'prompt-untaken-photograph': 'Describe the photo you didn’t take today.',
    'prompt-once-wished-for':
      'Which ordinary part of your life was once only a wish?',
    'prompt-keeps-turning-up':
      'What keeps turning up in your thoughts and your talk lately? Write down each sighting.',
  },
  'Waning Gibbous': {
    'prompt-late-thank-you':
      'Write a thank-you letter that is years late. Begin with what they did.',
    'prompt-unknown-hands':
      'Whose work made your day easier, though you don’t know their name?',
    'prompt-faithful-object':
      'Praise the most worn-out thing you own and still use.',
    'prompt-who-showed-you':
      'Pick something you do without thinking, such as tying a knot or cooking rice. Who showed you how?',
    'prompt-five-free-things':
      'List five good things from this week that cost nothing.',
    'prompt-meal-to-remember':
      'Describe a meal that someone made for you, down to the plate it came on.',
    'prompt-glad-it-fell-through': 'Which plan are you glad fell through?',
    'prompt-without-you':
      'Think of one person and finish the sentence: “Without you, I would never have…”',
    'prompt-earlier-self':
      'What did an earlier you put up with, save or learn that you are enjoying now?',
    'prompt-enough-to-share':
      'What do you have plenty of, and who might be glad of some?',
    'prompt-last-good-laugh':
      'Who last made you laugh properly? Get the story down before it fades.',
    'prompt-place-that-welcomes':
      'Write a few lines of thanks to a place: a bench, a kitchen, a stretch of road.',
    'prompt-words-you-kept':
      'What is the kindest thing anyone has said to you in passing? Do they know that you kept it?',
  },
  'Last Quarter': {
    'prompt-never-do-list':
      'Which task have you copied from list to list for months? Imagine crossing it off, undone.',
    'prompt-resignation-letter':
      'Write a polite letter of resignation from a role you never applied for.',
    'prompt-back-of-the-cupboard':
      'Choose something you keep but never use. Tell its story, then see if you still need it.',
    'prompt-used-to-believe':
      'Finish the sentence: “I used to be sure that…, and these days…”',
    'prompt-last-word':
      'Which argument are you still having in your head? Have the last word here.',
    'prompt-mine-and-not-mine':
      'Sort what is on your mind into two lists: mine to do, and out of my hands.',
    'prompt-old-label':
      'What do people still say about you that stopped being true some time ago?',
    'prompt-friends-mistake':
      'Describe a mistake of yours as though a dear friend had made it. What would you tell them?',
    'prompt-do-not-miss': 'What did you dread giving up and now hardly miss?',
    'prompt-proper-goodbye':
      'Say a proper goodbye to something that ended without one.',
    'prompt-house-rule':
      'Which of your private rules has outlived its reason? Repeal it in writing.',
    'prompt-one-bag':
      'Pack one small bag for next month. What goes in, and what stays on the platform?',
    'prompt-their-own-way':
      'What could you hand over if you let someone else do it their own way?',
  },
  'Waning Crescent': {
    'prompt-can-wait':
      'List everything that can wait until morning, and leave it on this page.',
    'prompt-farthest-sound':
      'Keep still and listen. Write down the nearest sound, the farthest, and one in between.',
    'prompt-empty-afternoon':
      'You have a free afternoon and nobody knows it. Where does it take you?',
    'prompt-best-sleep':
      'Where have you slept best in your life? Describe the bed, the air and the light.',
    'prompt-enough-for-today':
      'Finish the sentence, and stop there if you like: “It was enough, today, to…”',
    'prompt-true-rest':
      'Which of your breaks leave you rested, and which only pass the time?',
    'prompt-out-of-office':
      'Write an out-of-office reply for your whole life. Say where you have gone and what not to forward.',
    'prompt-easy-silence':
      'Who can you sit with and say nothing? Remember one such time.',
    'prompt-fallow-field':
      'Farmers leave a field fallow on purpose. Which corner of your life could have a season off?',
    'prompt-childhood-hideaway':
      'Where did you go as a child when you wanted to be left in peace?',
    'prompt-within-reach':
      'Make an inventory of the comforts within arm’s reach.',
    'prompt-month-as-weather':
      'Give the past month as a weather report, ending with conditions right now.',
    'prompt-looked-after':
      'If someone offered to look after you for a day, what would you dare to ask for?',
  },
};

export const PHASE_PROMPTS: readonly Prompt[] = PHASE_NAMES.flatMap(
  (phaseName) =>
    Object.entries(TEXTS[phaseName]).map(([id, text]) => ({
      id,
      kind: 'phase_prompt',
      phaseName,
      sign: null,
      text,
    })),
);
