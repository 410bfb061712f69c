import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../../components/common/Logo';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { radii, spacing } from '../../../theme/tokens';
import type { LimitUsage } from '../hooks/useFreeUsage';
import { FREE_LIMITS, type CountedLimit } from '../utils/limits';
import { describeStatus, type SubscriptionStatus } from '../utils/subscriptionStatus';

const UNIT_NAMES: Record<CountedLimit, string> = {
  activeTrips: 'active trip',
  canvases: 'canvases',
  waypoints: 'waypoints',
};

const ICONS: Record<SubscriptionStatus['kind'], ReactNode> = {
  free: <Logo size={36} />,
  active: <Logo size={36} />,
  expired: <IconTile icon={CalendarX} tone="warning" />,
  unverified: <IconTile icon={CloudAlert} tone="warning" />,
};

function formatUsage(usage: readonly LimitUsage[]): string {
  return usage
    .map(({ limit, usedCount }) => `${usedCount} of ${FREE_LIMITS[limit]} ${UNIT_NAMES[limit]}`)
    .join(' · ');
}

interface StatusCardProps {
  status: SubscriptionStatus;
  usage: readonly LimitUsage[];
}

export function StatusCard({ status, usage }: StatusCardProps): ReactNode {
  const { title, message } = describeStatus(status, useFormatters());
  const isUsageShown = status.kind === 'free' && usage.some(({ usedCount }) => usedCount > 0);

  return (
    <Card accessible variant="filled" style={styles.card}>
      {ICONS[status.kind]}
      <View style={styles.text}>
        <Text variant="detailStrong">{title}</Text>
        <Text variant="caption" color="muted">
          {isUsageShown ? formatUsage(usage) : message}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  text: { flex: 1 },
});
