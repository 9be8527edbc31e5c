import { create } from 'zustand';

import { isHonoured } from '@/helpers/subscription/access';
import { DAY } from '@/helpers/time/wallTime';
import type { Billing } from '@/services/billing.service';
import { readCachedEntitlement } from '@/services/entitlement.service';
import { pause } from '@/services/scheduler.service';
import type { Entitlement } from '@/types/subscription';

import { marked } from './marker';

export const BEHAVIOURS = [
  'Succeed',
  'Cancel',
  'Fail',
  'Pending',
  'Delay',
  'Offline',
] as const;
export type Behaviour = (typeof BEHAVIOURS)[number];

const TRIAL_DAYS = 7;
const PLAN_DAYS = { monthly: 30, annual: 365 };

interface StandInStore {
  behaviour: Behaviour;
  /** Milliseconds that each answer takes under Delay. */
  delay: number;
  /** Undefined until something is bought or ended. Until then the app's cache is the account. */
  held?: Entitlement;
}

export const useStandInStore = create<StandInStore>(() => ({
  behaviour: 'Succeed',
  delay: 10_000,
}));

const account = async (): Promise<Entitlement | null> => {
  const held =
    useStandInStore.getState().held ?? (await readCachedEntitlement());
  return held && { ...held, active: isHonoured(held, Date.now()) };
};

const reach = async (): Promise<Behaviour> => {
  const { behaviour, delay } = useStandInStore.getState();
  if (behaviour === 'Delay') await pause(delay);
  if (behaviour === 'Offline')
    throw new Error('There is no connection to the store.');
  return behaviour;
};

export const endSubscription = async (): Promise<void> => {
  const held = await account();
  if (!held) return;
  useStandInStore.setState({
    held: { ...held, active: false, expiresAt: new Date().toISOString() },
  });
};

export const standInStore = marked<Billing>({
  async getOfferings() {
    await reach();
    const trial = (await account()) ? null : `${TRIAL_DAYS} days`;
    return [
      { plan: 'annual', price: '£24.99', trial },
      { plan: 'monthly', price: '£2.99', trial },
    ];
  },

  async purchase(plan) {
    const behaviour = await reach();
    if (behaviour === 'Cancel') return null;
    if (behaviour === 'Fail') throw new Error('The payment was declined.');
    const days = (await account()) ? PLAN_DAYS[plan] : TRIAL_DAYS;
    const expiresAt = new Date(Date.now() + days * DAY).toISOString();
    if (behaviour === 'Pending') return { active: false, plan, expiresAt };
    const held = { active: true, plan, expiresAt };
    useStandInStore.setState({ held });
    return held;
  },

  restore: () => reach().then(account),

  getEntitlement: () => reach().then(account),
});
