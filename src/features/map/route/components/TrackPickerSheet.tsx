import Check from 'lucide-react-native/icons/check';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement, ReactNode } from 'react';
import { Sheet } from '../../../../components/modals/Sheet';
import { SheetList } from '../../../../components/modals/SheetList';
import { Icon } from '../../../../components/ui/Icon';
import { ListRow } from '../../../../components/ui/ListRow';
import { useFormatters } from '../../../../hooks/useFormatters';
import type { GpxTrack } from '../../utils/parseGpx';
import type { RouteFileTrack } from '../utils/routeFile';

interface TrackPickerSheetProps {
  fileTracks: readonly RouteFileTrack[];
  savedTrack: GpxTrack | null;
  selectedTrack: RouteFileTrack | null;
  onSelect(track: RouteFileTrack | null): void;
  onClose(): void;
}

export function TrackPickerSheet({
  fileTracks,
  savedTrack,
  selectedTrack,
  onSelect,
  onClose,
}: TrackPickerSheetProps): ReactNode {
  const { formatDistance } = useFormatters();
  const noFileTrackOption = savedTrack
    ? { icon: Route, label: 'Keep the current track', description: savedTrack.name }
    : { icon: RouteOff, label: 'No track', description: 'Import waypoints only' };

  function renderOption(track: RouteFileTrack | null): ReactElement {
    const option = track
      ? { icon: Route, label: track.name, description: formatDistance(track.lengthMeters) }
      : noFileTrackOption;
    const isSelected = track === selectedTrack;
    return (
      <ListRow
        {...option}
        role="radio"
        aria-checked={isSelected}
        trailing={isSelected && <Icon icon={Check} color="primary" />}
        onPress={() => onSelect(track)}
      />
    );
  }

  return (
    <Sheet title="Choose a track" layout="list" onClose={onClose}>
      <SheetList
        data={fileTracks}
        ListHeaderComponent={renderOption(null)}
        renderItem={({ item }) => renderOption(item)}
      />
    </Sheet>
  );
}
