import type { ReactElement } from 'react';

import { Heading } from '@/components/Heading';
import { EventGlyph } from '@/components/sky/EventGlyph';
import { fromEvent } from '@/helpers/inspiration/carriables';
import { eventQuestion } from '@/helpers/inspiration/eventQuestion';
import { instantOf } from '@/helpers/journal/entries';
import { eventsBetween } from '@/helpers/sky/events';
import { eventNote, eventTime } from '@/helpers/sky/eventText';
import { DAY, dayOf } from '@/helpers/time/wallTime';
import { useHour12, useLocation } from '@/hooks/usePreferences';
import { useSignCard } from '@/hooks/useSignCard';
import type { Moment } from '@/types/entry';

import { Idea } from './Idea';
import { PromptIdea } from './PromptIdea';

const BEHIND = 7 * DAY;
const AHEAD = 31 * DAY;

interface SkyIdeasProps {
  moment: Moment;
}

export const SkyIdeas = ({ moment }: SkyIdeasProps): ReactElement => {
  const hour12 = useHour12();
  const location = useLocation();
  const card = useSignCard(moment.moonSign, dayOf(moment.entryAt));
  const instant = instantOf(moment);
  return (
    <>
      <Heading className="pt-1">{card.heading}</Heading>
      <PromptIdea prompt={card.prompt} note={card.line} />
      <Heading className="pt-2">Around this date</Heading>
      {eventsBetween(instant - BEHIND, instant + AHEAD).map((event) => (
        <Idea
          key={event.id}
          carried={fromEvent(event, hour12)}
          glyph={<EventGlyph event={event} size={24} />}
          text={event.name}
          question={eventQuestion(event)}
          notes={[eventTime(event, hour12), eventNote(event, location)]}
        />
      ))}
    </>
  );
};
