import { useCallback, useEffect, useState } from 'react';
import type { Place } from '../../../api/places';
import type { TileArchive } from '../../../api/tiles';
import type { Track } from '../../../database/schema/tracks';
import type { Waypoint } from '../../../database/schema/waypoints';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Coordinates } from '../../../utils/geodesy';
import type {
  AppMessage,
  MapInsets,
  MapSelection,
  PlacePin,
  WaypointPin,
} from '../bridge/messages';
import { isImportedWaypoint } from '../route/utils/newWaypoints';
import { getPlaceSymbol } from '../utils/placeKinds';
import type { MapPage } from './useMapPage';

export interface MapContent {
  archives: TileArchive[];
  waypoints: readonly Waypoint[];
  track: Track | null;
  places: readonly Place[];
  selection: MapSelection | null;
  location: Coordinates | null;
  insets: MapInsets;
}

function buildWaypointPin({ id, name, lat, lon, order, visited }: Waypoint): WaypointPin {
  return { id, name, lat, lon, order, visited };
}

function buildPlacePin(place: Place): PlacePin {
  const { id, name, lat, lon } = place;
  return { id, name, lat, lon, symbol: getPlaceSymbol(place) };
}

/** Sends each part of `content` when it changes, and all of them to a page that has just loaded. */
export function useMapContent({ status, sendMessage }: MapPage, content: MapContent): void {
  const { archives, waypoints, track, places, selection, location } = content;
  const { top, bottom } = content.insets;
  const { unitSystem } = useFormatters();
  // Keeps the ids of deleted waypoints, so that Undo does not count as an import.
  const [seenWaypointIds] = useState(() => new Set(waypoints.map(waypoint => waypoint.id)));
  const isReady = status === 'drawing' || status === 'rendered';
  const sendIfReady = useCallback(
    (message: AppMessage) => {
      if (isReady) {
        sendMessage(message);
      }
    },
    [isReady, sendMessage],
  );

  useEffect(
    () => sendIfReady({ type: 'setStyle', archives, unitSystem }),
    [archives, sendIfReady, unitSystem],
  );
  useEffect(
    () => sendIfReady({ type: 'setInsets', insets: { top, bottom } }),
    [bottom, sendIfReady, top],
  );
  useEffect(() => {
    sendIfReady({ type: 'setWaypoints', waypoints: waypoints.map(buildWaypointPin) });
    const addedWaypoints = waypoints.filter(waypoint => !seenWaypointIds.has(waypoint.id));
    addedWaypoints.forEach(waypoint => seenWaypointIds.add(waypoint.id));
    if (addedWaypoints.some(isImportedWaypoint)) {
      sendIfReady({ type: 'showRoute' });
    }
  }, [seenWaypointIds, sendIfReady, waypoints]);
  useEffect(() => {
    sendIfReady({
      type: 'setTrack',
      points: track?.points.map(([lat, lon]) => ({ lat, lon })) ?? [],
    });
    sendIfReady({ type: 'showRoute' });
  }, [sendIfReady, track]);
  useEffect(
    () => sendIfReady({ type: 'setPlaces', places: places.map(buildPlacePin) }),
    [places, sendIfReady],
  );
  useEffect(() => sendIfReady({ type: 'setSelection', selection }), [selection, sendIfReady]);
  useEffect(() => sendIfReady({ type: 'setLocation', location }), [location, sendIfReady]);
}
