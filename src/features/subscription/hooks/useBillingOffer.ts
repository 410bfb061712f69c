import { useQuery } from '@tanstack/react-query';
import { useConnectionType } from '../../../hooks/useConnectionType';
import { useUser } from '../../../hooks/useUser';
import type { LevelOffer } from '../../../services/billing';
import { useServices } from '../../../services/ServicesContext';
import { useVerifyEntitlement } from './useVerifyEntitlement';

export type BillingOffer =
  | { status: 'loading' | 'offline' | 'failed' }
  | { status: 'loaded'; levels: LevelOffer[]; isTrialEligible: boolean };

/** Loads the levels and trial eligibility, and verifies the entitlement so that all three agree. */
export function useBillingOffer(): { offer: BillingOffer; reloadOffer(): void } {
  const { billing } = useServices();
  const { accountId, isSessionExpired } = useUser();
  const isOffline = useConnectionType() === 'offline';
  const verifyEntitlement = useVerifyEntitlement();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['billingOffer', accountId, isSessionExpired, isOffline],
    gcTime: 0,
    async queryFn(): Promise<BillingOffer> {
      const [levels, isTrialEligible] = await Promise.all([
        billing.getLevels(),
        billing.trialEligible(),
        verifyEntitlement(),
      ]);
      return { status: 'loaded', levels, isTrialEligible };
    },
  });
  const failureStatus = isOffline ? 'offline' : 'failed';

  return {
    offer: data ?? { status: isFetching ? 'loading' : failureStatus },
    reloadOffer: () => refetch(),
  };
}
