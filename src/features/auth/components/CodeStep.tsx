import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useTheme } from '../../../theme/ThemeContext';
import { sizes, spacing } from '../../../theme/tokens';
import { useCountdown } from '../hooks/useCountdown';
import type { SentCode, SignInRequestType } from '../hooks/useSignIn';
import type { SignInFailure } from '../utils/signInFailure';
import { CODE_LIFETIME_MS, formatCountdown, RESEND_DELAY_MS } from '../utils/signInForm';
import { CodeField } from './CodeField';
import { SignInFailureBanner } from './SignInFailureBanner';
import { SignInStep } from './SignInStep';

export interface CodeStepProps {
  sentCode: SentCode;
  code: string;
  pendingRequestType: SignInRequestType | null;
  failure: SignInFailure | null;
  onSendCode(email: string): void;
  onChangeCode(text: string): void;
  onRetry(): void;
  onEditEmail(): void;
}

export function CodeStep({
  sentCode: { email, sentAt },
  code,
  pendingRequestType,
  failure,
  onSendCode,
  onChangeCode,
  onRetry,
  onEditEmail,
}: CodeStepProps): ReactNode {
  const { colors } = useTheme();
  const secondsToExpiry = useCountdown(sentAt + CODE_LIFETIME_MS);
  const secondsToResend = useCountdown(sentAt + RESEND_DELAY_MS);
  const isVerifying = pendingRequestType === 'verifyCode';
  const isExpired = secondsToExpiry === 0 || failure?.reason === 'expiredCode';
  const wrongCodeError =
    failure?.reason === 'wrongCode' ? 'That code isn’t right. Check the latest email.' : undefined;

  return (
    <SignInStep
      title="Check your email"
      message={
        <>
          Enter the six-digit code that we sent to <Text variant="bodyStrong">{email}</Text>
        </>
      }
    >
      <CodeField
        code={code}
        error={isExpired ? 'That code has expired. Send a new one.' : wrongCodeError}
        onChangeText={onChangeCode}
      />
      {!isExpired && (
        <View style={styles.status}>
          {isVerifying ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon icon={Timer} color="label" size={16} />
          )}
          <Text variant="detailStrong" color="label" style={styles.countdown}>
            {isVerifying ? 'Checking the code' : `Expires in ${formatCountdown(secondsToExpiry)}`}
          </Text>
        </View>
      )}
      {failure && <SignInFailureBanner failure={failure} onRetry={onRetry} />}
      <View style={styles.resend}>
        {secondsToResend > 0 ? (
          <Text variant="detail" color="muted" align="center" style={styles.countdown}>
            {`No email? Look in your spam folder.\nYou can send a new code in ${formatCountdown(secondsToResend)}.`}
          </Text>
        ) : (
          <Button
            variant={isExpired ? 'primary' : 'secondary'}
            label="Send a new code"
            isLoading={pendingRequestType === 'sendCode'}
            onPress={() => onSendCode(email)}
          />
        )}
      </View>
      <Button variant="link" size="small" label="Use a different email" onPress={onEditEmail} />
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  countdown: { fontVariant: ['tabular-nums'] },
  resend: { minHeight: sizes.control, justifyContent: 'center', marginBottom: -spacing.sm },
});
