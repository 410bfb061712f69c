import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { useTheme } from '../../../theme/ThemeContext';
import { spacing, typography } from '../../../theme/tokens';
import { useCountdown } from '../hooks/useCountdown';
import type { SentCode, SignInRequest } from '../hooks/useSignIn';
import type { SignInFailure } from '../utils/signInFailure';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  extractCode,
  formatCountdown,
  RESEND_DELAY_MS,
} from '../utils/signInForm';
import { SignInFailureBanner } from './SignInFailureBanner';
import { SignInStep } from './SignInStep';

interface CodeStepProps {
  sentCode: SentCode;
  pendingRequestType: SignInRequest['type'] | null;
  failure: SignInFailure | null;
  onSendRequest(request: SignInRequest): void;
  onRetry(): void;
  onEditCode(): void;
  onEditEmail(): void;
}

export function CodeStep({
  sentCode: { email, sentAt },
  pendingRequestType,
  failure,
  onSendRequest,
  onRetry,
  onEditCode,
  onEditEmail,
}: CodeStepProps): ReactNode {
  const { colors } = useTheme();
  const [code, setCode] = useState('');
  const secondsToExpiry = useCountdown(sentAt + CODE_LIFETIME_MS);
  const secondsToResend = useCountdown(sentAt + RESEND_DELAY_MS);
  const isExpired = secondsToExpiry === 0 || failure?.reason === 'expiredCode';
  const wrongCodeError =
    failure?.reason === 'wrongCode' ? 'That code isn’t right. Check the latest email.' : undefined;

  function handleChangeText(text: string): void {
    const nextCode = extractCode(text);
    // Ignoring input keeps the keyboard open; making the field read-only would close it.
    if (pendingRequestType !== null || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      onSendRequest({ type: 'verifyCode', email, code: nextCode });
    } else {
      onEditCode();
    }
  }

  return (
    <SignInStep
      title="Check your email"
      message={
        <>
          Enter the six-digit code that we sent to <Text variant="bodyStrong">{email}</Text>
        </>
      }
    >
      <TextField
        label="Code"
        value={code}
        onChangeText={handleChangeText}
        error={isExpired ? 'That code has expired. Send a new one.' : wrongCodeError}
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.input}
        trailing={
          <View style={styles.status}>
            {pendingRequestType === 'verifyCode' ? (
              <ActivityIndicator aria-label="Checking the code" color={colors.primary} />
            ) : (
              <Text
                variant="detailStrong"
                color={isExpired ? 'danger' : 'muted'}
                style={styles.countdown}
              >
                {isExpired ? 'Expired' : `${formatCountdown(secondsToExpiry)} left`}
              </Text>
            )}
          </View>
        }
      />
      {failure && <SignInFailureBanner failure={failure} onRetry={onRetry} />}
      <View style={styles.actions}>
        <Button
          variant={isExpired ? 'primary' : 'secondary'}
          label={
            secondsToResend > 0
              ? `Send a new code in ${formatCountdown(secondsToResend)}`
              : 'Send a new code'
          }
          isDisabled={secondsToResend > 0}
          isLoading={pendingRequestType === 'sendCode'}
          onPress={() => onSendRequest({ type: 'sendCode', email })}
        />
        <Button variant="link" size="small" label="Use a different email" onPress={onEditEmail} />
      </View>
      <Text variant="caption" color="muted" align="center">
        No email? Look in your spam folder.
      </Text>
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    fontVariant: ['tabular-nums'],
    letterSpacing: spacing.sm,
  },
  status: { paddingRight: spacing.lg },
  countdown: { fontVariant: ['tabular-nums'] },
  actions: { gap: spacing.xs },
});
