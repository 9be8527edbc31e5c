import type { Prompt } from '@/types/inspiration';
import type { PhaseName } from '@/types/sky';
import { PHASE_NAMES } from '@/types/sky';

type Outline = [title: string, ...steps: string[]];

const OUTLINES: Record<PhaseName, Record<`reflection-${string}`, Outline>> = {
  New: {
    'reflection-one-intention': [
      'One intention',
      'Write down everything you want from the coming month, quickly and in any order.',
      'Read it back. Which one would you be sorriest to leave out?',
      'Why does that one matter at this point in your life?',
      'Put it in a single sentence that begins “This month I mean to”.',
    ],
    'reflection-taking-bearings': [
      'Taking bearings in the dark',
      'Give a line each to where things stand at home, in your work and with the people you love.',
      'If you changed nothing, where would you be drifting?',
      'Where would you rather be heading, even by a few degrees?',
      'Name a landmark that would tell you, by the Full Moon, that you had turned.',
    ],
  },
  'Waxing Crescent': {
    'reflection-smallest-step': [
      'The smallest step',
      'Name the thing that you keep meaning to begin.',
      'What is the very first thing your hands would do?',
      'Shrink that until it would be silly to refuse. What is left?',
      'Give it a day, a time and a place.',
    ],
    'reflection-doubt-to-tea': [
      'Having doubt round for tea',
      'What does your doubt say when you start something new? Quote it exactly.',
      'What is it trying to spare you?',
      'Remind it of a time when you went ahead anyway.',
      'See it to the door, and tell it what you are going to try.',
    ],
  },
  'First Quarter': {
    'reflection-two-roads': [
      'Two roads',
      'Set out a choice you face as two plain options.',
      'You took the first. Describe a weekday six months on.',
      'You took the second. Describe the same day.',
      'Which was easier to write, and what would you miss from the other?',
      'Say which way you lean, and the date by which you will choose.',
    ],
    'reflection-drawing-a-line': [
      'Drawing a line',
      'Where are you giving more time or patience than you meant to?',
      'What goes without as a result?',
      'How much could you give gladly?',
      'Write the words you’ll use the next time you’re asked.',
    ],
  },
  'Waxing Gibbous': {
    'reflection-on-the-workbench': [
      'On the workbench',
      'Choose one thing in progress and describe it just as it stands.',
      'Which part already pleases you?',
      'Run your hand over it. Where does it still catch?',
      'If you had one more hour for it, how would you spend that hour?',
    ],
    'reflection-tuning-a-day': [
      'Tuning an ordinary day',
      'Walk through yesterday in five or six lines, from waking to lights out.',
      'Which stretch ran smoothly, and what made that possible?',
      'At what point did the day slip out of tune?',
      'Pick one thing to move, shorten or swap tomorrow, as an experiment.',
    ],
  },
  Full: {
    'reflection-halfway-round': [
      'Halfway round',
      'What were you hoping for two weeks ago, when the Moon was dark?',
      'What has actually happened since? Keep to the facts.',
      'What arrived that you never thought to ask for?',
      'Give yourself credit for one thing, with no “but” after it.',
      'Does the hope still fit, or would you word it differently now?',
    ],
    'reflection-in-full-light': [
      'A moment in full light',
      'Choose a recent moment that stays with you. What would a camera have recorded?',
      'What did you feel that the camera would have missed?',
      'What did you take it all to mean?',
      'What else could it have meant?',
    ],
  },
  'Waning Gibbous': {
    'reflection-following-the-thread': [
      'Following a good thing home',
      'Name one thing you enjoyed today, however small.',
      'Trace it back. Whose hands did it pass through on its way to you?',
      'What piece of luck was needed as well?',
      'Choose one person along that thread and write what you would say to them.',
    ],
    'reflection-passing-it-on': [
      'Passing it on',
      'Remember a time when someone helped you and did not have to.',
      'What might it have cost them?',
      'What is different in your life because they did?',
      'Who stands now where you stood then, and what could you offer?',
    ],
  },
  'Last Quarter': {
    'reflection-setting-it-down': [
      'Setting it down',
      'What have you been carrying for longer than you meant to?',
      'When did you pick it up, and what was it for?',
      'Is there a part of it that you want to keep?',
      'Write a few words of farewell to the rest.',
      'What would you do with both hands free?',
    ],
    'reflection-loose-ends': [
      'Loose ends',
      'List the unanswered messages, half-read books and unfinished jobs that tug at you.',
      'Which one could you tie off in a quarter of an hour?',
      'Which will you never finish? Declare them closed.',
      'Does anyone need to be told, and how will you put it?',
    ],
  },
  'Waning Crescent': {
    'reflection-closing-the-month': [
      'Closing the month',
      'Which three moments from this cycle would you like to remember?',
      'What took the most out of you?',
      'What gave something back?',
      'Give the month a title, and let it be over.',
    ],
    'reflection-lamps-out': [
      'Putting out the lamps',
      'Describe where you are sitting or lying, and what is taking your weight.',
      'Picture your mind as a house at night. Which rooms still have a light on?',
      'Go to each in turn, and write one line that lets you leave it for now.',
      'Keep one small lamp burning. What is it for?',
    ],
  },
};

export const REFLECTIONS: readonly Prompt[] = PHASE_NAMES.flatMap((phaseName) =>
  Object.entries(OUTLINES[phaseName]).map(([id, [text, ...steps]]) => ({
    id,
    kind: 'reflection',
    phaseName,
    sign: null,
    text,
    steps,
  })),
);
