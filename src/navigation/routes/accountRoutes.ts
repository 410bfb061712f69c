import { SignInScreen } from '../../features/auth/screens/SignInScreen';
import { AboutScreen } from '../../features/settings/screens/AboutScreen';
import { SettingsScreen } from '../../features/settings/screens/SettingsScreen';
import { EntitlementVerifier } from '../../features/subscription/components/EntitlementVerifier';
import { SubscriptionScreen } from '../../features/subscription/screens/SubscriptionScreen';
import type { FeatureRoutes } from './featureRoutes';

export const accountRoutes: FeatureRoutes = {
  screens: {
    About: AboutScreen,
    Settings: SettingsScreen,
    SignIn: SignInScreen,
    Subscription: SubscriptionScreen,
  },
  tasks: [EntitlementVerifier],
};
