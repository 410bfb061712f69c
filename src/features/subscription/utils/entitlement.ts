import { millisecondsInDay } from 'date-fns/constants';
import type { Entitlement, User } from '../../../database/schema/users';
import type { EntitlementGrant } from '../../../services/billing';

const UNVERIFIED_GRACE_MS = 7 * millisecondsInDay;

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

/** Returns the days of grace left at `now`, rounded up, or null while verification succeeds. */
export function countRemainingGraceDays(record: EntitlementRecord, now: number): number | null {
  if (record.unverifiedSince === null) {
    return null;
  }
  const remainingMs = record.unverifiedSince + UNVERIFIED_GRACE_MS - now;
  return Math.max(0, Math.ceil(remainingMs / millisecondsInDay));
}

export function buildVerifiedRecord({
  entitlement,
  expiresAt,
}: EntitlementGrant): EntitlementRecord {
  return { entitlement, entitlementExpiresAt: expiresAt, unverifiedSince: null };
}
