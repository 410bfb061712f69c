import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../../../../components/ui/Card';
import { Text } from '../../../../components/ui/Text';
import type { Waypoint } from '../../../../database/schema/waypoints';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useHasLargeText } from '../../../../hooks/useHasLargeText';
import { spacing, type ColorName } from '../../../../theme/tokens';
import type { MeasuredRoute } from '../utils/measureRoute';
import { getRouteProgress } from '../utils/routeProgress';
import { measureSection } from '../utils/trail';
import { ElevationChart } from './ElevationChart';

interface StatisticProps {
  label: string;
  value: string;
  color?: ColorName;
}

function Statistic({ label, value, color }: StatisticProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View
      accessible
      aria-label={`${label}, ${value}`}
      style={hasLargeText && styles.statisticColumn}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="bodyStrong" color={color}>
        {value}
      </Text>
    </View>
  );
}

interface ElevationProfileProps {
  route: MeasuredRoute;
  /** The waypoints that `route` was measured with. Without them, none counts as visited. */
  waypoints?: readonly Pick<Waypoint, 'visited'>[];
  style?: StyleProp<ViewStyle>;
}

/** The totals of a track, above its profile with the waypoints and the progress so far. */
export function ElevationProfile({
  route,
  waypoints = [],
  style,
}: ElevationProfileProps): ReactNode {
  const { formatDistance, formatElevation } = useFormatters();
  const { trail } = route;
  const { elevationChange } = measureSection(trail, 0, trail.lengthMeters);
  const progress = getRouteProgress(route, waypoints);

  return (
    <Card variant="filled" style={[styles.card, style]}>
      <View style={styles.statistics}>
        <Statistic label="Trail" value={formatDistance(trail.lengthMeters)} />
        {elevationChange && (
          <>
            <Statistic label="Ascent" value={formatElevation(elevationChange.ascentMeters)} />
            <Statistic label="Descent" value={formatElevation(elevationChange.descentMeters)} />
          </>
        )}
        {progress && (
          <Statistic label="Walked" value={formatDistance(progress.walkedMeters)} color="primary" />
        )}
      </View>
      {elevationChange ? (
        <ElevationChart
          trail={trail}
          markers={route.visits.map(({ positionMeters, waypointIndex }) => ({
            positionMeters,
            isVisited: waypoints[waypointIndex]?.visited ?? false,
          }))}
          progress={progress}
        />
      ) : (
        <Text variant="caption" color="muted">
          This track has no elevations, so there is no profile.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  statisticColumn: { minWidth: '48%' },
});
