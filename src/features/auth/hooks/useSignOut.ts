import { revokeSession } from '../../../api/auth';
import { showToast } from '../../../components/common/toasts';
import { useDialogs } from '../../../components/modals/dialogs';
import { clearAccount } from '../../../database/repositories/users';
import { users } from '../../../database/schema/users';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useServices } from '../../../services/ServicesContext';

/** Returns a function that asks, then signs out without waiting for the network. */
export function useSignOut(): () => Promise<void> {
  const { credentialStore, httpClient } = useServices();
  const { confirm } = useDialogs();
  const showErrorToast = useErrorToast();
  const removeAccount = useDatabaseMutation<void>({
    operation: 'signOut',
    tables: [users],
    write: clearAccount,
    onWritten: () => showToast({ type: 'success', message: 'Signed out' }),
  });

  async function signOut(): Promise<void> {
    try {
      const token = await credentialStore.getToken();
      // The token goes first, or the verification that follows the write would still use it.
      await credentialStore.clearToken();
      removeAccount();
      if (token !== null) {
        // Offline, the session is left to expire; the phone held the only copy of its token.
        revokeSession(httpClient, token).catch(() => {});
      }
    } catch (error) {
      showErrorToast(error, {
        operation: 'signOut',
        message: 'Couldn’t sign out.',
        retry: signOut,
      });
    }
  }

  return async function confirmSignOut() {
    const isConfirmed = await confirm({
      type: 'info',
      title: 'Sign out?',
      message:
        'Your trips and alerts stay on this phone. A subscription and cloud backup work only while you’re signed in.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await signOut();
    }
  };
}
