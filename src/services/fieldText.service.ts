import type { TextInput, TextInputProps } from 'react-native';

/** The props that give a field its text. */
export const textProps = (value: string): TextInputProps => ({ value });

/** Brings the field's text up to date, which on a phone its props have done. */
export const showText = (
  _input: TextInput,
  _text: string,
  _takesFocus: boolean,
): void => undefined;
