import { NativeModules } from 'react-native';

const dialog = {
  open: () => new Promise(() => undefined),
  dismiss: async () => true,
};

Object.assign(NativeModules, {
  RNCDatePicker: dialog,
  RNCTimePicker: dialog,
  RNCMaterialDatePicker: dialog,
  RNCMaterialTimePicker: dialog,
});
