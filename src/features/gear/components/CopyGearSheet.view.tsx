import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/modals/Sheet';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Icon } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { GearSourceTrip } from '../../../database/repositories/gearItems';
import { useFormatters } from '../../../hooks/useFormatters';
import { radii, sizes, spacing } from '../../../theme/tokens';
import type { IsoDate } from '../../../utils/dates';
import { TripCover } from '../../trips/components/TripCover';

interface CopyGearSheetViewProps {
  sourceTrips: readonly GearSourceTrip[];
  today: IsoDate;
  /** The date that the copies get. */
  requiredDate: IsoDate;
  onCopy(sourceTripId: string): void;
  onClose(): void;
}

export function CopyGearSheetView({
  sourceTrips,
  today,
  requiredDate,
  onCopy,
  onClose,
}: CopyGearSheetViewProps): ReactNode {
  const { formatCount, formatDate, formatDateRange } = useFormatters();

  return (
    <Sheet title="Copy from another trip" onClose={onClose}>
      {sourceTrips.length === 0 ? (
        <EmptyState
          illustration={<IconTile icon={Copy} size={64} />}
          title="Nothing to copy yet"
          message="No other trip has gear. Build this list once, and your next trip can start from it."
        />
      ) : (
        <Text variant="detail" color="muted">
          Items arrive unpacked and due {formatDate(requiredDate, 'medium')}.
        </Text>
      )}
      {sourceTrips.map(trip => {
        const countText = formatCount(trip.itemCount, 'item');
        return (
          <Touchable
            key={trip.id}
            aria-label={`Copy ${countText} from ${trip.name}`}
            onPress={() => onCopy(trip.id)}
            style={styles.trip}
          >
            <TripCover trip={trip} style={styles.cover} />
            <View style={styles.text}>
              <Text variant="bodyStrong" numberOfLines={2}>
                {trip.name}
              </Text>
              <Text variant="caption" color="muted">
                {countText} · {formatDateRange(trip, today)}
              </Text>
            </View>
            <Icon icon={Copy} color="primary" />
          </Touchable>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  trip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { width: sizes.control, height: sizes.control, borderRadius: radii.md },
  text: { flex: 1, gap: spacing.xxs },
});
