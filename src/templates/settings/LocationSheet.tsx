import type { ReactElement } from 'react';
import { useState } from 'react';

import { chooseCity, locateDevice } from '@/actions/location.actions';
import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';

import { CitySearch } from './CitySearch';

interface LocationSheetProps {
  onClose: () => void;
}

export const LocationSheet = ({
  onClose,
}: LocationSheetProps): ReactElement => {
  const [isLocating, setLocating] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  const locate = async (): Promise<void> => {
    setLocating(true);
    const reason = await locateDevice();
    setLocating(false);
    setProblem(reason);
    if (!reason) onClose();
  };

  return (
    <Sheet tall title="Location" onClose={onClose}>
      <Column className="gap-3 px-4 pb-4">
        <Button
          kind="plain"
          icon="crosshairs-gps"
          label={isLocating ? 'Finding your position…' : 'Use my location'}
          disabled={isLocating}
          onPress={locate}
        />
        {problem && !isLocating && <Notice message={problem} />}
        <CitySearch onChoose={(city) => chooseCity(city).then(onClose)} />
      </Column>
    </Sheet>
  );
};
