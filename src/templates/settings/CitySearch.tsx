import type { ReactElement } from 'react';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Loading } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { TextField } from '@/components/TextField';
import type { City } from '@/helpers/sky/cities';
import { searchCities } from '@/helpers/sky/cities';
import { loadCities } from '@/services/cities.service';
import { logError } from '@/services/log.service';

interface CitySearchProps {
  onChoose: (city: City) => void;
}

export const CitySearch = ({ onChoose }: CitySearchProps): ReactElement => {
  const [cities, setCities] = useState<City[] | null>(null);
  const [hasFailed, setFailed] = useState(false);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const found = useMemo(
    () => searchCities(cities ?? [], query),
    [cities, query],
  );

  useEffect(() => {
    loadCities().then(setCities, (error) => {
      logError('cities.load', error);
      setFailed(true);
    });
  }, []);

  if (hasFailed)
    return (
      <Notice message="The list of cities could not be opened. Close this and try again." />
    );
  return (
    <>
      <TextField
        label="Search for a city"
        icon="magnify"
        value={typed}
        onChangeText={setTyped}
      />
      {query && !cities ? <Loading label="Opening the list of cities" /> : null}
      {query && cities && !found.length ? (
        <AppText variant="small" tone="soft">
          No city by that name. Try the nearest large town.
        </AppText>
      ) : null}
      <View>
        {found.map((city, index) => (
          <Row
            key={index}
            label={city.name}
            detail={city.area}
            onPress={() => onChoose(city)}
          />
        ))}
      </View>
      <AppText variant="caption" tone="muted">
        The list is on this device. Cities from GeoNames, CC BY 4.0.
      </AppText>
    </>
  );
};
