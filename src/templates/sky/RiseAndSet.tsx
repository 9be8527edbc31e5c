import type { ReactElement } from 'react';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Timeline } from '@/components/sky/Timeline';
import { hasOtherClock } from '@/helpers/sky/location';
import { skyDayAt } from '@/helpers/sky/riseSet';
import { formatDay } from '@/helpers/time/format';
import { dayOf } from '@/helpers/time/wallTime';
import { zoneLabel, zoneTime } from '@/helpers/time/zones';
import { useNow } from '@/hooks/useNow';
import { usePhoneZone } from '@/hooks/usePhoneZone';
import { useLocation } from '@/hooks/usePreferences';
import { LocationSheet } from '@/templates/settings/LocationSheet';
import type { Location } from '@/types/preferences';

interface RiseAndSetProps {
  /** Without it, the Location's own today. */
  day?: string;
}

interface TimesProps extends RiseAndSetProps {
  location: Location;
}

const Times = ({ location, ...props }: TimesProps): ReactElement => {
  const now = useNow();
  const phoneZone = usePhoneZone();
  const { tz } = location;
  const day = props.day ?? dayOf(zoneTime(now, tz));
  const skyDay = useMemo(() => skyDayAt(location, day), [location, day]);
  const isElsewhere = [skyDay.start, skyDay.end].some((instant) =>
    hasOtherClock(location, phoneZone, instant),
  );
  return (
    <View className="gap-1.5 py-2">
      {isElsewhere && (
        <AppText variant="caption" tone="muted">
          {`Rise and set on ${formatDay(day, 'ddd D MMM')}, in ${zoneLabel(tz)} time`}
        </AppText>
      )}
      <Timeline skyDay={skyDay} tz={tz} now={now} />
    </View>
  );
};

export const RiseAndSet = ({ day }: RiseAndSetProps): ReactElement => {
  const location = useLocation();
  const [isChoosing, setChoosing] = useState(false);
  // The zone data and the searches wait until the rest of the screen is drawn.
  const isDue = useDeferredValue(true, false);
  return (
    <View className="rounded-lg border border-line px-4 py-1">
      {location && (
        <View className="min-h-24">
          {isDue && <Times location={location} day={day} />}
        </View>
      )}
      {!location && (
        <Row
          icon="map-marker-outline"
          label="Set location"
          detail="See when the Sun and Moon rise and set."
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && <LocationSheet onClose={() => setChoosing(false)} />}
    </View>
  );
};
