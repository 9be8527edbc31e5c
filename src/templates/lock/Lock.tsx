import type { ReactElement } from 'react';
import { useState } from 'react';
import { BackHandler, View } from 'react-native';

import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { Moon } from '@/components/moon/Moon';
import { SafeFrame } from '@/components/SafeFrame';
import { phaseAngleAt } from '@/helpers/sky/moon';
import { useBack } from '@/hooks/useBack';
import { useDialogFocus } from '@/hooks/useDialogFocus';
import { useIsShort } from '@/hooks/useIsShort';
import { useNow } from '@/hooks/useNow';
import type { Challenge } from '@/stores/lock.store';

import { CHALLENGES } from './Challenges';
import { Reset } from './Reset';

interface LockProps {
  challenge: Challenge;
}

export const Lock = ({ challenge }: LockProps): ReactElement => {
  const now = useNow();
  const isShort = useIsShort();
  const panel = useDialogFocus();
  const [isResetting, setResetting] = useState(false);
  // Back must never reach the screens underneath.
  useBack(() => BackHandler.exitApp());

  return (
    <View
      ref={panel}
      role="dialog"
      aria-modal
      aria-label="Lock"
      tabIndex={-1}
      className="flex-1 web:outline-none"
    >
      <SafeFrame>
        <Column className="items-center justify-center gap-3 p-4">
          {isResetting ? (
            <Reset onCancel={() => setResetting(false)} />
          ) : (
            <>
              {challenge === 'pin' && !isShort && (
                <Moon phaseAngle={phaseAngleAt(now)} size={72} />
              )}
              <View className="w-full gap-3">{CHALLENGES[challenge]}</View>
              {(challenge === 'pin' || challenge === 'unreadable') && (
                <Button
                  kind="link"
                  label="Forgot PIN"
                  onPress={() => setResetting(true)}
                />
              )}
            </>
          )}
        </Column>
      </SafeFrame>
    </View>
  );
};
