import type { ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import {
  loadOfferings,
  refreshEntitlement,
} from '@/actions/subscription.actions';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Loading } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import { BillingStatus } from '@/components/paywall/BillingStatus';
import { PlanCard } from '@/components/paywall/PlanCard';
import { renewalTerms } from '@/helpers/subscription/terms';
import { useSubscriptionStore } from '@/stores/subscription.store';
import type { BillingProgress, Plan } from '@/types/subscription';

const tryAgain = (): void => {
  void refreshEntitlement();
  void loadOfferings();
};

interface PlansProps {
  progress: BillingProgress;
  onBuy: (plan: Plan) => void;
}

export const Plans = ({ progress, onBuy }: PlansProps): ReactElement => {
  const { status, offerings } = useSubscriptionStore();
  const [plan, setPlan] = useState<Plan | null>(null);

  if (status === 'loading') return <Loading label="Asking the store" />;
  if (status === 'failed') {
    return (
      <>
        {!progress.problem && (
          <Notice message="The store could not be reached. You can still export or restore your journal in Settings." />
        )}
        <Button label="Try again" onPress={tryAgain} />
      </>
    );
  }

  const chosen = offerings.find((each) => each.plan === plan) ?? offerings[0];
  return (
    <>
      <View role="radiogroup" aria-label="Plan" className="gap-2">
        {offerings.map((offering) => (
          <PlanCard
            key={offering.plan}
            offering={offering}
            isChosen={offering === chosen}
            onPress={() => setPlan(offering.plan)}
          />
        ))}
      </View>
      <BillingStatus request="purchase" progress={progress} />
      <Button
        label={chosen.trial ? 'Start free trial' : 'Subscribe'}
        disabled={progress.isPending}
        onPress={() => onBuy(chosen.plan)}
      />
      <AppText variant="caption" tone="muted" className="text-center">
        {renewalTerms(chosen)}
      </AppText>
    </>
  );
};
