import type { Account, Entitlement } from '../database/accounts';

export function getCurrentEntitlement(account: Account, now: Date): Entitlement {
  const hasExpired = account.entitlementExpiresAt !== null && account.entitlementExpiresAt <= now;
  return hasExpired ? 'free' : account.entitlement;
}

/** An account with a paid level is not eligible, because the trial would replace that level. */
export function isTrialEligible(account: Account, now: Date): boolean {
  return !account.hasUsedTrial && getCurrentEntitlement(account, now) === 'free';
}
