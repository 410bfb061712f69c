import assert from 'node:assert';
import { lockAuthenticatedAccount } from '../auth/sessions';
import { updateEntitlement, type Account } from '../database/accounts';
import type { Dependencies } from '../dependencies';
import { addMilliseconds, DAY_MS } from '../durations';
import { ApiError } from '../http/ApiError';
import { isTrialEligible } from './entitlements';

const TRIAL_DURATION_MS = 7 * DAY_MS;

/** Returns the updated account, or throws `trial_unavailable`. */
export function startTrial(
  { database, getNow }: Dependencies,
  accountId: string,
): Promise<Account> {
  return database.runTransaction(async transaction => {
    const account = await lockAuthenticatedAccount(transaction, accountId);
    const now = getNow();
    if (!isTrialEligible(account, now)) {
      throw new ApiError('trial_unavailable', 'the account has used its trial or has a paid level');
    }
    const expiresAt = addMilliseconds(now, TRIAL_DURATION_MS);
    const updatedAccount = await updateEntitlement(transaction, account.email, 'trial', expiresAt);
    assert(updatedAccount);
    return updatedAccount;
  });
}
