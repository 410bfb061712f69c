import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { spacing } from '../../../theme/tokens';

interface AccountSummaryProps {
  /** Null without an account. */
  email: string | null;
  isSessionExpired: boolean;
  onSignIn(): void;
}

export function AccountSummary({
  email,
  isSessionExpired,
  onSignIn,
}: AccountSummaryProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const hasAccount = email !== null;
  return (
    <View style={styles.summary}>
      <View accessible style={styles.identity}>
        {!hasLargeText && (
          <IconTile icon={hasAccount && !isSessionExpired ? UserRoundCheck : UserRound} size={48} />
        )}
        <View style={styles.text}>
          <Text variant={hasLargeText ? 'bodyStrong' : 'subheading'}>{email ?? 'No account'}</Text>
          <Text variant="detail" color="muted">
            {hasAccount ? 'Your Ridgenote account' : 'Your trips are kept on this phone'}
          </Text>
        </View>
      </View>
      {!hasAccount && <Button size="small" label="Sign in" onPress={onSignIn} />}
      {isSessionExpired && (
        <Banner
          tone="warning"
          icon={KeyRound}
          title="Your session has ended"
          message="Your trips still work."
          action={{ label: 'Sign in', onPress: onSignIn }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingVertical: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
