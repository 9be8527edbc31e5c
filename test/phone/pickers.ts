import { NativeModules } from 'react-native';

import { pickerDialog } from '../support/pickerDialog';

Object.assign(NativeModules, {
  RNCDatePicker: pickerDialog,
  RNCTimePicker: pickerDialog,
  RNCMaterialDatePicker: pickerDialog,
  RNCMaterialTimePicker: pickerDialog,
});

beforeEach(pickerDialog.reset);
