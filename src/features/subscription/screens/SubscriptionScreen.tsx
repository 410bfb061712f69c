import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { LightStatusBar } from '../../../components/common/LightStatusBar';
import type { RootScreenProps } from '../../../navigation/types';
import { useBillingAction } from '../hooks/useBillingAction';
import { useBillingOffer } from '../hooks/useBillingOffer';
import { useEntitlement } from '../hooks/useEntitlement';
import { useFreeUsage } from '../hooks/useFreeUsage';
import { useSubscriptionStatus } from '../hooks/useSubscriptionStatus';
import { isLimitLifted } from '../utils/limits';
import { SubscriptionScreenView } from './SubscriptionScreen.view';

export function SubscriptionScreen({
  navigation,
  route,
}: RootScreenProps<'Subscription'>): ReactNode {
  const { limit, tripId } = route.params;
  const entitlement = useEntitlement();
  const status = useSubscriptionStatus();
  const usage = useFreeUsage(limit === 'activeTrips' ? undefined : tripId);
  const { offer, reloadOffer } = useBillingOffer();
  const { runAction, lastAttempt } = useBillingAction();
  const isFocused = useIsFocused();
  const [initialEntitlement] = useState(entitlement);
  const hasLiftedLimit =
    limit !== undefined && entitlement !== initialEntitlement && isLimitLifted(entitlement, limit);

  // The action that reached the limit continues when its screen regains focus.
  useEffect(() => {
    if (hasLiftedLimit && isFocused) {
      navigation.goBack();
    }
  }, [hasLiftedLimit, isFocused, navigation]);

  return (
    <>
      <LightStatusBar />
      <SubscriptionScreenView
        limit={limit}
        entitlement={entitlement}
        status={status}
        usage={usage}
        offer={offer}
        lastAttempt={lastAttempt}
        onRunAction={runAction}
        onReloadOffer={reloadOffer}
        onClose={() => navigation.goBack()}
      />
    </>
  );
}
