import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import type { TripWithCover } from '../../../database/repositories/trips';
import { useFormatters } from '../../../hooks/useFormatters';
import { MAX_COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../../theme/tokens';
import type { IsoDate } from '../../../utils/dates';
import { ReadOnlyBanner } from '../../subscription/components/ReadOnlyBanner';
import { formatTripStatus } from '../utils/tripSchedule';
import { TripCover } from './TripCover';

export interface TripHeaderProps {
  trip: TripWithCover;
  today: IsoDate;
  isReadOnly: boolean;
  onBack(): void;
  onOpenMenu(): void;
  onUpgrade(): void;
}

/** The top of a trip's tab, followed by a banner when the trip is read-only. */
export function TripHeader({
  trip,
  today,
  isReadOnly,
  onBack,
  onOpenMenu,
  onUpgrade,
}: TripHeaderProps): ReactNode {
  const { formatDateRange } = useFormatters();

  return (
    <>
      <View style={styles.bar}>
        <IconButton icon={ChevronLeft} label="Back" iconSize={24} onPress={onBack} />
        <TripCover trip={trip} style={styles.cover} />
        <View style={styles.text}>
          <Text
            role="heading"
            variant="subheading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {trip.name}
          </Text>
          <Text
            variant="caption"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {formatTripStatus(trip, today)} · {formatDateRange(trip, today)}
          </Text>
        </View>
        <IconButton icon={Ellipsis} label="Trip menu" onPress={onOpenMenu} />
      </View>
      {isReadOnly && (
        <ReadOnlyBanner limit="activeTrips" onUpgrade={onUpgrade} style={styles.banner} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.topBar + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  cover: { width: 38, height: 38, marginRight: 10, borderRadius: radii.md },
  text: { flex: 1 },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
