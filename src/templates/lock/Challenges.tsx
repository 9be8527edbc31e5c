import type { ReactElement } from 'react';
import { useEffect, useRef } from 'react';

import {
  loadLock,
  proveOwnership,
  unlock,
  unlockWithBiometrics,
} from '@/actions/lock.actions';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { logAndReturn } from '@/services/log.service';
import type { Challenge } from '@/stores/lock.store';
import { useLockStore } from '@/stores/lock.store';

import { AskPin } from './AskPin';
import { ChoosePin } from './ChoosePin';

const PinChallenge = (): ReactElement => {
  const usesBiometrics = useLockStore(({ record }) => record?.biometric);
  const isAway = useLockStore((state) => state.isAway);
  const hasOffered = useRef(false);

  // Once only: on iOS the prompt itself takes the app away and brings it back.
  useEffect(() => {
    if (!usesBiometrics || isAway || hasOffered.current) return;
    hasOffered.current = true;
    void unlockWithBiometrics();
  }, [usesBiometrics, isAway]);

  return (
    <>
      <AskPin hint="Your journal is locked." onRight={unlock} />
      {usesBiometrics && (
        <Button
          kind="link"
          icon="fingerprint"
          label="Use face or fingerprint"
          onPress={unlockWithBiometrics}
        />
      )}
    </>
  );
};

/** What the Lock shows for each thing that it can ask. */
export const CHALLENGES: Record<Challenge, ReactElement> = {
  pin: <PinChallenge />,
  newPin: <ChoosePin onChosen={unlock} />,
  unreadable: (
    <EmptyState
      title="Your PIN cannot be checked"
      message="The secure store on this device could not be read, so the journal stays locked."
    >
      {/* A second failure leaves this message in place. */}
      <Button
        label="Try again"
        onPress={() => loadLock().catch(logAndReturn('lock.retry'))}
      />
    </EmptyState>
  ),
  lost: (
    <EmptyState
      title="Your PIN did not come along"
      message="A PIN stays on the device where it was set. Confirm that this device is yours, then choose a new one."
    >
      <Button label="Continue" onPress={proveOwnership} />
    </EmptyState>
  ),
};
