import type { ReactElement } from 'react';

import { goBack } from '@/actions/navigation.actions';
import { Heading } from '@/components/Heading';
import { Page } from '@/components/Page';
import { eventsBetween } from '@/helpers/sky/events';
import { DAY, phoneDay, phoneInstant } from '@/helpers/time/wallTime';
import { useNow } from '@/hooks/useNow';
import { SkyAlertsSection } from '@/templates/settings/SkyAlertsSection';
import { EventRow } from '@/templates/sky/EventRow';

const LISTED = [
  'lunar_eclipse',
  'solar_eclipse',
  'meteor_shower',
  'equinox',
  'solstice',
] as const;

export const Events = (): ReactElement => {
  const today = phoneInstant(phoneDay(useNow()));
  return (
    <Page title="Events" onBack={goBack}>
      <SkyAlertsSection />
      <Heading variant="small" tone="muted" className="-mb-2">
        The year ahead
      </Heading>
      {eventsBetween(today, today + 365 * DAY, LISTED).map((event) => (
        <EventRow key={event.id} event={event} datePattern="ddd D MMM YYYY" />
      ))}
    </Page>
  );
};
