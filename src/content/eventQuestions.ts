import type { SkyEventType } from '@/types/sky';

export type EventTopic =
  Exclude<SkyEventType, 'quarter'> | 'first_quarter' | 'last_quarter';

/** Each must suit both hemispheres, before or after the event, seen or unseen. */
export const EVENT_QUESTIONS: Record<EventTopic, readonly string[]> = {
  new_moon: [
    'What would you like to grow along with this Moon?',
    'The Moon is there, though nobody can see it. What have you begun that doesn’t show yet?',
    'These are the darkest nights of the month. What do you only notice when things go quiet?',
  ],
  first_quarter: [
    'Half in light and half in shadow: what are you in two minds about?',
    'A week into this Moon, what has got going, and what is still on the doorstep?',
    'The Moon shows a straight edge. Where would you like to draw one?',
  ],
  full_moon: [
    'What in your life has grown too bright to overlook?',
    'This Moon is up from dusk to dawn. What would you gladly stay up all night for?',
    'Everyone gets the same Full Moon. Who, far away, would you like to be looking at it too?',
  ],
  last_quarter: [
    'With a week of this Moon to go, what is worth finishing, and what can be left?',
    'This Moon lingers into the morning. What from yesterday is still with you?',
    'Half the light has gone. What would you be happy to have half as much of?',
  ],
  lunar_eclipse: [
    'The shadow on the Moon is our own. Where have you noticed your effect on someone else?',
    'An eclipsed Moon dims but stays in sight. What kept glowing through a dark stretch of yours?',
    'Sun, Earth and Moon fall into line. When did things last line up for you?',
  ],
  solar_eclipse: [
    'What small, near thing is hiding something much larger from you?',
    'People cross the world for a few minutes of shadow. What would you go that far to see?',
    'What is so constant in your days that you would only notice it if it stopped?',
  ],
  meteor_shower: [
    'Which moment lasted only seconds and has stayed with you for years?',
    'Most meteors are no bigger than a grain of sand. What tiny thing lit up your week?',
    'Watching for meteors is mostly waiting. Who would you want beside you in the dark?',
    'The Earth crosses the same trail of dust each year. What comes back to you around now?',
    'What did you wish for as a child, and what became of the wish?',
  ],
  equinox: [
    'With day and night nearly equal, what deserves a fairer share of your hours?',
    'The length of the day is changing at its fastest. What else is changing quickly around you?',
    'What was the first sign, where you live, that the season had turned?',
  ],
  solstice: [
    'The Sun seems to pause before it turns back. What has gone as far as you want it to go?',
    'Where were you at the last solstice, and what would have surprised you about today?',
    'It is the longest day for some and the longest night for others. How would you like to spend yours?',
  ],
};
