import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { Place } from '../../../api/places';
import { IconTile } from '../../../components/ui/IconTile';
import type { Waypoint } from '../../../database/schema/waypoints';
import { useFormatters } from '../../../hooks/useFormatters';
import { sizes } from '../../../theme/tokens';
import type { Coordinates } from '../../../utils/geodesy';
import { formatCoordinates } from '../utils/coordinates';
import { formatPlaceSummary, getPlaceIcon } from '../utils/placeKinds';
import type { SelectedPin } from '../utils/selectedPin';
import { PinCard } from './PinCard';

interface SelectionCardProps {
  pin: SelectedPin;
  onAddPlace(place: Place): void;
  onAddDroppedPin(coordinates: Coordinates): void;
  onNavigate(waypoint: Waypoint): void;
  onSnapshot(): void;
  onClose(): void;
}

export function SelectionCard({
  pin,
  onAddPlace,
  onAddDroppedPin,
  onNavigate,
  ...cardCallbacks
}: SelectionCardProps): ReactNode {
  const formatters = useFormatters();

  if (pin.type === 'place') {
    return (
      <PinCard
        {...cardCallbacks}
        tile={<IconTile icon={getPlaceIcon(pin.place)} accent="orange" size={sizes.control} />}
        title={pin.place.name}
        detail={`${formatPlaceSummary(pin.place, formatters)} · ${formatCoordinates(pin.place, 3)}`}
        mainButton={{ label: 'Add waypoint', icon: Plus, onPress: () => onAddPlace(pin.place) }}
      />
    );
  }

  if (pin.type === 'droppedPin') {
    return (
      <PinCard
        {...cardCallbacks}
        tile={<IconTile icon={MapPin} accent="orange" size={sizes.control} />}
        title="Dropped pin"
        detail={formatCoordinates(pin.coordinates)}
        mainButton={{
          label: 'Add waypoint',
          icon: Plus,
          onPress: () => onAddDroppedPin(pin.coordinates),
        }}
      />
    );
  }

  const { name, order, elevationMeters, visited } = pin.waypoint;
  const details = [
    `Waypoint ${formatters.formatNumber(order)}`,
    elevationMeters !== null && formatters.formatElevation(elevationMeters),
    visited && 'Visited',
  ];
  return (
    <PinCard
      {...cardCallbacks}
      tile={<IconTile icon={Flag} size={sizes.control} />}
      title={name}
      detail={details.filter(Boolean).join(' · ')}
      mainButton={{ label: 'Navigate', icon: Navigation, onPress: () => onNavigate(pin.waypoint) }}
    />
  );
}
