import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EventGlyph } from '@/components/sky/EventGlyph';
import { eventNote, eventWhen } from '@/helpers/sky/eventText';
import { hasOtherClock } from '@/helpers/sky/location';
import { zoneLabel } from '@/helpers/time/zones';
import { usePhoneZone } from '@/hooks/usePhoneZone';
import { useHour12, useLocation } from '@/hooks/usePreferences';
import type { SkyEvent } from '@/types/sky';

import { WriteAbout } from './WriteAbout';

interface EventRowProps {
  event: SkyEvent;
  datePattern?: string;
  /** Given, the days next to it go by name. */
  today?: string;
  /** Keeps the link clear of a button that floats at the right. */
  hasLinkBelow?: boolean;
}

export const EventRow = ({
  event,
  datePattern = 'ddd D MMM',
  today,
  hasLinkBelow,
}: EventRowProps): ReactElement => {
  const location = useLocation();
  const zone = usePhoneZone();
  const when = eventWhen(event, useHour12(), datePattern, today);
  // Rise and set times nearby are on the Location's clock.
  const needsZone = location && hasOtherClock(location, zone, event.peak);
  const isLinkBelow = hasLinkBelow || needsZone;
  const note = eventNote(event, location);
  return (
    <View role="group" aria-label={event.name} className="flex-row gap-3">
      <View className="pt-2.5">
        <EventGlyph event={event} size={24} />
      </View>
      <View className="flex-1">
        <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="shrink">
            <AppText>{event.name}</AppText>
            <AppText variant="caption" tone="muted">
              {needsZone ? `${when}, ${zoneLabel(zone)} time` : when}
            </AppText>
          </View>
          {!isLinkBelow && <WriteAbout id={event.id} />}
        </View>
        {note && (
          <AppText variant="caption" tone="muted">
            {note}
          </AppText>
        )}
        {isLinkBelow && (
          <View className="-my-2">
            <WriteAbout id={event.id} />
          </View>
        )}
      </View>
    </View>
  );
};
