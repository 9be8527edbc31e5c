import type { ReactElement } from 'react';
import { useState } from 'react';

import { changeSettings } from '@/actions/preferences.actions';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { zoneLabel } from '@/helpers/time/zones';
import { useLocation } from '@/hooks/usePreferences';

import { LocationSheet } from './LocationSheet';

export const LocationSection = (): ReactElement => {
  const location = useLocation();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <Section title="Location">
      <Row
        icon="map-marker-outline"
        label={location?.name ?? 'Set location'}
        detail={location ? zoneLabel(location.tz) : 'For rise and set times'}
        onPress={() => setChoosing(true)}
      />
      {location && (
        <Button
          kind="link"
          label="Remove location"
          className="self-start"
          onPress={() => changeSettings({ location: null })}
        />
      )}
      {isChoosing && <LocationSheet onClose={() => setChoosing(false)} />}
    </Section>
  );
};
