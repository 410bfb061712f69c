import type { Meta, StoryObj } from '@storybook/react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  buildGpxWaypoint,
  getLoopPoint,
  LOOP_TRACK,
  LOOP_WAYPOINTS,
} from '../../../../../dev/fixtures/gpx';
import { Screen } from '../../../../components/common/Screen';
import { spacing } from '../../../../theme/tokens';
import { measureRoute } from '../utils/measureRoute';
import { buildTrail } from '../utils/trail';
import { ElevationProfile } from './ElevationProfile';

const trail = buildTrail(LOOP_TRACK.points);
const trailWithoutElevations = buildTrail(LOOP_TRACK.points.map(([lat, lon]) => [lat, lon, null]));
const fewWaypoints = LOOP_WAYPOINTS.map((waypoint, index) => ({ ...waypoint, visited: index < 3 }));
const manyWaypoints = Array.from({ length: 300 }, (_, index) => ({
  ...buildGpxWaypoint(`Camp ${index}`, getLoopPoint(index / 300)),
  visited: index < 200,
}));

export default { title: 'Route/Profile' } satisfies Meta;

export const States: StoryObj = {
  render: () => (
    <Screen background="card">
      <ScrollView contentContainerStyle={styles.content}>
        <ElevationProfile route={measureRoute(trail, fewWaypoints)} />
        <ElevationProfile route={measureRoute(trail, fewWaypoints)} waypoints={fewWaypoints} />
        <ElevationProfile route={measureRoute(trail, manyWaypoints)} waypoints={manyWaypoints} />
        <ElevationProfile
          route={measureRoute(trailWithoutElevations, fewWaypoints)}
          waypoints={fewWaypoints}
        />
      </ScrollView>
    </Screen>
  ),
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
});
