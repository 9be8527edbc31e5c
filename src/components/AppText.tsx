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

// A browser has no `maxFontSizeMultiplier`.
const CAPS: Partial<Record<keyof typeof VARIANTS, string>> = {
  title: 'web:text-[length:min(1.25rem,26px)] web:leading-tight',
  small: 'web:text-[length:min(0.875rem,18px)] web:leading-snug',
  caption: 'web:text-[length:min(0.75rem,16px)] web:leading-snug',
};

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
  /** For text in a chart, a grid or the tab bar, which grows only so far with large text. */
  isCapped?: boolean;
}

export const AppText = ({
  variant = 'body',
  tone = 'ink',
  isCapped,
  className = '',
  ...rest
}: AppTextProps): ReactElement => (
  <Text
    className={`${VARIANTS[variant]} ${TONES[tone]} ${isCapped ? CAPS[variant] : ''} ${className}`}
    maxFontSizeMultiplier={isCapped ? 1.3 : undefined}
    {...rest}
  />
);
