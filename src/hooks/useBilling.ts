import { useEffect, useRef, useState } from 'react';

import { purchase, restorePurchases } from '@/actions/subscription.actions';
import type {
  BillingProgress,
  BillingRequest,
  Plan,
} from '@/types/subscription';

/** After this long a purchase stops holding its button. Its answer still counts, however late. */
const PURCHASE_WAIT = 30_000;
const UNANSWERED =
  'The store has not answered yet. If you have paid, use Restore purchases. Otherwise, try again.';

export interface BillingControls {
  progress: BillingProgress;
  buy: (plan: Plan) => Promise<void>;
  restore: () => Promise<void>;
}

/** One screen's requests to the store, and how the latest is going. */
export const useBilling = (): BillingControls => {
  const [progress, setProgress] = useState<BillingProgress>({});
  const latest = useRef<Promise<unknown>>(null);

  useEffect(() => {
    if (progress.request !== 'purchase' || !progress.isPending) return;
    const timer = setTimeout(
      () => setProgress({ request: 'purchase', problem: UNANSWERED }),
      PURCHASE_WAIT,
    );
    return () => clearTimeout(timer);
  }, [progress]);

  const follow = async (
    request: BillingRequest,
    answer: Promise<string | null>,
  ): Promise<void> => {
    latest.current = answer;
    setProgress({ request, isPending: true });
    const problem = await answer;
    if (latest.current === answer) setProgress({ request, problem });
  };

  return {
    progress,
    buy: (plan) => follow('purchase', purchase(plan)),
    restore: () => follow('restore', restorePurchases()),
  };
};
