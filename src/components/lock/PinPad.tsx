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

import { PadMessage } from './PadMessage';

const TOO_LONG = `A PIN has at most ${PIN_DIGITS.most} digits, so only the first ${PIN_DIGITS.most} count.`;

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
    repeats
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
  const [typed, setTyped] = useState('');
  const [isBusy, setBusy] = useState(false);
  const pin = typed.slice(0, PIN_DIGITS.most);
  const isOff = Boolean(disabled) || isBusy;

  const enter = async (): Promise<void> => {
    setBusy(true);
    await onEnter(pin);
    setTyped('');
    setBusy(false);
  };
  const digitKey = (digit: string): ReactElement => (
    <Key
      key={digit}
      label={digit}
      disabled={isOff}
      onPress={() => setTyped((before) => before + digit)}
    />
  );

  return (
    <View className="items-center gap-3">
      <Heading variant="title" className="text-center">
        {title}
      </Heading>
      <View className="min-h-10 w-full max-w-dialog justify-center">
        {typed === pin ? children : <PadMessage isProblem text={TOO_LONG} />}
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
          onPress={() => setTyped(pin.slice(0, -1))}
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
