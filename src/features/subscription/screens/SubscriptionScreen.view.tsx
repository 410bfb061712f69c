import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../components/common/Screen';
import { Banner } from '../../../components/ui/Banner';
import { IconButton } from '../../../components/ui/IconButton';
import type { Entitlement } from '../../../database/schema/users';
import type { PaidLevel } from '../../../services/billing';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../theme/ThemeContext';
import { photoColors } from '../../../theme/tokens';
import type { Limit } from '../../../utils/LimitError';
import { BillingNotice } from '../components/BillingNotice';
import { LevelTable } from '../components/LevelTable';
import { PurchaseActions } from '../components/PurchaseActions';
import { StatusCard } from '../components/StatusCard';
import { SubscriptionHero } from '../components/SubscriptionHero';
import type { BillingAction, BillingAttempt } from '../hooks/useBillingAction';
import type { BillingOffer } from '../hooks/useBillingOffer';
import type { LimitUsage } from '../hooks/useFreeUsage';
import type { SubscriptionStatus } from '../utils/subscriptionStatus';
import { useStyles } from './SubscriptionScreen.styles';

const LOAD_FAILURES = {
  offline: {
    icon: WifiOff,
    title: 'You’re offline',
    message: 'Go online to change or restore your level.',
  },
  failed: {
    icon: CircleAlert,
    title: 'Couldn’t load the levels',
    message: 'Your trips still work. Try again in a moment.',
  },
};

interface SubscriptionScreenViewProps {
  limit?: Limit;
  entitlement: Entitlement;
  status: SubscriptionStatus;
  usage: readonly LimitUsage[];
  offer: BillingOffer;
  lastAttempt: BillingAttempt | null;
  onRunAction(action: BillingAction): void;
  onReloadOffer(): void;
  onClose(): void;
}

export function SubscriptionScreenView({
  limit,
  entitlement,
  status,
  usage,
  offer,
  lastAttempt,
  onRunAction,
  onReloadOffer,
  onClose,
}: SubscriptionScreenViewProps): ReactNode {
  const styles = useStyles();
  const { Gradient } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isBasicSufficient =
    limit !== 'cloudBackup' && (entitlement === 'free' || entitlement === 'trial');
  const [selectedLevel, setSelectedLevel] = useState<PaidLevel>(
    isBasicSufficient ? 'basic' : 'plus',
  );
  // A pending purchase can be approved while this screen is open.
  const isAttemptGranted = lastAttempt?.action === entitlement;

  return (
    <Screen edges={['bottom']}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <SubscriptionHero limit={limit} />
        <View style={styles.details}>
          <StatusCard status={status} usage={usage} />
          <LevelTable
            levels={offer.status === 'loaded' ? offer.levels : []}
            selectedLevel={selectedLevel}
            onSelect={setSelectedLevel}
          />
        </View>
      </ScrollView>
      <View style={[styles.statusBarScrim, { height: 2 * insets.top }]}>
        <Gradient colors={[photoColors.skyScrim, photoColors.transparent]} locations={[0, 1]} />
      </View>
      <IconButton
        icon={X}
        label="Close"
        isFloating
        onPress={onClose}
        style={[styles.closeButton, { top: insets.top }]}
      />
      <View style={styles.footer}>
        {lastAttempt?.outcome && !isAttemptGranted && (
          <BillingNotice
            outcome={lastAttempt.outcome}
            onRetry={() => onRunAction(lastAttempt.action)}
          />
        )}
        <View style={styles.actions}>
          {offer.status === 'loading' && (
            <ActivityIndicator aria-label="Loading levels" color={colors.primary} />
          )}
          {(offer.status === 'offline' || offer.status === 'failed') && (
            <Banner
              tone="neutral"
              {...LOAD_FAILURES[offer.status]}
              action={{ label: 'Retry', onPress: onReloadOffer }}
            />
          )}
          {offer.status === 'loaded' && (
            <PurchaseActions
              levels={offer.levels}
              selectedLevel={selectedLevel}
              entitlement={entitlement}
              isTrialEligible={offer.isTrialEligible}
              runningAction={lastAttempt?.outcome === null ? lastAttempt.action : null}
              onRunAction={onRunAction}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}
