import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { SheetAction } from '../../../components/modals/ActionSheet';
import { ProgressDialog } from '../../../components/modals/ProgressDialog';
import type { Waypoint } from '../../../database/schema/waypoints';
import { useBackHandler } from '../../../hooks/useBackHandler';
import type { TripTabProps } from '../../../navigation/types';
import { useEntitlement, useIsTripReadOnly } from '../../subscription/hooks/useEntitlement';
import { useUpgradePrompt } from '../../subscription/hooks/useUpgradePrompt';
import { getAllowedCount } from '../../subscription/utils/limits';
import { useTripHome } from '../../trips/hooks/useTripHome';
import { useAddWaypoint } from '../hooks/useAddWaypoint';
import { useMapState } from '../hooks/useMapState';
import { useSnapshotCapture } from '../hooks/useSnapshotCapture';
import { useWaypointForms } from '../hooks/useWaypointForms';
import { useWaypointHandoff } from '../hooks/useWaypointHandoff';
import { useWaypointMutations } from '../hooks/useWaypointMutations';
import { useWaypoints } from '../hooks/useWaypoints';
import { useMeasuredRoute } from '../route/hooks/useMeasuredRoute';
import { useRouteActions } from '../route/hooks/useRouteActions';
import { useTrack } from '../route/hooks/useTrack';
import { buildPlaceDraft } from '../utils/waypointDrafts';
import { MapScreenView } from './MapScreen.view';

export function MapScreen({ route: { params } }: TripTabProps<'Map'>): ReactNode {
  const { tripId } = params;
  const waypoints = useWaypoints(tripId);
  const track = useTrack(tripId);
  const route = useMeasuredRoute(track, waypoints);
  const entitlement = useEntitlement();
  const isReadOnly = useIsTripReadOnly(tripId);
  const promptUpgrade = useUpgradePrompt();
  const map = useMapState();
  const { isCapturing, takeSnapshot } = useSnapshotCapture(tripId, map.page.captureSnapshot);
  const { openMapsApp, copyCoordinates } = useWaypointHandoff();
  const { editWaypoint, setVisited, markVisitedThrough, deleteWaypoint } = useWaypointMutations();
  const { addWaypoint, addReturnVisit } = useAddWaypoint(tripId, draft => {
    map.changeSearchText('');
    map.showPoint(draft);
  });
  const { formSheet, openNewForm, openEditForm } = useWaypointForms({
    waypointCount: waypoints.length,
    addWaypoint,
    editWaypoint,
  });
  const openWaypoint = useLatestCallback((waypoint: Waypoint) => map.showPin('waypoint', waypoint));

  const routeActions: SheetAction[] = [
    {
      label: 'Add my location',
      icon: LocateFixed,
      isDisabled: isReadOnly,
      onPress: () => map.showLocation(openNewForm),
    },
    {
      label: 'Add by coordinates',
      icon: MapPinPlus,
      isDisabled: isReadOnly,
      onPress: () => openNewForm(null),
    },
    ...useRouteActions(tripId),
  ];
  const { header, menu } = useTripHome(tripId, [
    {
      label: 'Show whole route',
      icon: Route,
      isDisabled: waypoints.length === 0 && !track,
      onPress: () => map.page.sendMessage({ type: 'showRoute' }),
    },
    ...routeActions,
  ]);

  // Back closes the card, then the search, and only then leaves the trip.
  const hasCardOrSearch = map.selection !== null || map.search.text !== '';
  function closeCardOrSearch(): void {
    Keyboard.dismiss();
    if (map.selection) {
      map.clearSelection();
    } else {
      map.changeSearchText('');
    }
  }
  useBackHandler(closeCardOrSearch, hasCardOrSearch);

  return (
    <>
      <MapScreenView
        header={{
          ...header,
          onBack: hasCardOrSearch ? closeCardOrSearch : header.onBack,
          onUpgrade: isReadOnly
            ? header.onUpgrade
            : () => promptUpgrade({ limit: 'waypoints', tripId }),
        }}
        page={map.page}
        archives={map.tiles.archives}
        waypoints={waypoints}
        track={track}
        route={route}
        search={map.search}
        selection={map.selection}
        location={map.location}
        editableCount={isReadOnly ? 0 : getAllowedCount(entitlement, 'waypoints')}
        isOffline={map.tiles.isOffline}
        isLocating={map.isLocating}
        routeActions={routeActions}
        rowCallbacks={{
          onOpen: openWaypoint,
          onNavigate: openMapsApp,
          onSetVisited: setVisited,
          onMove: editWaypoint,
        }}
        detailCallbacks={{
          onEdit: openEditForm,
          onMarkVisitedThrough: waypointId => markVisitedThrough(waypointId, map.clearSelection),
          onAddReturnVisit: addReturnVisit,
          onCopyCoordinates: copyCoordinates,
          onDelete: waypointId => deleteWaypoint(waypointId, map.clearSelection),
        }}
        onChangeSearchText={map.changeSearchText}
        onOpenPlace={place => map.showPin('place', place)}
        onAddPlace={place => addWaypoint(buildPlaceDraft(place))}
        onAddDroppedPin={openNewForm}
        onCloseCard={map.clearSelection}
        onSnapshot={takeSnapshot}
        onLocate={map.showLocation}
        onRetryMap={map.tiles.retryTiles}
      />
      {menu}
      {formSheet}
      {isCapturing && <ProgressDialog title="Taking snapshot" />}
    </>
  );
}
