import type { Entitlement } from '../database/schema/users';

export const TRIAL_DAY_COUNT = 7;

export const PAID_LEVELS = ['basic', 'plus'] as const;

export type PaidLevel = (typeof PAID_LEVELS)[number];
export type PurchasableLevel = PaidLevel | 'trial';

export interface LevelOffer {
  level: PaidLevel;
  /** Formatted with its currency, or null while the level is not on sale. */
  monthlyPrice: string | null;
}

export interface EntitlementGrant {
  entitlement: Entitlement;
  /** With `free`, the time at which the previous entitlement ended, if there was one. */
  expiresAt: number | null;
}

export type PurchaseResult =
  { status: 'completed'; grant: EntitlementGrant } | { status: 'pending' | 'cancelled' };

export type BillingErrorReason = 'signInRequired' | 'trialUnavailable' | 'serviceUnavailable';

/** An expected failure of a `BillingService` method. */
export class BillingError extends Error {
  readonly reason: BillingErrorReason;

  constructor(reason: BillingErrorReason) {
    super(`the billing request failed with reason ${reason}`);
    this.name = 'BillingError';
    this.reason = reason;
  }
}

export function isSignInRequired(error: unknown): boolean {
  return error instanceof BillingError && error.reason === 'signInRequired';
}

export interface BillingService {
  getLevels(): Promise<LevelOffer[]>;
  trialEligible(): Promise<boolean>;
  purchase(level: PurchasableLevel): Promise<PurchaseResult>;
  /** Resolves with a `free` grant when there is nothing to restore. */
  restore(): Promise<EntitlementGrant>;
  currentEntitlement(): Promise<EntitlementGrant>;
}
