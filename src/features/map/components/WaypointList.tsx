import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import type { SheetAction } from '../../../components/modals/ActionSheet';
import { Button } from '../../../components/ui/Button';
import { ListRow } from '../../../components/ui/ListRow';
import { SearchField } from '../../../components/ui/SearchField';
import { Text } from '../../../components/ui/Text';
import type { Waypoint } from '../../../database/schema/waypoints';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme/tokens';
import { ElevationProfile } from '../route/components/ElevationProfile';
import type { MeasuredRoute } from '../route/utils/measureRoute';
import { findNextWaypoint, formatLeg, getLeg } from '../utils/legs';
import { countEarlierWaypoints, filterWaypoints, isLongList } from '../utils/waypointList';
import { WaypointRow, type WaypointRowCallbacks } from './WaypointRow';

/** In screen heights. Each row of a reorderable list carries several animations. */
const RENDER_WINDOW_SIZE = 5;
const CELL_ANIMATIONS = { opacity: 1 };

interface WaypointListProps {
  waypoints: readonly Waypoint[];
  route: MeasuredRoute | null;
  /** Waypoints with a higher `order` are read-only. */
  editableCount: number;
  /** Shown above everything else. */
  banner: ReactNode;
  /** Shown below the last row. */
  routeActions: readonly SheetAction[];
  /** Each callback keeps its identity, so that unchanged rows do not render again. */
  rowCallbacks: WaypointRowCallbacks;
  bottomPadding: number;
  onSearchFocus(): void;
}

export function WaypointList({
  waypoints,
  route,
  editableCount,
  banner,
  routeActions,
  rowCallbacks,
  bottomPadding,
  onSearchFocus,
}: WaypointListProps): ReactNode {
  const formatters = useFormatters();
  const [listGesture] = useState(() => Gesture.Pan());
  const listRef = useRef<FlatList<Waypoint>>(null);
  const [query, setQuery] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  // Fixed when the list opens, so that ticking a waypoint does not shift the rows.
  const [maxHiddenCount, setMaxHiddenCount] = useState(() => countEarlierWaypoints(waypoints));
  const isFiltered = query.trim() !== '';
  // The field moves to the top of the list, which leaves room for its matches above the keyboard.
  const isSearching = isSearchFocused || isFiltered;
  const hiddenCount = isFiltered ? 0 : Math.min(maxHiddenCount, countEarlierWaypoints(waypoints));
  const nextWaypoint = findNextWaypoint(waypoints);
  const rows = useMemo(
    () => (isFiltered ? filterWaypoints(waypoints, query) : waypoints.slice(hiddenCount)),
    [hiddenCount, isFiltered, query, waypoints],
  );

  function getDetail(waypoint: Waypoint): string {
    if (waypoint.visited) {
      return 'Visited';
    }
    const leg = getLeg(waypoint, waypoints, route);
    return leg ? formatLeg(leg, formatters) : 'Start';
  }

  function renderRow({ item }: { item: Waypoint }): ReactElement {
    return (
      <WaypointRow
        {...rowCallbacks}
        waypoint={item}
        detail={getDetail(item)}
        isNext={item === nextWaypoint}
        isReadOnly={item.order > editableCount}
        listGesture={isFiltered ? null : listGesture}
      />
    );
  }

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    const waypoint = rows[from];
    if (waypoint) {
      rowCallbacks.onMove({ ...waypoint, order: waypoint.order + to - from });
    }
  }

  function handleSearchFocus(): void {
    setIsSearchFocused(true);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    onSearchFocus();
  }

  const header = (
    <View>
      {banner && !isSearching && <View style={styles.section}>{banner}</View>}
      {route && !isSearching && (
        <ElevationProfile route={route} waypoints={waypoints} style={styles.section} />
      )}
      {(isLongList(waypoints) || isSearching) && (
        <View style={[styles.section, styles.toolbar]}>
          <SearchField
            label="Find waypoint"
            value={query}
            onChangeText={setQuery}
            onFocus={handleSearchFocus}
            onBlur={() => setIsSearchFocused(false)}
            style={styles.searchField}
          />
          {hiddenCount > 0 && (
            <Button
              label={`${formatters.formatNumber(hiddenCount)} earlier`}
              accessibilityLabel={`Show ${formatters.formatCount(hiddenCount, 'earlier waypoint')}`}
              icon={ChevronUp}
              variant="secondary"
              size="small"
              onPress={() => setMaxHiddenCount(0)}
            />
          )}
        </View>
      )}
      {isFiltered && rows.length === 0 && (
        <Text role="alert" color="muted" align="center" style={styles.noMatches}>
          No waypoint has that in its name or note.
        </Text>
      )}
    </View>
  );

  return (
    <ReorderableList
      // The list stores row positions by index, and showing the earlier rows shifts every index.
      key={maxHiddenCount}
      ref={listRef}
      data={rows}
      keyExtractor={waypoint => waypoint.id}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View>
          {!isFiltered && routeActions.map(action => <ListRow key={action.label} {...action} />)}
        </View>
      }
      panGesture={listGesture}
      cellAnimations={CELL_ANIMATIONS}
      autoscrollThresholdOffset={{ end: bottomPadding }}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding + spacing.sm }]}
      onReorder={handleReorder}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  section: { marginBottom: spacing.sm },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  searchField: { flex: 1, minWidth: '50%' },
  noMatches: { paddingVertical: spacing.xl },
});
