import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Coordinates } from '../../../utils/geodesy';
import type { MapSelection } from '../bridge/messages';
import { createSearchCenter } from '../utils/searchCenter';
import { useDetailTiles, type DetailTiles } from './useDetailTiles';
import { useDeviceLocation } from './useDeviceLocation';
import { useMapPage, type MapPage } from './useMapPage';
import { usePlaceSearch, type PlaceSearch } from './usePlaceSearch';

/** What the hiker is looking at: the map, the search, the selection and the device's location. */
interface MapState {
  page: MapPage;
  tiles: DetailTiles;
  search: PlaceSearch;
  selection: MapSelection | null;
  location: Coordinates | null;
  isLocating: boolean;
  /** Also clears the selection. */
  changeSearchText(text: string): void;
  clearSelection(): void;
  /** Selects a waypoint or a place, and moves the map to it. */
  showPin(type: 'waypoint' | 'place', pin: Coordinates & { id: string }): void;
  showPoint(point: Coordinates): void;
  /** Moves the map to the device, then calls `onFound`. */
  showLocation(onFound?: (location: Coordinates) => void): void;
}

export function useMapState(): MapState {
  const [searchCenter] = useState(createSearchCenter);
  const [selection, setSelection] = useState<MapSelection | null>(null);
  const search = usePlaceSearch(searchCenter.getCenter);
  const tiles = useDetailTiles();
  const { location, isLocating, requestLocation } = useDeviceLocation();

  function selectPin(nextSelection: MapSelection | null): void {
    Keyboard.dismiss();
    setSelection(nextSelection);
  }

  const page = useMapPage({
    onSelect: selectPin,
    onMove: searchCenter.setMapCenter,
    onTileError: tiles.reportTileError,
  });

  function showPoint({ lat, lon }: Coordinates): void {
    page.sendMessage({ type: 'showPoint', point: { lat, lon } });
  }

  return {
    page,
    tiles,
    search,
    selection,
    location,
    isLocating,
    showPoint,
    clearSelection: () => setSelection(null),
    changeSearchText(text) {
      search.setText(text);
      setSelection(null);
    },
    showPin(type, pin) {
      selectPin({ type, id: pin.id });
      showPoint(pin);
    },
    showLocation(onFound) {
      requestLocation(coordinates => {
        searchCenter.setDeviceLocation(coordinates);
        showPoint(coordinates);
        onFound?.(coordinates);
      });
    },
  };
}
