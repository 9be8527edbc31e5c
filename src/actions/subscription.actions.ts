import { flushDraft } from '@/actions/editor/autosave.actions';
import { blurField } from '@/actions/editor/caret.actions';
import { isHonoured } from '@/helpers/subscription/access';
import { edition } from '@/services/edition';
import {
  cacheEntitlement,
  readCachedEntitlement,
} from '@/services/entitlement.service';
import { logAndReturn, logError } from '@/services/log.service';
import { withTimeout } from '@/services/scheduler.service';
import { openStoreSubscriptions } from '@/services/system.service';
import { useSubscriptionStore } from '@/stores/subscription.store';
import type { Entitlement, Plan } from '@/types/subscription';

import { showToast } from './toast.actions';

const STORE_TIMEOUT = 8000;
const UNREACHABLE =
  'The store could not be reached. Check your connection and try again.';

const { getState, setState } = useSubscriptionStore;

const apply = async (entitlement: Entitlement | null): Promise<void> => {
  const hasAccess = isHonoured(entitlement, Date.now());
  if (!hasAccess) await blurField().then(flushDraft);
  setState({ entitlement, hasAccess });
};

const accept = async (answer: Entitlement | null): Promise<void> => {
  // An answer that cannot be cached still holds until the app closes, and is asked for again.
  await cacheEntitlement(answer, Date.now()).catch(
    logAndReturn('subscription.accept'),
  );
  await apply(answer);
};

export const loadEntitlement = async (): Promise<void> =>
  apply(await readCachedEntitlement());

/** Asks the store. If it is slow or out of reach, the last answer decides. */
export const refreshEntitlement = async (): Promise<void> => {
  const before = getState().entitlement;
  const answer = await withTimeout(
    STORE_TIMEOUT,
    edition.billing.getEntitlement(),
  ).catch(logAndReturn('subscription.refreshEntitlement', before));
  // A purchase that went through meanwhile is the later word.
  if (getState().entitlement === before) await accept(answer);
};

/** Asks the store once the last answer has run out while the app stayed open. */
export const checkExpiry = async (): Promise<void> => {
  const { hasAccess, entitlement } = getState();
  if (hasAccess && !isHonoured(entitlement, Date.now()))
    await refreshEntitlement();
};

export const loadOfferings = async (): Promise<void> => {
  setState({ status: 'loading' });
  const offerings = await withTimeout(
    STORE_TIMEOUT,
    edition.billing.getOfferings(),
  ).catch(logAndReturn('subscription.loadOfferings', []));
  setState({ offerings, status: offerings.length ? 'ready' : 'failed' });
};

/** Gives what went wrong, if anything. It has no time limit, since the person is in the store's own dialog. */
export const purchase = async (plan: Plan): Promise<string | null> => {
  try {
    const bought = await edition.billing.purchase(plan);
    if (!bought) return null;
    // It may come long after a restore or another purchase, which it must not undo.
    if (!bought.active) return 'The store has not confirmed the purchase yet.';
    await accept(bought);
    return null;
  } catch (error) {
    logError('subscription.purchase', error);
    return (error instanceof Error && error.message) || UNREACHABLE;
  }
};

/** Gives what went wrong, if anything. */
export const restorePurchases = async (): Promise<string | null> => {
  try {
    const found = await withTimeout(STORE_TIMEOUT, edition.billing.restore());
    if (!isHonoured(found, Date.now()))
      return 'No active subscription was found for this store account.';
    await accept(found);
    showToast('Subscription restored');
    return null;
  } catch (error) {
    logError('subscription.restorePurchases', error);
    return UNREACHABLE;
  }
};

export const manageSubscription = (): Promise<void> =>
  openStoreSubscriptions().catch((error) => {
    logError('subscription.manage', error);
    showToast(
      'Open Subscriptions in the App Store or Google Play to manage it.',
    );
  });
