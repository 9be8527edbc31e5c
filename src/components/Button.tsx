import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/theme/colors';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Touch } from './Touch';

const KINDS = {
  primary: { surface: 'bg-action px-4', tone: 'ink' },
  plain: { surface: 'bg-raised px-2', tone: 'ink' },
  caution: { surface: 'bg-raised px-2', tone: 'warning' },
  danger: { surface: 'bg-danger px-4', tone: 'ink' },
  link: { surface: 'min-w-11', tone: 'link' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows that its work is under way, and takes no press meanwhile. */
  isBusy?: boolean;
  className?: string;
}

export const Button = ({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  isBusy,
  className = '',
}: ButtonProps): ReactElement => {
  const { surface, tone } = KINDS[kind];
  return (
    <Touch
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-lg py-2 ${surface} ${className}`}
    >
      {isBusy && (
        <ActivityIndicator aria-hidden size="small" color={colors[tone]} />
      )}
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <AppText variant="action" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Touch>
  );
};
