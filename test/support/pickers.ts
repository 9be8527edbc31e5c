import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { press, wait } from './app';

/** Chooses a wall time, such as `2027-01-22T12:18`, in the platform's own picker. */
export const pick = async (label, wallTime) => {
  const date = new Date(wallTime);
  const open = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(() => undefined);
  if (screen.queryByRole('button', { name: label })) await press(label);
  if (Platform.OS === 'ios')
    fireEvent(screen.getByLabelText(label), 'valueChange', {}, date);
  else await act(async () => open.mock.lastCall[0].onValueChange({}, date));
  await wait();
};
