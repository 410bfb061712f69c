import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet } from '../../../components/modals/Sheet';
import { SheetList } from '../../../components/modals/SheetList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Icon } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { SearchField } from '../../../components/ui/SearchField';
import { Text } from '../../../components/ui/Text';
import type { Waypoint } from '../../../database/schema/waypoints';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme/tokens';
import { useWaypoints } from '../../map/hooks/useWaypoints';
import { filterWaypoints } from '../../map/utils/waypointList';

interface SelectionProps {
  selectedId: string | null;
  onSelect(waypoint: Waypoint): void;
}

interface WaypointOptionsProps extends SelectionProps {
  waypoints: readonly Waypoint[];
}

/** Returns the matches of `query`, the visited ones last: a to-do is usually for the trail ahead. */
function listOptions(waypoints: readonly Waypoint[], query: string): Waypoint[] {
  const matches = query === '' ? waypoints : filterWaypoints(waypoints, query);
  return [
    ...matches.filter(({ visited }) => !visited),
    ...matches.filter(({ visited }) => visited),
  ];
}

function WaypointOptions({ waypoints, selectedId, onSelect }: WaypointOptionsProps): ReactNode {
  const { formatNumber } = useFormatters();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => listOptions(waypoints, query), [waypoints, query]);

  return (
    <>
      <SearchField label="Search waypoints" value={query} onChangeText={setQuery} />
      <SheetList
        key={query}
        data={matches}
        keyExtractor={waypoint => waypoint.id}
        renderItem={({ item }) => (
          <ListRow
            role="radio"
            aria-checked={item.id === selectedId}
            icon={MapPin}
            label={item.name}
            description={`Waypoint ${formatNumber(item.order)}${item.visited ? ' · Visited' : ''}`}
            trailing={item.id === selectedId ? <Icon icon={Check} color="primary" /> : null}
            onPress={() => onSelect(item)}
          />
        )}
        ListEmptyComponent={
          <Text color="muted" align="center" style={styles.noMatches}>
            No waypoint matches “{query.trim()}”.
          </Text>
        }
      />
    </>
  );
}

interface WaypointPickerSheetProps extends SelectionProps {
  tripId: string;
  onClose(): void;
}

export function WaypointPickerSheet({
  tripId,
  onClose,
  ...selectionProps
}: WaypointPickerSheetProps): ReactNode {
  const waypoints = useWaypoints(tripId);
  const hasWaypoints = waypoints.length > 0;

  return (
    <Sheet title="Link a waypoint" layout={hasWaypoints ? 'list' : 'content'} onClose={onClose}>
      {hasWaypoints ? (
        <WaypointOptions waypoints={waypoints} {...selectionProps} />
      ) : (
        <EmptyState
          illustration={<IconTile icon={MapPin} size={64} />}
          title="No waypoints yet"
          message="Add them on the Map tab, then link to-dos to the places where they happen."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  noMatches: { padding: spacing.xxl },
});
