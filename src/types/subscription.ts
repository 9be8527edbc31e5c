import { z } from 'zod';

const PLANS = ['monthly', 'annual'] as const;
export type Plan = (typeof PLANS)[number];

export const cachedEntitlementSchema = z.object({
  active: z.boolean(),
  plan: z.enum(PLANS),
  expiresAt: z.iso.datetime({ offset: true }),
  /** When the store first gave this answer. */
  checkedAt: z.iso.datetime(),
});

export type Entitlement = Omit<
  z.infer<typeof cachedEntitlementSchema>,
  'checkedAt'
>;

export interface Offering {
  plan: Plan;
  /** As the store writes it, with the currency. */
  price: string;
  /** The free trial's length, such as `7 days`. Null when this person is not eligible. */
  trial: string | null;
}

export type BillingRequest = 'purchase' | 'restore';

export interface BillingProgress {
  request?: BillingRequest;
  isPending?: boolean;
  problem?: string | null;
}
