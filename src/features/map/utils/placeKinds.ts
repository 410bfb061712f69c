import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Signpost from 'lucide-react-native/icons/signpost';
import Tent from 'lucide-react-native/icons/tent';
import TreePine from 'lucide-react-native/icons/tree-pine';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import type { Place } from '../../../api/places';
import type { Formatters } from '../../../utils/formatters';
import type { PlaceSymbol } from '../bridge/messages';

const PLACE_KINDS: Record<Place['kind'], { label: string; symbol: PlaceSymbol }> = {
  peak: { label: 'Peak', symbol: 'mountain' },
  pass: { label: 'Pass', symbol: 'mountain' },
  range: { label: 'Range', symbol: 'mountain' },
  valley: { label: 'Valley', symbol: 'mountain' },
  landform: { label: 'Landform', symbol: 'mountain' },
  glacier: { label: 'Glacier', symbol: 'mountain' },
  lake: { label: 'Lake', symbol: 'water' },
  river: { label: 'River', symbol: 'water' },
  waterfall: { label: 'Waterfall', symbol: 'water' },
  spring: { label: 'Spring', symbol: 'water' },
  coast: { label: 'Coast', symbol: 'water' },
  island: { label: 'Island', symbol: 'pin' },
  forest: { label: 'Forest', symbol: 'tree' },
  park: { label: 'Park', symbol: 'tree' },
  trail: { label: 'Trail', symbol: 'signpost' },
  campsite: { label: 'Campsite', symbol: 'tent' },
  hut: { label: 'Hut', symbol: 'house' },
  town: { label: 'Town', symbol: 'house' },
  other: { label: 'Place', symbol: 'pin' },
};

const SYMBOL_ICONS: Record<PlaceSymbol, LucideIcon> = {
  mountain: Mountain,
  water: WavesHorizontal,
  tree: TreePine,
  signpost: Signpost,
  tent: Tent,
  house: House,
  pin: MapPin,
};

export function getPlaceSymbol(place: Place): PlaceSymbol {
  return PLACE_KINDS[place.kind].symbol;
}

export function getPlaceIcon(place: Place): LucideIcon {
  return SYMBOL_ICONS[getPlaceSymbol(place)];
}

/** "Peak · 4,392 m", or "Peak" when the elevation is unknown. */
export function formatPlaceSummary(
  { kind, elevationMeters }: Place,
  { formatElevation }: Formatters,
): string {
  const { label } = PLACE_KINDS[kind];
  return elevationMeters === undefined ? label : `${label} · ${formatElevation(elevationMeters)}`;
}
