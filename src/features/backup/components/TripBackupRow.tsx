import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { createStyles } from '../../../theme/createStyles';
import { radii, sizes, spacing, type ColorName } from '../../../theme/tokens';
import type { Formatters } from '../../../utils/formatters';
import { TripCover } from '../../trips/components/TripCover';
import type { TripBackupStatus, TripWithBackupStatus } from '../utils/tripBackupStatus';

const TEXT_COLORS: Record<TripBackupStatus, ColorName> = {
  otherAccount: 'muted',
  conflict: 'warning',
  failed: 'danger',
  pending: 'muted',
  uploaded: 'muted',
};

/** A status without an icon needs the hiker's decision, and gets a button. */
const ICONS: Partial<Record<TripBackupStatus, ReactNode>> = {
  failed: <Icon icon={CircleAlert} color="danger" />,
  pending: <Icon icon={Clock} color="muted" />,
  uploaded: <Icon icon={CircleCheck} color="success" />,
};

function describeStatus(trip: TripWithBackupStatus, { formatCount }: Formatters): string {
  const { status, documentState, mediaCount, uploadedMediaCount, failedMediaCount } = trip;
  const remainingCount = mediaCount - uploadedMediaCount;
  switch (status) {
    case 'otherAccount':
      return 'From another account';
    case 'conflict':
      return 'Changed on another phone';
    case 'failed':
      return documentState === 'failed'
        ? 'The latest changes didn’t upload'
        : `${formatCount(failedMediaCount, 'photo')} didn’t upload`;
    case 'pending':
      return remainingCount > 0
        ? `${formatCount(remainingCount, 'photo')} to go`
        : 'Changes waiting';
    case 'uploaded':
      return mediaCount > 0 ? `Backed up, with ${formatCount(mediaCount, 'photo')}` : 'Backed up';
  }
}

interface TripBackupRowProps {
  trip: TripWithBackupStatus;
  onReview(trip: TripWithBackupStatus): void;
}

export function TripBackupRow({ trip, onReview }: TripBackupRowProps): ReactNode {
  const styles = useStyles();
  const formatters = useFormatters();
  const hasLargeText = useHasLargeText();
  const statusIcon = ICONS[trip.status];
  const reviewButton = !statusIcon && (
    <Button
      size="small"
      variant="secondary"
      label="Review"
      accessibilityLabel={`Review ${trip.name}`}
      onPress={() => onReview(trip)}
    />
  );

  return (
    <View style={styles.frame}>
      <View style={styles.row}>
        <TripCover trip={trip} style={styles.cover} />
        <View accessible style={styles.text}>
          <Text variant="bodyStrong">{trip.name}</Text>
          <Text variant="caption" color={TEXT_COLORS[trip.status]}>
            {describeStatus(trip, formatters)}
          </Text>
        </View>
        {statusIcon}
        {!hasLargeText && reviewButton}
      </View>
      {hasLargeText && reviewButton}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { gap: spacing.md, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
  text: { flex: 1, gap: spacing.xxs },
}));
