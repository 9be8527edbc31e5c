import type { ReactElement } from 'react';
import { useState } from 'react';

import { setPin } from '@/actions/pin.actions';
import { PadMessage } from '@/components/lock/PadMessage';
import { PinPad } from '@/components/lock/PinPad';

const WARNING =
  'Use 4 to 6 digits. A forgotten PIN cannot be recovered: the only way back in erases the journal.';

interface ChoosePinProps {
  onChosen: () => void;
}

export const ChoosePin = ({ onChosen }: ChoosePinProps): ReactElement => {
  const [first, setFirst] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  const enter = async (pin: string): Promise<void> => {
    setProblem(null);
    if (!first) return setFirst(pin);
    if (pin === first && (await setPin(pin))) return onChosen();
    setFirst(null);
    setProblem(
      pin === first
        ? 'The PIN could not be stored. Try again.'
        : 'The two PINs did not match. Start again.',
    );
  };

  return (
    <PinPad title={first ? 'Enter it again' : 'Choose a PIN'} onEnter={enter}>
      <PadMessage text={problem ?? WARNING} isProblem={problem !== null} />
    </PinPad>
  );
};
