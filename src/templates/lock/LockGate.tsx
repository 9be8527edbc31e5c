import { usePreventScreenCapture } from 'expo-screen-capture';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { handleAppStateChange } from '@/actions/lock.actions';
import { Covered } from '@/components/Covered';
import { WindowOverlay } from '@/components/lock/WindowOverlay';
import { Moon } from '@/components/moon/Moon';
import { useAppState } from '@/hooks/useAppState';
import { useLockStore } from '@/stores/lock.store';

import { Lock } from './Lock';

/** Android takes its app-switcher picture too early for a cover, and shows none of a secure window. */
const SecureWindow = (): null => {
  usePreventScreenCapture();
  return null;
};

interface LockGateProps {
  children: ReactNode;
}

/** Once the app has opened it stays mounted under the Lock, so that the Editor keeps its place. */
export const LockGate = ({ children }: LockGateProps): ReactElement => {
  const challenge = useLockStore((state) => state.challenge);
  const hasOpened = useLockStore((state) => state.hasOpened);
  const hasPin = useLockStore(({ record }) => record !== null);
  const needsCover = useLockStore(({ isAway }) => isAway && hasPin);
  useAppState(handleAppStateChange);

  return (
    <>
      {hasPin && Platform.OS === 'android' && <SecureWindow />}
      <View
        collapsable={false}
        className={`flex-1 ${challenge ? 'web:invisible' : ''}`}
      >
        <Covered when={challenge !== null}>{hasOpened && children}</Covered>
      </View>
      {(challenge || needsCover) && (
        <WindowOverlay>
          {challenge ? (
            <Lock challenge={challenge} />
          ) : (
            <View testID="cover" className="flex-1 items-center justify-center">
              <Moon phaseAngle={50} size={120} />
            </View>
          )}
        </WindowOverlay>
      )}
    </>
  );
};
