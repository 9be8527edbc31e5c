import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';

import { checkPin, clampWait } from '@/actions/pin.actions';
import { AppText } from '@/components/AppText';
import { PadMessage } from '@/components/lock/PadMessage';
import { PinPad } from '@/components/lock/PinPad';
import { waitLeft, withWaitInBounds } from '@/helpers/lock/rules';
import { formatCountdown } from '@/helpers/time/format';
import { useNow } from '@/hooks/useNow';
import { useLockStore } from '@/stores/lock.store';

interface AskPinProps {
  hint: string;
  onRight: () => void;
}

export const AskPin = ({ hint, onRight }: AskPinProps): ReactElement => {
  const now = useNow(1000);
  const wait = useLockStore(({ record }) =>
    record ? waitLeft(withWaitInBounds(record, now), now) : 0,
  );
  const [misses, setMisses] = useState(0);

  useEffect(() => {
    void clampWait();
  }, [now]);

  const check = async (pin: string): Promise<void> =>
    (await checkPin(pin)) ? onRight() : setMisses(misses + 1);
  const problem = wait
    ? 'Too many wrong PINs.'
    : misses && 'Wrong PIN. Try again.';

  return (
    <PinPad title="Enter your PIN" disabled={wait > 0} onEnter={check}>
      <PadMessage
        key={misses}
        text={problem || hint}
        isProblem={Boolean(problem)}
      />
      {wait > 0 && (
        <AppText
          role="timer"
          variant="small"
          tone="warning"
          className="text-center"
        >
          {`Try again in ${formatCountdown(wait)}.`}
        </AppText>
      )}
    </PinPad>
  );
};
