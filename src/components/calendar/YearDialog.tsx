import type { ReactElement } from 'react';
import { useState } from 'react';

import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { FIRST_YEAR, isSupportedDay, LAST_YEAR } from '@/helpers/time/wallTime';

interface YearDialogProps {
  onChoose: (year: string) => void;
  onClose: () => void;
}

export const YearDialog = ({
  onChoose,
  onClose,
}: YearDialogProps): ReactElement => {
  const [year, setYear] = useState('');
  const [isRefused, setRefused] = useState(false);
  const go = (): void => {
    if (!isSupportedDay(`${year}-01-01`)) return setRefused(true);
    onChoose(year);
    onClose();
  };
  return (
    <Dialog
      title="Go to a year"
      onClose={onClose}
      actions={[
        { label: 'Cancel', kind: 'plain', onPress: onClose },
        { label: 'Go', onPress: go },
      ]}
    >
      <TextField
        label="Year"
        inputMode="numeric"
        onChangeText={(text) => setYear(text.trim())}
        onSubmitEditing={go}
      />
      {isRefused && (
        <Notice message={`Enter a year from ${FIRST_YEAR} to ${LAST_YEAR}.`} />
      )}
    </Dialog>
  );
};
