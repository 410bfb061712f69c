import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Place } from '../../../api/places';
import type { SheetAction } from '../../../components/modals/ActionSheet';
import { IconButton } from '../../../components/ui/IconButton';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { sizes, spacing } from '../../../theme/tokens';
import type { Coordinates } from '../../../utils/geodesy';
import { ReadOnlyBanner } from '../../subscription/components/ReadOnlyBanner';
import type { TripHeaderProps } from '../../trips/components/TripHeader';
import { MapNotices } from '../components/MapNotices';
import { MapSheet } from '../components/MapSheet';
import { MapTopBar } from '../components/MapTopBar';
import { MapView } from '../components/MapView';
import { PlaceResults } from '../components/PlaceResults';
import { RouteHeader } from '../components/RouteHeader';
import { SelectionCard } from '../components/SelectionCard';
import { WaypointDetails, type WaypointDetailCallbacks } from '../components/WaypointDetails';
import { WaypointList } from '../components/WaypointList';
import type { WaypointRowCallbacks } from '../components/WaypointRow';
import type { MapContent } from '../hooks/useMapContent';
import type { MapPage } from '../hooks/useMapPage';
import { SNAP_INDEX, useMapSheet } from '../hooks/useMapSheet';
import type { PlaceSearch } from '../hooks/usePlaceSearch';
import type { MeasuredRoute } from '../route/utils/measureRoute';
import { findSelectedPin } from '../utils/selectedPin';
import { useStyles } from './MapScreen.styles';

export interface MapScreenViewProps extends Omit<MapContent, 'insets' | 'places'> {
  header: TripHeaderProps;
  page: MapPage;
  route: MeasuredRoute | null;
  search: PlaceSearch;
  /** Waypoints with a higher `order` are read-only. */
  editableCount: number;
  isOffline: boolean;
  isLocating: boolean;
  routeActions: readonly SheetAction[];
  rowCallbacks: WaypointRowCallbacks;
  detailCallbacks: WaypointDetailCallbacks;
  onChangeSearchText(text: string): void;
  onOpenPlace(place: Place): void;
  onAddPlace(place: Place): void;
  onAddDroppedPin(coordinates: Coordinates): void;
  onCloseCard(): void;
  onSnapshot(): void;
  onLocate(): void;
  onRetryMap(): void;
}

export function MapScreenView(props: MapScreenViewProps): ReactNode {
  const { header, waypoints, route, search, selection, editableCount, rowCallbacks } = props;
  const styles = useStyles();
  const topBarBottom = useSafeAreaInsets().top + sizes.topBar;
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [topControlsHeight, setTopControlsHeight] = useState(topBarBottom);
  const pin = findSelectedPin(selection, waypoints, search.places);
  const hasSearch = search.status !== 'idle';
  const contentKey = JSON.stringify([hasSearch, selection]);
  const sheet = useMapSheet({
    topInset: topBarBottom + spacing.xxs,
    contentKey,
    isSearching: hasSearch && isSearchFocused,
  });
  const readOnlyBanner = (
    <ReadOnlyBanner
      limit={header.isReadOnly ? 'activeTrips' : 'waypoints'}
      onUpgrade={header.onUpgrade}
    />
  );

  function renderSheetHeader(): ReactNode {
    if (pin) {
      return (
        <SelectionCard
          pin={pin}
          onAddPlace={props.onAddPlace}
          onAddDroppedPin={props.onAddDroppedPin}
          onNavigate={rowCallbacks.onNavigate}
          onSnapshot={props.onSnapshot}
          onClose={props.onCloseCard}
        />
      );
    }
    if (hasSearch) {
      const count = search.status === 'found' ? search.places.length : undefined;
      return <SectionHeader title="Results" count={count} style={styles.sheetPadding} />;
    }
    return <RouteHeader waypoints={waypoints} route={route} onNavigate={rowCallbacks.onNavigate} />;
  }

  /** Returns what replaces the waypoint list, which stays mounted to keep its scroll position. */
  function renderPanel(): ReactNode {
    if (pin?.type === 'waypoint') {
      return (
        <WaypointDetails
          {...props.detailCallbacks}
          waypoint={pin.waypoint}
          waypoints={waypoints}
          route={route}
          readOnlyBanner={pin.waypoint.order > editableCount ? readOnlyBanner : null}
        />
      );
    }
    if (pin?.type === 'droppedPin') {
      return (
        <Text variant="detail" color="muted" style={styles.hint}>
          Add this spot to give it a name and a note. To move the pin, press and hold the map again.
        </Text>
      );
    }
    if (hasSearch) {
      return (
        <PlaceResults
          search={search}
          selectedPlace={pin?.type === 'place' ? pin.place : null}
          onOpenPlace={props.onOpenPlace}
        />
      );
    }
    return null;
  }

  const panel = renderPanel();
  return (
    <View onLayout={sheet.onContainerLayout} style={styles.screen}>
      <MapView
        page={props.page}
        archives={props.archives}
        waypoints={waypoints}
        track={props.track}
        places={search.places}
        selection={pin && selection}
        location={props.location}
        insets={{ top: topControlsHeight, bottom: sheet.mapInset }}
      />
      <View
        onLayout={event => setTopControlsHeight(event.nativeEvent.layout.height)}
        style={styles.topControls}
      >
        <MapTopBar
          searchText={search.text}
          onChangeSearchText={props.onChangeSearchText}
          onSearchFocusChange={setIsSearchFocused}
          onBack={header.onBack}
          onOpenMenu={header.onOpenMenu}
        />
        <MapNotices
          isOffline={props.isOffline && !hasSearch}
          isLocating={props.isLocating}
          onRetry={props.onRetryMap}
        />
      </View>
      <MapSheet
        state={sheet}
        header={renderSheetHeader()}
        floatingButtons={
          !pin &&
          props.page.status !== 'failed' && (
            <>
              <IconButton
                isFloating
                icon={Scan}
                label="Snapshot region"
                onPress={props.onSnapshot}
              />
              <IconButton
                isFloating
                icon={LocateFixed}
                label="Show my location"
                color="primary"
                onPress={props.onLocate}
              />
            </>
          )
        }
      >
        <View style={styles.fill}>
          <View
            collapsable={false}
            aria-hidden={panel !== null}
            style={[styles.fill, panel !== null && styles.hidden]}
          >
            <WaypointList
              waypoints={waypoints}
              route={route}
              editableCount={editableCount}
              banner={header.isReadOnly || waypoints.length > editableCount ? readOnlyBanner : null}
              routeActions={props.routeActions}
              rowCallbacks={rowCallbacks}
              bottomPadding={sheet.hiddenHeight}
              onSearchFocus={() => sheet.setSnapIndex(SNAP_INDEX.full)}
            />
          </View>
          {panel !== null && (
            <ScrollView
              key={contentKey}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.sheetPadding,
                { paddingBottom: sheet.hiddenHeight + spacing.sm },
              ]}
              style={StyleSheet.absoluteFill}
            >
              {panel}
            </ScrollView>
          )}
        </View>
      </MapSheet>
    </View>
  );
}
