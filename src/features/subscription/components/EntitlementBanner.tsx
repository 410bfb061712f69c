import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSubscriptionStatus } from '../hooks/useSubscriptionStatus';
import { describeStatus } from '../utils/subscriptionStatus';

/** Days 5, 6 and 7 of the grace period. */
const NOTICE_DAY_COUNT = 3;

interface EntitlementBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Warns when an unverified subscription is about to lapse, or has lapsed. */
export function EntitlementBanner({ style }: EntitlementBannerProps): ReactNode {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const status = useSubscriptionStatus();

  if (status.kind !== 'unverified' || status.remainingDayCount > NOTICE_DAY_COUNT) {
    return null;
  }
  const { title, message } = describeStatus(status, formatters);
  const action = status.isSessionExpired
    ? { label: 'Sign in', onPress: () => navigation.navigate('SignIn') }
    : { label: 'Details', onPress: () => navigation.navigate('Subscription', {}) };

  return (
    <Banner
      tone="warning"
      icon={CloudAlert}
      title={title}
      message={message}
      action={action}
      style={style}
    />
  );
}
