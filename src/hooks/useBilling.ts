import { useEffect, useRef, useState } from 'react';

import { purchase, restorePurchases } from '@/actions/subscription.actions';
import type { BillingProgress, Plan } from '@/types/subscription';

/** After this long a purchase stops holding its button. Its answer still counts, however late. */
const PURCHASE_WAIT = 30_000;
const UNANSWERED =
  'The store has not answered yet. If you have paid, use Restore purchases. Otherwise, try again.';

export interface BillingRequests {
  progress: BillingProgress;
  buy: (plan: Plan) => Promise<void>;
  restore: () => Promise<void>;
}

/** One screen's requests to the store, and how the latest is going. */
export const useBilling = (): BillingRequests => {
  const [progress, setProgress] = useState<BillingProgress>({});
  const latest = useRef<Promise<unknown>>(null);

  useEffect(() => {
    if (progress.pending !== 'purchase') return;
    const timer = setTimeout(
      () => setProgress({ problem: UNANSWERED }),
      PURCHASE_WAIT,
    );
    return () => clearTimeout(timer);
  }, [progress]);

  const follow = async (
    pending: BillingProgress['pending'],
    request: Promise<string | null>,
  ): Promise<void> => {
    latest.current = request;
    setProgress({ pending });
    const problem = await request;
    if (latest.current === request) setProgress({ problem });
  };

  return {
    progress,
    buy: (plan) => follow('purchase', purchase(plan)),
    restore: () => follow('restore', restorePurchases()),
  };
};
