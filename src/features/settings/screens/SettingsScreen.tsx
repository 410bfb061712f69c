import type { ReactNode } from 'react';
import { usePreferences, useUpdatePreferences } from '../../../hooks/usePreferences';
import { useUser } from '../../../hooks/useUser';
import type { RootScreenProps } from '../../../navigation/types';
import { useDeleteAccount } from '../../auth/hooks/useDeleteAccount';
import { useSignOut } from '../../auth/hooks/useSignOut';
import { useSubscriptionStatus } from '../../subscription/hooks/useSubscriptionStatus';
import { SettingsScreenView } from './SettingsScreen.view';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const { email, isSessionExpired } = useUser();
  const { appearance } = usePreferences();
  const subscriptionStatus = useSubscriptionStatus();
  const updatePreferences = useUpdatePreferences();
  const confirmSignOut = useSignOut();
  const { confirmDeletion, isDeleting } = useDeleteAccount();

  return (
    <SettingsScreenView
      email={email}
      isSessionExpired={isSessionExpired}
      isDeletingAccount={isDeleting}
      subscriptionStatus={subscriptionStatus}
      appearance={appearance}
      onChangePreferences={updatePreferences}
      onOpenRoute={routeName => navigation.navigate(routeName)}
      onOpenSubscription={() => navigation.navigate('Subscription', {})}
      onSignOut={confirmSignOut}
      onDeleteAccount={confirmDeletion}
      onBack={() => navigation.goBack()}
    />
  );
}
