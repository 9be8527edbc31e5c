import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { Platform, TextInput, View } from 'react-native';

import { useIsCovered } from '@/hooks/useVisibility';
import { colors } from '@/theme/colors';

import type { IconName } from './Icon';
import { Icon } from './Icon';

export const FIELD_COLORS: TextInputProps = {
  placeholderTextColor: colors.muted,
  cursorColor: colors.link,
  // iOS colours its caret by this, which Android would paint solid behind the text.
  selectionColor: Platform.select({ ios: colors.link }),
  keyboardAppearance: 'dark',
};

interface TextFieldProps extends TextInputProps {
  /** The field's name, and its placeholder unless one is given. */
  label: string;
  icon?: IconName;
}

export const TextField = ({
  label,
  icon,
  ...rest
}: TextFieldProps): ReactElement => (
  <View className="justify-center">
    <TextInput
      aria-label={label}
      placeholder={label}
      {...FIELD_COLORS}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      readOnly={useIsCovered()}
      className={`min-h-11 rounded-lg border border-line bg-field py-2 pr-3 text-[1rem] text-ink ${icon ? 'pl-11' : 'pl-3'}`}
      {...rest}
    />
    {icon && (
      <View className="pointer-events-none absolute left-3">
        <Icon name={icon} />
      </View>
    )}
  </View>
);
