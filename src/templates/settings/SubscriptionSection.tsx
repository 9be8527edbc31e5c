import type { ReactElement } from 'react';

import {
  manageSubscription,
  restorePurchases,
} from '@/actions/subscription.actions';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { capitalise } from '@/helpers/text/words';
import { formatDate } from '@/helpers/time/format';
import { useSubscriptionStore } from '@/stores/subscription.store';

export const SubscriptionSection = (): ReactElement => {
  const { hasAccess, entitlement, isBusy, problem } = useSubscriptionStore();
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
      <Row
        icon="refresh"
        label="Restore purchases"
        disabled={isBusy}
        onPress={restorePurchases}
      />
      {problem && <Notice message={problem} />}
    </Section>
  );
};
