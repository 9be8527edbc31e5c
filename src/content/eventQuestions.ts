import type { SkyEventType } from '@/types/sky';

/** Each must suit both hemispheres, before or after the event, seen or unseen. */
export const EVENT_QUESTIONS: Record<SkyEventType, string> = {
  full_moon: 'What in your life has grown too bright to overlook?',
  new_moon: 'What would you like to grow along with this Moon?',
  quarter: 'Half in light and half in shadow: what are you in two minds about?',
  lunar_eclipse:
    'The shadow on the Moon is our own. Where have you noticed your effect on someone else?',
  solar_eclipse:
    'What small, near thing is hiding something much larger from you?',
  meteor_shower:
    'Which moment lasted only seconds and has stayed with you for years?',
  equinox:
    'With day and night nearly equal, what deserves a fairer share of your hours?',
  solstice:
    'The Sun seems to pause before it turns back. What has gone as far as you want it to go?',
};
