import { act, fireEvent, screen } from '@testing-library/react-native';
import moment from 'moment-timezone';
import { Platform } from 'react-native';

import { press, wait } from './app';
import { pickerDialog } from './pickerDialog';
import { zoneSetting } from './zone';

/** The native view of iOS's picker. */
export const iosPicker = (label) =>
  screen.getAllByLabelText(label).find(({ props }) => 'displayIOS' in props);

/** Chooses a wall time, such as `2027-01-22T12:18`, in the platform's own picker. */
export const pick = async (label, wallTime) => {
  const time = moment.tz(wallTime, zoneSetting.name);
  const choice = { timestamp: time.valueOf(), utcOffset: time.utcOffset() };
  const isClosed = screen.queryByRole('button', { name: label });
  if (isClosed) await press(label);
  if (Platform.OS === 'ios') {
    fireEvent(iosPicker(label), 'change', { nativeEvent: choice });
    if (isClosed) await press('Done');
  } else {
    const { options, answer } = pickerDialog.shown;
    const action = 'is24Hour' in options ? 'timeSetAction' : 'dateSetAction';
    await act(async () => answer({ action, ...choice }));
  }
  await wait();
};
