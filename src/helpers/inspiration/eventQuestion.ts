import type { EventTopic } from '@/content/eventQuestions';
import { EVENT_QUESTIONS } from '@/content/eventQuestions';
import { DAY } from '@/helpers/time/wallTime';
import type { SkyEvent, SkyEventType } from '@/types/sky';

/** About how many days lie between one event of a topic and the next. */
const DAYS_APART: Record<SkyEventType, number> = {
  new_moon: 29.5306,
  quarter: 29.5306,
  full_moon: 29.5306,
  lunar_eclipse: 173.31,
  solar_eclipse: 173.31,
  meteor_shower: 7,
  equinox: 182.621,
  solstice: 182.621,
};

const topicOf = ({ type, id }: SkyEvent): EventTopic => {
  if (type !== 'quarter') return type;
  return id.startsWith('first') ? 'first_quarter' : 'last_quarter';
};

/** An event always has the same question, and the next of its kind has the next. */
export const eventQuestion = (event: SkyEvent): string => {
  const questions = EVENT_QUESTIONS[topicOf(event)];
  const turn = Math.floor(event.peak / (DAYS_APART[event.type] * DAY));
  return questions[Math.abs(turn) % questions.length];
};
