import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoScrim } from '../../../components/common/PhotoScrim';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { createStyles } from '../../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../../theme/tokens';
import { isWithinRange } from '../../../utils/dates';
import { formatTripStatus } from '../utils/tripSchedule';
import { SwipeableTrip, type TripItemProps } from './SwipeableTrip';
import { TripCover } from './TripCover';
import { TripProgress } from './TripProgress';

export function TripHeroCard(props: TripItemProps): ReactNode {
  const { trip, today } = props;
  const styles = useStyles();
  const { formatDateRange, formatNumber } = useFormatters();
  const hasLargeText = useHasLargeText();
  const isInProgress = isWithinRange(trip, today);

  return (
    <SwipeableTrip {...props} style={styles.card} contentStyle={styles.content}>
      <View style={styles.photo}>
        <TripCover trip={trip} style={StyleSheet.absoluteFill} />
        <PhotoScrim />
        <View style={styles.status}>
          <Icon icon={isInProgress ? Footprints : CalendarDays} color="primary" size={16} />
          <Text variant="detailStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {formatTripStatus(trip, today)}
          </Text>
        </View>
        <Text variant="title" color="onPrimary" numberOfLines={2}>
          {trip.name}
        </Text>
        <Text variant="detail" color="onPrimary">
          {formatDateRange(trip, today)}
        </Text>
        {isInProgress && <TripProgress trip={trip} today={today} />}
      </View>
      <View style={styles.statistics}>
        <View style={[styles.count, styles.divider]}>
          <Text variant="caption" color="muted">
            Gear left
          </Text>
          <Text variant="subheading">{formatNumber(trip.unpackedGearCount)}</Text>
        </View>
        <View style={[styles.count, !hasLargeText && styles.divider]}>
          <Text variant="caption" color="muted">
            To-dos left
          </Text>
          <Text variant="subheading">{formatNumber(trip.openTodoCount)}</Text>
        </View>
        <View style={[styles.waypoint, hasLargeText && styles.wrappedWaypoint]}>
          <Text variant="caption" color="muted">
            Next waypoint
          </Text>
          {trip.nextWaypointName === null ? (
            <Text color="muted">None ahead</Text>
          ) : (
            <View style={styles.waypointRow}>
              <Icon icon={MapPin} color="primary" size={16} />
              <Text
                variant="subheading"
                numberOfLines={hasLargeText ? 2 : 1}
                style={styles.waypointName}
              >
                {trip.nextWaypointName}
              </Text>
            </View>
          )}
        </View>
      </View>
    </SwipeableTrip>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm, borderRadius: radii.xl },
  content: { backgroundColor: colors.card },
  photo: {
    minHeight: 244,
    padding: spacing.lg,
    paddingBottom: 14,
    backgroundColor: colors.controlOutline,
  },
  status: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -spacing.xs,
    marginRight: -spacing.xs,
    marginBottom: 'auto',
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
    borderColor: colors.border,
  },
  count: { gap: spacing.xs },
  divider: { paddingRight: 14, borderRightWidth: 1, borderColor: colors.border },
  waypoint: { flex: 1, minWidth: 110, gap: spacing.xs },
  wrappedWaypoint: { minWidth: '100%' },
  waypointRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  waypointName: { flex: 1 },
}));
