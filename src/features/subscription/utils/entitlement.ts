import { millisecondsInDay } from 'date-fns/constants';
import type { Entitlement, User } from '../../../database/schema/users';

export const UNVERIFIED_GRACE_MS = 7 * millisecondsInDay;

export type EntitlementRecord = Pick<
  User,
  'entitlement' | 'entitlementExpiresAt' | 'unverifiedSince'
>;

/**
 * Returns the entitlement in force at `now`. While verification fails, a paid level holds for the
 * grace period even past its expiry, because it may have been renewed. A trial cannot be renewed.
 */
export function getEffectiveEntitlement(record: EntitlementRecord, now: number): Entitlement {
  const { entitlement, entitlementExpiresAt, unverifiedSince } = record;
  const hasExpired = entitlementExpiresAt !== null && now >= entitlementExpiresAt;
  if (hasExpired && (unverifiedSince === null || entitlement === 'trial')) {
    return 'free';
  }
  const hasGraceEnded = unverifiedSince !== null && now >= unverifiedSince + UNVERIFIED_GRACE_MS;
  return hasGraceEnded ? 'free' : entitlement;
}
