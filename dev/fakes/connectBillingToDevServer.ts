import { buildAuthHeaders } from '../../src/api/httpClient';
import type { Services } from '../../src/services/services';

/**
 * Makes the fake billing service copy its entitlement to the signed-in account on the dev server,
 * which checks it for backup. The copy precedes each result, so no upload can overtake it.
 */
export function connectBillingToDevServer({
  billing,
  credentialStore,
  httpClient,
}: Pick<Services, 'billing' | 'credentialStore' | 'httpClient'>): void {
  const { currentEntitlement, purchase, restore } = billing;
  const { setToken } = credentialStore;

  async function copyEntitlement(): Promise<void> {
    const token = await credentialStore.getToken();
    if (token === null) {
      return;
    }
    const { entitlement, expiresAt } = await currentEntitlement();
    await httpClient.put(
      '/dev/entitlement',
      { entitlement, expiresAt: expiresAt === null ? null : new Date(expiresAt).toISOString() },
      { headers: buildAuthHeaders(token) },
    );
  }

  async function copyEntitlementAfter<Result>(operation: Promise<Result>): Promise<Result> {
    const result = await operation;
    // The fake also works offline; the next verification copies again.
    await copyEntitlement().catch(() => {});
    return result;
  }

  billing.currentEntitlement = () => copyEntitlementAfter(currentEntitlement());
  billing.purchase = level => copyEntitlementAfter(purchase(level));
  billing.restore = () => copyEntitlementAfter(restore());
  credentialStore.setToken = token => copyEntitlementAfter(setToken(token));
}
