import { create } from 'zustand';

import type { LoadStatus } from '@/types/storage';
import type { Entitlement, Offering } from '@/types/subscription';

interface SubscriptionStore {
  /** The store's last answer, or the cached one. */
  entitlement: Entitlement | null;
  hasAccess: boolean;
  /** Of the offerings. */
  status: LoadStatus;
  offerings: Offering[];
}

export const useSubscriptionStore = create<SubscriptionStore>(() => ({
  entitlement: null,
  hasAccess: false,
  status: 'loading',
  offerings: [],
}));
