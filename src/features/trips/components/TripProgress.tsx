import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { photoColors, radii, spacing } from '../../../theme/tokens';
import { countDays, getDayNumber, type DateRange, type IsoDate } from '../../../utils/dates';

const MAX_SEGMENT_COUNT = 14;

interface TripProgressProps {
  trip: DateRange;
  today: IsoDate;
}

/** One segment per day over the cover photo; a longer trip gets a single bar. */
export function TripProgress({ trip, today }: TripProgressProps): ReactNode {
  const dayCount = countDays(trip);
  const reachedDayCount = Math.max(0, getDayNumber(trip, today));
  const fractions =
    dayCount > MAX_SEGMENT_COUNT
      ? [reachedDayCount / dayCount]
      : Array.from({ length: dayCount }, (_, index) => (index < reachedDayCount ? 1 : 0));

  return (
    <View style={styles.segments}>
      {fractions.map((fraction, index) => (
        <View key={index} style={styles.segment}>
          <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: spacing.xs, marginTop: 10 },
  segment: { flex: 1, borderRadius: radii.pill, backgroundColor: photoColors.foregroundFaint },
  fill: { height: 4, borderRadius: radii.pill, backgroundColor: photoColors.foreground },
});
