/** What the sample diary says at the start, the middle and the end of one cycle. */
export interface SampleCycle {
  /** The answers to "One intention", ending with the intention. */
  intention: [string, string, string, string];
  review: string;
  /** The first answers to "Closing the month". */
  closing: string[];
}

export const SAMPLE_CYCLES: readonly SampleCycle[] = [
  {
    intention: [
      'More sleep. The table. Walk home twice a week. Answer letters while they are still warm, and find out what the noise in the boiler is before it finds me.',
      'The table. The rest would be nice, but that is the one I see every time I go for the bike.',
      'It has stood in pieces since spring, and I have started apologising for it when people visit. I want to eat at something I made, with enough room for six.',
      'This month I mean to finish the table.',
    ],
    review:
      'It has legs. One of them is a little shorter than the others, which a beer mat has settled for now. I went out to it on five evenings, and on each of them the hard part was the ten steps from the sofa.\n\nWhat I had not expected is how much I like the sanding. Nobody can reach me, and at the end of an hour something is plainly smoother than it was.',
    closing: [
      'Turning the table the right way up. The fox on the garage roof. Laughing so hard on the bus that we missed the stop.',
      'The week of early meetings, and pretending that I did not mind them.',
    ],
  },
  {
    intention: [
      'Clear the spare room. Cook something that takes all afternoon. Ring Dad, and not only when there is news. Get to the end of one book before starting three.',
      'Ringing Dad. The spare room will be just as full in a month.',
      'He said last time that he had been saving up things to tell me, and then could not remember them. I would like to hear them while they are small.',
      'This month I mean to ring Dad every Sunday.',
    ],
    review:
      'Two Sundays out of two. The first call was six minutes, and he asked twice what was wrong. The second was nearly an hour, mostly about the hedge, and then all at once about the summer he left home, which I had never heard.\n\nI took notes on the back of an envelope. Next time I will ask what he packed.',
    closing: [
      'Dad holding the phone out of the window so that I could hear the owl. The first frost. Soup with too much pepper.',
      'Waiting for the estimate.',
      'Sundays, to my surprise.',
      'The Hedge and Other Stories.',
    ],
  },
  {
    intention: [
      'Swim again. Spend less on lunches. Leave the phone in the kitchen at night. Say yes to one thing that I would usually get out of.',
      'The swimming. I keep the bag packed by the door as if that counted.',
      'It is the only half hour in which I think of nothing, and this has been a year of thinking about everything.',
      'This month I mean to swim on Tuesdays, whatever the weather.',
    ],
    review:
      'One Tuesday and one Thursday, which I am counting. Twelve lengths the first time, with a long pretence of fixing my goggles. Twenty the second.\n\nThe woman on the desk said “back again”, and I was pleased about it all the way home.',
    closing: [
      'Steam coming off the outdoor pool. A letter with a real stamp. The evening the power went and we all stood in the street.',
    ],
  },
];
