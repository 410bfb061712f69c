import { useEffect, useRef } from 'react';
import { useDatabase } from '../../../database/DatabaseContext';
import { users } from '../../../database/schema/users';
import { useReconciler } from '../../../hooks/useReconciler';
import { useServices } from '../../../services/ServicesContext';
import { clearOrphanedToken } from '../../auth/utils/clearOrphanedToken';
import { useVerifyEntitlement } from '../hooks/useVerifyEntitlement';

/** Verifies the entitlement at launch, on foreground, on reconnect and when the account changes. */
export function EntitlementVerifier(): null {
  const { connectivity, credentialStore } = useServices();
  const database = useDatabase();
  const verifyEntitlement = useVerifyEntitlement();
  const hasCheckedToken = useRef(false);

  const requestVerification = useReconciler({
    operation: 'verifyEntitlement',
    tables: [users],
    async reconcile() {
      // Only at launch: during a sign-in the token is stored before its account.
      if (!hasCheckedToken.current) {
        await clearOrphanedToken(database, credentialStore);
        hasCheckedToken.current = true;
      }
      await verifyEntitlement();
    },
  });

  useEffect(
    () =>
      connectivity.subscribe(() => {
        if (connectivity.getConnectionType() !== 'offline') {
          requestVerification();
        }
      }),
    [connectivity, requestVerification],
  );

  return null;
}
