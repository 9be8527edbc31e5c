import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { View } from 'react-native';

import { loadOfferings } from '@/actions/subscription.actions';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Heading } from '@/components/Heading';
import { Moon } from '@/components/moon/Moon';
import { BillingStatus } from '@/components/paywall/BillingStatus';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useBilling } from '@/hooks/useBilling';
import { openPrivacy, openTerms } from '@/templates/legal/links';
import { SettingsButton } from '@/templates/settings/SettingsButton';

import { Plans } from './Plans';

export const Paywall = (): ReactElement => {
  const { progress, buy, restore } = useBilling();

  useEffect(() => {
    void loadOfferings();
  }, []);

  return (
    <ScrollScreen title="Earthshine" control={<SettingsButton />}>
      <View className="w-full max-w-dialog grow justify-center gap-3 self-center">
        <View className="items-center gap-2 pb-3">
          <Moon phaseAngle={55} size={120} />
          <Heading variant="title" className="pt-2 text-center">
            A journal kept by the Moon
          </Heading>
          <AppText tone="soft" className="text-center">
            Prompts for every phase, the pattern of your moods and a calendar of
            the sky.
          </AppText>
        </View>
        <View className="gap-3">
          <Plans progress={progress} onBuy={buy} />
        </View>
        <BillingStatus request="restore" progress={progress} />
        <Button
          kind="link"
          label="Restore purchases"
          disabled={progress.request === 'restore' && progress.isPending}
          onPress={restore}
        />
        <AppText variant="caption" tone="muted" className="text-center">
          Your journal stays on this device. There is no account, nothing is
          uploaded, and you can always export it from Settings.
        </AppText>
        <View className="flex-row flex-wrap justify-center gap-x-8">
          <Button kind="link" label="Privacy" onPress={openPrivacy} />
          <Button kind="link" label="Terms" onPress={openTerms} />
        </View>
      </View>
    </ScrollScreen>
  );
};
