import type { ReactElement, ReactNode } from 'react';

import { toggleSkyAlert } from '@/actions/reminders.actions';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Section } from '@/components/Section';
import { ANNOUNCED_AT } from '@/helpers/reminders/plan';
import { formatClock } from '@/helpers/time/format';
import { useHour12 } from '@/hooks/usePreferences';
import { usePreferencesStore } from '@/stores/preferences.store';
import type { SkyEventType } from '@/types/sky';
import { SKY_EVENT_TYPES } from '@/types/sky';

import { AlertProblem } from './AlertProblem';

const LABELS: Record<SkyEventType, string> = {
  full_moon: 'Full moons',
  new_moon: 'New moons',
  quarter: 'Quarter moons',
  lunar_eclipse: 'Lunar eclipses',
  solar_eclipse: 'Solar eclipses',
  meteor_shower: 'Meteor showers',
  equinox: 'Equinoxes',
  solstice: 'Solstices',
};

interface SkyAlertsSectionProps {
  /** Other notifications, above those of the sky. */
  children?: ReactNode;
}

export const SkyAlertsSection = ({
  children,
}: SkyAlertsSectionProps): ReactElement => {
  const chosen = usePreferencesStore(({ settings }) => settings.notifyTypes);
  const clock = formatClock(ANNOUNCED_AT, useHour12());
  return (
    <Section title="Notifications">
      <AlertProblem />
      {children}
      <AppText variant="small" tone="muted" className="pt-1.5">
        {`Sky events, at ${clock} and at least three hours ahead`}
      </AppText>
      <ChipRow>
        {SKY_EVENT_TYPES.map((type) => (
          <Chip
            key={type}
            role="switch"
            label={LABELS[type]}
            icon={chosen.includes(type) ? 'bell' : 'bell-off-outline'}
            chosen={chosen.includes(type)}
            onPress={() => toggleSkyAlert(type)}
          />
        ))}
      </ChipRow>
    </Section>
  );
};
