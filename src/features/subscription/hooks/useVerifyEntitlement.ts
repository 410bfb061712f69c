import { useQueryClient } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { useDatabase } from '../../../database/DatabaseContext';
import { getUser, updateUser } from '../../../database/repositories/users';
import { users, type User } from '../../../database/schema/users';
import { refreshQueries } from '../../../hooks/queryClient';
import { BillingError, isSignInRequired } from '../../../services/billing';
import { useServices } from '../../../services/ServicesContext';
import { buildVerifiedRecord } from '../utils/entitlement';

/** Returns a function that stores the billing service's entitlement, or the failure to get it. */
export function useVerifyEntitlement(): () => Promise<void> {
  const { billing, clock, crashReporter } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();

  async function fetchChanges(user: User): Promise<Partial<User>> {
    try {
      return buildVerifiedRecord(await billing.currentEntitlement());
    } catch (error) {
      if (!(error instanceof BillingError)) {
        crashReporter.reportError(error, 'verifyEntitlement');
      }
      const changes: Partial<User> = {};
      if (user.entitlement !== 'free') {
        changes.unverifiedSince = user.unverifiedSince ?? clock.getNow();
      }
      if (user.accountId !== null && isSignInRequired(error)) {
        changes.isSessionExpired = true;
      }
      return changes;
    }
  }

  return async function verifyEntitlement() {
    const user = getUser(database);
    const changes = await fetchChanges(user);
    // A purchase, sign-in or sign-out during the request is newer than its response.
    const isResponseStale = !shallow(getUser(database), user);
    const hasChanges = !shallow({ ...user, ...changes }, user);
    if (hasChanges && !isResponseStale) {
      updateUser(database, changes);
      await refreshQueries(queryClient, [users]);
    }
  };
}
