import type { Entitlement, Offering, Plan } from '@/types/subscription';

/** The app store. Every call rejects when the store cannot be reached. */
export interface Billing {
  getOfferings(): Promise<Offering[]>;
  /** Null when the person backs out, and inactive while payment is pending. A refusal rejects, with a message for them to read. */
  purchase(plan: Plan): Promise<Entitlement | null>;
  /** Null when the store account has nothing to restore. */
  restore(): Promise<Entitlement | null>;
  /** Null when the store account has never subscribed. */
  getEntitlement(): Promise<Entitlement | null>;
}

const refuse = (): Promise<never> =>
  Promise.reject(new Error('The store could not be reached.'));

/** The store of a build that has no adapter. See docs/store-adapter.md. */
export const unreachableStore: Billing = {
  getOfferings: refuse,
  purchase: refuse,
  restore: refuse,
  getEntitlement: refuse,
};
