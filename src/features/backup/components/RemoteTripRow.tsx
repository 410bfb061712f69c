import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { CheckboxIndicator } from '../../../components/ui/Checkbox';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useToday } from '../../../hooks/useClock';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { createStyles } from '../../../theme/createStyles';
import { radii, spacing } from '../../../theme/tokens';
import { TripCover } from '../../trips/components/TripCover';
import type { RemoteTrip } from '../cloud/remoteTrips';
import { useBackupFormatters } from '../hooks/useBackupFormatters';

export interface SelectableTrip extends RemoteTrip {
  isOnPhone: boolean;
  isSelected: boolean;
}

interface RemoteTripRowProps {
  trip: SelectableTrip;
  isDisabled: boolean;
  onSelect(tripId: string, isSelected: boolean): void;
}

export function RemoteTripRow({ trip, isDisabled, onSelect }: RemoteTripRowProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const today = useToday();
  const { formatCount, formatDateRange } = useFormatters();
  const { formatSize, formatTimestamp } = useBackupFormatters();
  const contents = [
    formatCount(trip.canvasCount, 'page'),
    formatCount(trip.mediaCount, 'photo'),
    formatSize(trip.sizeBytes),
  ];

  return (
    <Touchable
      role="checkbox"
      aria-checked={trip.isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(trip.id, !trip.isSelected)}
      style={[styles.row, trip.isSelected && styles.selectedRow]}
    >
      {!hasLargeText && (
        <TripCover trip={{ coverName: trip.coverName, coverPath: null }} style={styles.cover} />
      )}
      <View style={styles.text}>
        {trip.isOnPhone && <Badge label="On this phone" tone="success" />}
        <Text variant="subheading">{trip.name}</Text>
        <Text variant="caption" color="label">
          {formatDateRange(trip, today)}
        </Text>
        <Text variant="caption" color="label">
          {contents.join(hasLargeText ? '\n' : ' · ')}
        </Text>
        <Text variant="caption" color="muted">
          Backed up: {formatTimestamp(trip.backedUpAt)}
        </Text>
      </View>
      <CheckboxIndicator isChecked={trip.isSelected} isDisabled={isDisabled} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedRow: { borderColor: colors.borderSelected },
  cover: { width: 64, height: 76, borderRadius: radii.md, backgroundColor: colors.raised },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
}));
