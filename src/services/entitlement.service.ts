import type { Entitlement } from '@/types/subscription';
import { cachedEntitlementSchema } from '@/types/subscription';

import { logAndReturn } from './log.service';
import { enqueue } from './scheduler.service';
import { readValue, removeKeys, writeValue } from './storage.service';

const KEY = 'earthshine:entitlement';

/** A cache that does not open counts as none, since the store can fill it again. */
export const readCachedEntitlement = async (): Promise<Entitlement | null> => {
  const stored = await readValue(KEY, cachedEntitlementSchema).catch(
    logAndReturn('entitlement.read', null),
  );
  return stored?.state === 'sound' ? stored.value : null;
};

export const cacheEntitlement = (
  answer: Entitlement | null,
  now: number,
): Promise<void> =>
  enqueue(KEY, async () => {
    const stored = await readValue(KEY, cachedEntitlementSchema);
    if (stored.state === 'newer') return;
    const cached = stored.state === 'sound' ? stored.value : null;
    const isKnown =
      cached?.active === answer?.active &&
      cached?.plan === answer?.plan &&
      cached?.expiresAt === answer?.expiresAt;
    if (isKnown) return;
    await (answer
      ? writeValue(KEY, { ...answer, checkedAt: new Date(now).toISOString() })
      : removeKeys([KEY]));
  });
