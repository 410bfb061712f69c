import type {
  MapSelection,
  PlacePin,
  PlaceSymbol,
  WaypointPin,
} from '../../../src/features/map/bridge/messages';
import type { Coordinates } from '../../../src/utils/geodesy';
import { overlayColors } from '../style/palette';

/** The transparent border of a pin's image, which holds its shadow. */
export const PIN_MARGIN = 8;

export interface PinAppearance {
  /** A waypoint's order, or a place's symbol. */
  badge: number | PlaceSymbol;
  /** Null draws the badge alone. */
  name: string | null;
  color: string;
  /** Fills the pin with `color`. */
  isHighlighted: boolean;
}

export interface Pin extends Coordinates {
  /** What a tap on the pin selects. */
  selection: MapSelection;
  appearance: PinAppearance;
}

export interface PinContent {
  waypoints: readonly WaypointPin[];
  places: readonly PlacePin[];
  selection: MapSelection | null;
}

/**
 * Returns every pin, most important first. The selection is highlighted or, when there is
 * neither a selection nor a place, the next waypoint.
 */
export function buildPins({ waypoints, places, selection }: PinContent): Pin[] {
  const isBrowsingRoute = selection === null && places.length === 0;
  const nextId = waypoints.find(waypoint => !waypoint.visited)?.id;
  const isSelected = (type: 'waypoint' | 'place', id: string): boolean =>
    selection?.type === type && selection.id === id;

  const pins: Pin[] = [
    ...places.map(({ id, lat, lon, name, symbol }): Pin => {
      const isHighlighted = isSelected('place', id);
      return {
        lat,
        lon,
        selection: { type: 'place', id },
        appearance: {
          badge: symbol,
          name: isHighlighted ? name : null,
          color: overlayColors.place,
          isHighlighted,
        },
      };
    }),
    ...waypoints.map(({ id, lat, lon, name, order }): Pin => {
      const isHighlighted = isBrowsingRoute ? id === nextId : isSelected('waypoint', id);
      return {
        lat,
        lon,
        selection: { type: 'waypoint', id },
        appearance: { badge: order, name, color: overlayColors.route, isHighlighted },
      };
    }),
  ];
  if (selection?.type === 'droppedPin') {
    pins.push({
      ...selection.coordinates,
      selection,
      appearance: {
        badge: 'pin',
        name: 'Dropped pin',
        color: overlayColors.place,
        isHighlighted: true,
      },
    });
  }
  return pins.sort(
    (left, right) => Number(right.appearance.isHighlighted) - Number(left.appearance.isHighlighted),
  );
}
