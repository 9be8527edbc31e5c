import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { PickerProps } from './Picker';
import { Picker } from './Picker';

/** A labelled date or time, chosen with the platform's own picker. */
export const PickerField = (props: PickerProps): ReactElement => (
  <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1">
    <AppText aria-hidden>{props.label}</AppText>
    <Picker {...props} />
  </View>
);
