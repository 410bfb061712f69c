import type { ReactNode } from 'react';
import { showToast } from '../../../components/common/toasts';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useUser } from '../../../hooks/useUser';
import type { RootScreenProps } from '../../../navigation/types';
import { useSignIn } from '../hooks/useSignIn';
import { SignInScreenView } from './SignInScreen.view';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactNode {
  const { email } = useUser();
  const flow = useSignIn(() => {
    showToast({ type: 'success', message: 'You’re signed in' });
    navigation.goBack();
  });

  useBackHandler(flow.editEmail, flow.sentCode !== null);

  return (
    <SignInScreenView
      initialEmail={email ?? ''}
      sentCode={flow.sentCode}
      code={flow.enteredCode}
      pendingRequestType={flow.pendingRequestType}
      failure={flow.failure}
      onSendCode={flow.requestCode}
      onRetry={flow.retryRequest}
      onChangeCode={flow.changeCode}
      onEditEmail={flow.editEmail}
      onClose={() => navigation.goBack()}
    />
  );
}
