import { isAxiosError, type AxiosInstance } from 'axios';
import { fetchAccount, startTrial, type Account } from '../../api/account';
import { getErrorCode, getErrorStatus } from '../../api/httpClient';
import {
  BillingError,
  isSignInRequired,
  PAID_LEVELS,
  type BillingErrorReason,
  type BillingService,
  type EntitlementGrant,
} from '../billing';
import type { CredentialStore } from '../credentialStore';

function convertToGrant(account: Account): EntitlementGrant {
  return { entitlement: account.entitlement, expiresAt: account.entitlementExpiresAt };
}

function getErrorReason(error: unknown): BillingErrorReason {
  if (getErrorStatus(error) === 401) {
    return 'signInRequired';
  }
  return getErrorCode(error) === 'trial_unavailable' ? 'trialUnavailable' : 'serviceUnavailable';
}

/**
 * Returns billing on the backend's account record. There is no store, so only the trial can be
 * started in the app. Without a session token it sends no request.
 */
export function createBilling(
  httpClient: AxiosInstance,
  credentialStore: CredentialStore,
): BillingService {
  async function requestAccount(sendRequest: typeof fetchAccount): Promise<Account> {
    const token = await credentialStore.getToken();
    if (token === null) {
      throw new BillingError('signInRequired');
    }
    try {
      return await sendRequest(httpClient, token);
    } catch (error) {
      throw isAxiosError(error) ? new BillingError(getErrorReason(error)) : error;
    }
  }

  async function fetchGrant(): Promise<EntitlementGrant> {
    return convertToGrant(await requestAccount(fetchAccount));
  }

  return {
    getLevels: async () => PAID_LEVELS.map(level => ({ level, monthlyPrice: null })),
    async trialEligible() {
      try {
        return (await requestAccount(fetchAccount)).isTrialEligible;
      } catch (error) {
        // The account is unknown until sign-in, which `purchase` asks for.
        if (isSignInRequired(error)) {
          return true;
        }
        throw error;
      }
    },
    async purchase(level) {
      if (level !== 'trial') {
        throw new Error(`level must be trial while no paid level is on sale, received ${level}`);
      }
      return { status: 'completed', grant: convertToGrant(await requestAccount(startTrial)) };
    },
    restore: fetchGrant,
    currentEntitlement: fetchGrant,
  };
}
