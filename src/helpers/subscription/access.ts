import { DAY } from '@/helpers/time/wallTime';
import type { Entitlement } from '@/types/subscription';

const GRACE = 3 * DAY;

/** Whether the store's last answer still opens the app. */
export const isHonoured = (
  entitlement: Entitlement | null,
  now: number,
): boolean =>
  entitlement !== null &&
  entitlement.active &&
  now <= Date.parse(entitlement.expiresAt) + GRACE;
