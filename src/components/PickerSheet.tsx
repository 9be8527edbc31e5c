import type { IOSNativeProps } from '@react-native-community/datetimepicker';
import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useState } from 'react';

import { Button } from './Button';
import { Column } from './Column';
import { Sheet } from './Sheet';

interface PickerSheetProps extends Pick<
  IOSNativeProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate'
> {
  label: string;
  onChoose: (date: Date) => void;
  onClose: () => void;
}

/** iOS's picker cannot be empty, so a first value is chosen here and counts only on Done. */
export const PickerSheet = ({
  label,
  value,
  onChoose,
  onClose,
  ...options
}: PickerSheetProps): ReactElement => {
  const [date, setDate] = useState(value);
  const done = (): void => {
    onClose();
    onChoose(date);
  };
  return (
    <Sheet title={label} onClose={onClose}>
      <Column className="gap-3 px-4 pb-4">
        <DateTimePicker
          {...options}
          value={date}
          onValueChange={(_event, next) => setDate(next)}
          accessibilityLabel={label}
          display="spinner"
          themeVariant="dark"
          style={{ alignSelf: 'center' }}
        />
        <Button label="Done" onPress={done} />
      </Column>
    </Sheet>
  );
};
