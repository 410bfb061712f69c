import { EntitlementVerifier } from '../../features/subscription/components/EntitlementVerifier';
import { SubscriptionScreen } from '../../features/subscription/screens/SubscriptionScreen';
import type { FeatureRoutes } from './featureRoutes';

export const accountRoutes: FeatureRoutes = {
  screens: { Subscription: SubscriptionScreen },
  tasks: [EntitlementVerifier],
};
