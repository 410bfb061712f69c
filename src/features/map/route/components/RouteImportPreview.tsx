import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../../components/ui/Banner';
import { Button } from '../../../../components/ui/Button';
import { SectionHeader } from '../../../../components/ui/SectionHeader';
import { useFormatters } from '../../../../hooks/useFormatters';
import { spacing } from '../../../../theme/tokens';
import type { RouteImport } from '../hooks/useImportRoute';
import { useRouteDraft, type SavedRoute } from '../hooks/useRouteDraft';
import type { ImportedWaypoint } from '../utils/newWaypoints';
import type { RouteFile } from '../utils/routeFile';
import { ElevationProfile } from './ElevationProfile';
import { ImportWaypointRow } from './ImportWaypointRow';
import { RouteImportFooter } from './RouteImportFooter';
import { RouteOptionsCard } from './RouteOptionsCard';

export interface RouteImportPreviewProps {
  file: RouteFile;
  saved: SavedRoute;
  /** How many more waypoints the trip may hold. */
  allowedCount: number;
  isImporting: boolean;
  onImport(routeImport: RouteImport): void;
}

function collectSourceIds(waypoints: readonly ImportedWaypoint[]): ReadonlySet<string> {
  return new Set(waypoints.map(waypoint => waypoint.sourceId));
}

export function RouteImportPreview({
  file,
  saved,
  allowedCount,
  isImporting,
  onImport,
}: RouteImportPreviewProps): ReactNode {
  const { formatCount } = useFormatters();
  const draft = useRouteDraft(file, saved);
  const { options, track, waypoints, route } = draft;
  const [selectedIds, setSelectedIds] = useState(() => collectSourceIds(waypoints));
  const selectedWaypoints = waypoints.filter(waypoint => selectedIds.has(waypoint.sourceId));
  const isAllSelected = selectedWaypoints.length === waypoints.length;
  const duplicateCount = file.waypoints.length - waypoints.length;

  const toggleWaypoint = useCallback((sourceId: string) => {
    setSelectedIds(previousIds => {
      const nextIds = new Set(previousIds);
      return nextIds.delete(sourceId) ? nextIds : nextIds.add(sourceId);
    });
  }, []);

  const header = (
    <>
      <View style={styles.cards}>
        {route && <ElevationProfile route={route} />}
        <RouteOptionsCard file={file} saved={saved} draft={draft} />
        {saved.track && options.fileTrack && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            message={`This replaces the trip’s track, ${saved.track.name}.`}
          />
        )}
        {duplicateCount > 0 && (
          <Banner
            tone="success"
            icon={CircleCheck}
            message={`${formatCount(duplicateCount, 'waypoint is', 'waypoints are')} already on this trip.`}
          />
        )}
      </View>
      {waypoints.length > 0 && (
        <SectionHeader
          title="Waypoints"
          count={selectedWaypoints.length}
          trailing={
            <Button
              variant="link"
              size="small"
              label={isAllSelected ? 'Select none' : 'Select all'}
              onPress={() => setSelectedIds(collectSourceIds(isAllSelected ? [] : waypoints))}
            />
          }
          style={styles.sectionHeader}
        />
      )}
    </>
  );

  return (
    <>
      <FlashList
        data={waypoints}
        keyExtractor={waypoint => waypoint.sourceId}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <ImportWaypointRow
            waypoint={item}
            positionMeters={route?.positionsMeters[index]}
            isSelected={selectedIds.has(item.sourceId)}
            onToggle={toggleWaypoint}
          />
        )}
      />
      <RouteImportFooter
        routeImport={{
          newWaypoints: selectedWaypoints,
          newTrack: track === saved.track ? null : track,
          orderingTrail: route && options.isTripReordered ? route.trail : null,
        }}
        allowedCount={allowedCount}
        isImporting={isImporting}
        onTrimSelection={() =>
          setSelectedIds(collectSourceIds(selectedWaypoints.slice(0, allowedCount)))
        }
        onImport={onImport}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
  sectionHeader: {
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 0,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
