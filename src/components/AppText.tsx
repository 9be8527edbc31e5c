import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native';

const VARIANTS = {
  title: 'text-xl font-medium',
  label: 'text-base font-medium',
  entry: 'text-entry',
  body: 'text-base',
  action: 'text-sm font-medium',
  small: 'text-sm',
  caption: 'text-xs',
} as const;

const TONES = {
  ink: 'text-ink',
  soft: 'text-soft',
  muted: 'text-muted',
  link: 'text-link',
  warning: 'text-warning',
  quote: 'text-quote',
} as const;

export type Tone = keyof typeof TONES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export const AppText = ({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...rest
}: AppTextProps): ReactElement => (
  <Text
    className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
    {...rest}
  />
);
