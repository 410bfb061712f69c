import { useClockValue } from '../../../hooks/useClock';
import { useUser } from '../../../hooks/useUser';
import { getWallClockTime } from '../../../utils/timeZones';
import { countRemainingGraceDays } from '../utils/entitlement';
import type { SubscriptionStatus } from '../utils/subscriptionStatus';
import { useEntitlement } from './useEntitlement';

export function useSubscriptionStatus(): SubscriptionStatus {
  const user = useUser();
  const { entitlement: lastKnownLevel, entitlementExpiresAt, isSessionExpired } = user;
  const entitlement = useEntitlement();
  const remainingDayCount = useClockValue(clock => countRemainingGraceDays(user, clock.getNow()));
  const timeZone = useClockValue(clock => clock.getTimeZone());

  // A trial ends before its grace period does, so only a paid level is ever shown as unverified.
  if (remainingDayCount !== null && (lastKnownLevel === 'basic' || lastKnownLevel === 'plus')) {
    return { kind: 'unverified', level: lastKnownLevel, remainingDayCount, isSessionExpired };
  }
  const endDate =
    entitlementExpiresAt === null ? null : getWallClockTime(entitlementExpiresAt, timeZone).date;
  if (entitlement !== 'free') {
    return { kind: 'active', level: entitlement, endDate };
  }
  return endDate === null ? { kind: 'free' } : { kind: 'expired', endDate };
}
