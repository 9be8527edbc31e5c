import type { Emotion } from '@/types/entry';

type SampleText = [title: string, body: string, ...emotions: Emotion[]];

/** An invented diary: three entries for each phase, in cycle order. */
export const SAMPLE_TEXTS: readonly (readonly SampleText[])[] = [
  [
    [
      'What I want from this month',
      'Finish the table. Walk home twice a week. Answer letters while they are still warm.',
      'hope',
    ],
    [
      'Dark sky',
      'No Moon, so the stars had the allotments to themselves. I would like fewer evenings spent scrolling and more spent like that.',
      'hope',
      'calm',
    ],
    [
      'A short list',
      'One swim a week, one proper meal with friends, and nothing new until the old things are done.',
      'curiosity',
      'hope',
    ],
  ],
  [
    [
      'Early frost',
      'Up before the alarm. Ten quiet minutes with the window open, and the whole day went better for it.',
      'gratitude',
    ],
    [
      'First lesson',
      'I was the worst in the room and enjoyed it more than anything else this week. My hands still smell of clay.',
      'curiosity',
      'joy',
    ],
    [
      '',
      'Sent the message I had been drafting since Sunday. It took forty seconds.',
      'hope',
      'anxiety',
    ],
  ],
  [
    [
      'Halfway',
      'Said no to the second project. It felt worse for an hour and then much better.',
      'anxiety',
      'calm',
    ],
    [
      'The estimate',
      'The roof will cost twice what I had put by. Made tea, did the sums again, got the same answer.',
      'anxiety',
      'tiredness',
    ],
    [
      'Crossed wires',
      'Snapped in the meeting over something small. The real thing is that nobody asked me first.',
      'anger',
    ],
  ],
  [
    [
      'The long way home',
      'Walked home along the river after the rain. The Moon was already high over the bridge.',
      'calm',
      'hope',
    ],
    [
      'Sanding, again',
      'Two hours on one corner of the table, with the radio on. I did not look at the clock once.',
      'calm',
    ],
    [
      'Bread',
      'Third try, and the first that rose. Less kneading and more waiting, which may apply elsewhere.',
      'calm',
      'joy',
    ],
  ],
  [
    [
      'Too bright to sleep',
      'Gave up at one and sat on the back step. The rain had stopped and every puddle had a Moon in it.',
      'tiredness',
      'curiosity',
    ],
    [
      'Café on the corner',
      'Everyone came, even the ones who never come. We stayed until they stacked the chairs around us.',
      'joy',
      'love',
    ],
    [
      'Night swim',
      'Cold enough to shout. Drove back with the heater on and wet hair, singing.',
      'joy',
    ],
  ],
  [
    [
      'Soup on the doorstep',
      'The neighbour heard me coughing through the wall and left a jar, still hot.',
      'gratitude',
      'love',
    ],
    [
      'Old photographs',
      'Found the box from the old flat. How young we all were, and how tired we thought we felt.',
      'love',
      'sadness',
    ],
    [
      '',
      'An ordinary day with nothing wrong in it. Writing that down so that I remember they exist.',
      'gratitude',
    ],
  ],
  [
    [
      'Clearing out',
      'Three boxes to the charity shop. Kept the chipped blue jug.',
    ],
    [
      'The last rehearsal',
      'The choir is folding after eleven years. We sang the easy one at the end, badly, because of the crying.',
      'sadness',
      'gratitude',
    ],
    [
      'Unsubscribed',
      'Left two group chats and a committee. The phone is so quiet that I keep checking it works.',
      'calm',
    ],
  ],
  [
    [
      'Nothing much',
      'Slept until nine. Read half a novel under a blanket while the rain came sideways.',
      'tiredness',
      'calm',
    ],
    [
      'Before dawn',
      'A thin old Moon over the station, with the rest of the disc just showing. Nearly missed the train looking at it.',
      'curiosity',
    ],
    [
      'Low battery',
      'Cancelled dinner and felt only relief. Bath, toast, bed.',
      'tiredness',
    ],
  ],
];
