import type { ReactElement } from 'react';

import { manageSubscription } from '@/actions/subscription.actions';
import { BillingStatus } from '@/components/paywall/BillingStatus';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { capitalise } from '@/helpers/text/words';
import { formatDate } from '@/helpers/time/format';
import { useBilling } from '@/hooks/useBilling';
import { useSubscriptionStore } from '@/stores/subscription.store';

export const SubscriptionSection = (): ReactElement => {
  const { hasAccess, entitlement } = useSubscriptionStore();
  const { progress, restore } = useBilling();
  return (
    <Section title="Subscription">
      {hasAccess && entitlement && (
        <Row
          icon="open-in-new"
          label="Manage subscription"
          detail={`${capitalise(entitlement.plan)} plan, until ${formatDate(entitlement.expiresAt)}`}
          onPress={manageSubscription}
        />
      )}
      <BillingStatus request="restore" progress={progress} />
      <Row
        icon="refresh"
        label="Restore purchases"
        disabled={progress.isPending}
        onPress={restore}
      />
    </Section>
  );
};
