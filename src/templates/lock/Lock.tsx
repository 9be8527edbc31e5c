import type { ReactElement } from 'react';
import { useState } from 'react';
import { BackHandler, View } from 'react-native';

import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { Moon } from '@/components/moon/Moon';
import { SafeFrame } from '@/components/SafeFrame';
import { phaseAngleAt } from '@/helpers/sky/moon';
import { useDialog } from '@/hooks/useDialog';
import { useIsShort } from '@/hooks/useLayout';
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
  const [isResetting, setResetting] = useState(false);
  // Back must never reach the screens underneath.
  const panel = useDialog('Lock', () => BackHandler.exitApp());

  return (
    <View {...panel} aria-modal className="flex-1 web:outline-none">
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
