import { useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { deleteAccount } from '../../../api/account';
import { getErrorStatus } from '../../../api/httpClient';
import { showToast } from '../../../components/common/toasts';
import { useDialogs, type ConfirmationOptions } from '../../../components/modals/dialogs';
import { useDatabase } from '../../../database/DatabaseContext';
import { BACKUP_STATE_TABLES, resetBackupState } from '../../../database/repositories/backup';
import { clearAccount, getUser } from '../../../database/repositories/users';
import { users } from '../../../database/schema/users';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import type { Services } from '../../../services/services';
import { useServices } from '../../../services/ServicesContext';
import { useSignInPrompt } from './useSignInPrompt';

const SIGN_IN_CONFIRMATION: ConfirmationOptions = {
  type: 'warning',
  title: 'Sign in first',
  message: 'Your session has ended, so we need to check that this account is yours.',
  confirmLabel: 'Continue',
};

const RETRY_CONFIRMATION: ConfirmationOptions = {
  type: 'warning',
  title: 'Couldn’t delete your account',
  message: 'The deletion wasn’t confirmed. Check your connection and try again.',
  confirmLabel: 'Retry',
};

async function deleteRemoteAccount({
  crashReporter,
  credentialStore,
  httpClient,
}: Services): Promise<'deleted' | 'signInRequired' | 'failed'> {
  try {
    const token = await credentialStore.getToken();
    if (token === null) {
      return 'signInRequired';
    }
    await deleteAccount(httpClient, token);
    await credentialStore.clearToken();
    return 'deleted';
  } catch (error) {
    if (!isAxiosError(error)) {
      crashReporter.reportError(error, 'deleteAccount');
    }
    return getErrorStatus(error) === 401 ? 'signInRequired' : 'failed';
  }
}

interface AccountDeletion {
  /** Asks, then deletes. Nothing changes on the phone until the server confirms. */
  confirmDeletion(): Promise<void>;
  isDeleting: boolean;
}

export function useDeleteAccount(): AccountDeletion {
  const services = useServices();
  const database = useDatabase();
  const { confirm } = useDialogs();
  const promptSignIn = useSignInPrompt();
  const remoteDeletion = useMutation({ mutationFn: deleteRemoteAccount });
  const removeAccount = useDatabaseMutation<void>({
    operation: 'deleteAccount',
    tables: [users, ...BACKUP_STATE_TABLES],
    write(transaction) {
      resetBackupState(transaction);
      clearAccount(transaction);
    },
    onWritten: () => showToast({ type: 'success', message: 'Account deleted' }),
  });

  async function runDeletion(): Promise<void> {
    const outcome = await remoteDeletion.mutateAsync(services);
    if (outcome === 'deleted') {
      removeAccount();
    } else if (outcome === 'failed' && (await confirm(RETRY_CONFIRMATION))) {
      await runDeletion();
    } else if (outcome === 'signInRequired' && (await confirm(SIGN_IN_CONFIRMATION))) {
      // The hiker may sign in to a different account, so the question is asked again.
      promptSignIn({ onSignedIn: confirmDeletion });
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      type: 'danger',
      title: 'Delete your account?',
      message: `This permanently removes ${getUser(database).email}, its subscription and its cloud backup. The trips on this phone stay.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await runDeletion();
    }
  }

  return { confirmDeletion, isDeleting: remoteDeletion.isPending };
}
