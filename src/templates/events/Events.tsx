import type { ReactElement } from 'react';

import { goBack } from '@/actions/navigation.actions';
import { Heading } from '@/components/Heading';
import { ScrollScreen } from '@/components/ScrollScreen';
import { eventsOfYearAhead } from '@/helpers/sky/events';
import { useNow } from '@/hooks/useNow';
import { SkyAlertsSection } from '@/templates/settings/SkyAlertsSection';
import { EventRow } from '@/templates/sky/EventRow';

export const Events = (): ReactElement => {
  const now = useNow();
  return (
    <ScrollScreen title="Events" onBack={goBack}>
      <Heading variant="small" tone="muted" className="-mb-2">
        The year ahead
      </Heading>
      {eventsOfYearAhead(now).map((event) => (
        <EventRow key={event.id} event={event} datePattern="ddd D MMM YYYY" />
      ))}
      <SkyAlertsSection />
    </ScrollScreen>
  );
};
