import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Screen } from '../../../components/common/Screen';
import { TopBar } from '../../../components/common/TopBar';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { AccountBenefits } from '../components/AccountBenefits';
import { CodeStep, type CodeStepProps } from '../components/CodeStep';
import { SignInFailureBanner } from '../components/SignInFailureBanner';
import { SignInStep } from '../components/SignInStep';
import type { SentCode } from '../hooks/useSignIn';
import { emailFormSchema } from '../utils/signInForm';
import { styles } from './SignInScreen.styles';

const STEP_COUNT = 2;

interface SignInScreenViewProps extends Omit<CodeStepProps, 'sentCode'> {
  initialEmail: string;
  /** Null shows the email step. */
  sentCode: SentCode | null;
  onClose(): void;
}

export function SignInScreenView({
  initialEmail,
  sentCode,
  onClose,
  ...stepProps
}: SignInScreenViewProps): ReactNode {
  const { pendingRequestType, failure, onSendCode, onEditEmail } = stepProps;
  // The form outlives its step, so the address is still there after going back from the code.
  const { control, handleSubmit } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(emailFormSchema),
  });
  const submitEmail = handleSubmit(({ email }) => onSendCode(email));
  const stepNumber = sentCode ? 2 : 1;

  return (
    <Screen background="card" avoidsKeyboard>
      <TopBar
        title="Sign in"
        leading={sentCode ? 'back' : 'close'}
        onBack={sentCode ? onEditEmail : onClose}
      />
      <View style={styles.progress}>
        <ProgressBar
          label={`Step ${stepNumber} of ${STEP_COUNT}`}
          fraction={stepNumber / STEP_COUNT}
        />
      </View>
      {sentCode ? (
        <CodeStep sentCode={sentCode} {...stepProps} />
      ) : (
        <SignInStep
          title="What’s your email?"
          message="We’ll send you a code, so there’s no password. If you’re new, this creates your account."
        >
          <FormTextField
            control={control}
            name="email"
            label="Email"
            placeholder="name@example.com"
            autoFocus
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            submitBehavior="submit"
            onSubmitEditing={() => submitEmail()}
          />
          {failure && <SignInFailureBanner failure={failure} onRetry={submitEmail} />}
          <Button label="Send code" isLoading={pendingRequestType !== null} onPress={submitEmail} />
          <AccountBenefits />
        </SignInStep>
      )}
    </Screen>
  );
}
