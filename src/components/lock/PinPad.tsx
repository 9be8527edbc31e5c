import type { ReactElement, ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Heading } from '@/components/Heading';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';
import { PIN_DIGITS } from '@/helpers/lock/rules';
import { countOf } from '@/helpers/text/words';
import { useIsShort } from '@/hooks/useLayout';

interface KeyProps {
  label: string;
  surface?: string;
  disabled: boolean;
  onPress: () => void;
  children?: ReactNode;
}

const Key = ({
  label,
  surface = 'bg-raised',
  children,
  ...rest
}: KeyProps): ReactElement => (
  <Touch
    {...rest}
    aria-label={label}
    className={`h-14 w-20 items-center justify-center rounded-lg ${surface}`}
  >
    {children ?? (
      <AppText isCapped variant="title">
        {label}
      </AppText>
    )}
  </Touch>
);

interface PinPadProps {
  title: string;
  disabled?: boolean;
  onEnter: (pin: string) => Promise<void>;
  /** A line under the title. */
  children: ReactNode;
}

export const PinPad = ({
  title,
  disabled,
  onEnter,
  children,
}: PinPadProps): ReactElement => {
  const isShort = useIsShort();
  const [pin, setPin] = useState('');
  const [isBusy, setBusy] = useState(false);
  const isOff = Boolean(disabled) || isBusy;

  const enter = async (): Promise<void> => {
    setBusy(true);
    await onEnter(pin);
    setPin('');
    setBusy(false);
  };
  const digitKey = (digit: string): ReactElement => (
    <Key
      key={digit}
      label={digit}
      disabled={isOff}
      onPress={() =>
        setPin((typed) => (typed + digit).slice(0, PIN_DIGITS.most))
      }
    />
  );

  return (
    <View className="items-center gap-3">
      <Heading variant="title" className="text-center">
        {title}
      </Heading>
      <View className="min-h-10 w-full max-w-dialog justify-center">
        {children}
      </View>
      <View
        accessible
        role="img"
        aria-label={`${countOf(pin.length, 'digit')} entered`}
        className="mb-2 flex-row gap-3"
      >
        {Array.from(
          { length: Math.max(PIN_DIGITS.fewest, pin.length) },
          (_, index) => (
            <View
              key={index}
              className={`h-3.5 w-3.5 rounded-full border ${index < pin.length ? 'border-link bg-link' : 'border-muted'}`}
            />
          ),
        )}
      </View>
      <View
        className={`max-w-full flex-row flex-wrap justify-center gap-2.5 ${isShort ? 'w-[534px]' : 'w-[264px]'}`}
      >
        {[...'123456789'].map(digitKey)}
        <Key
          label="Delete digit"
          surface=""
          disabled={isOff || !pin}
          onPress={() => setPin(pin.slice(0, -1))}
        >
          <Icon name="backspace-outline" tone="soft" />
        </Key>
        {digitKey('0')}
        <Key
          label="Enter"
          surface="bg-action"
          disabled={isOff || pin.length < PIN_DIGITS.fewest}
          onPress={enter}
        >
          <Icon name="check" tone="ink" />
        </Key>
      </View>
    </View>
  );
};
