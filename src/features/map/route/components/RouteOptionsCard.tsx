import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListRestart from 'lucide-react-native/icons/list-restart';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/ui/Card';
import { ListRow } from '../../../../components/ui/ListRow';
import { SwitchRow } from '../../../../components/ui/SwitchRow';
import { useFormatters } from '../../../../hooks/useFormatters';
import { spacing } from '../../../../theme/tokens';
import type { RouteDraft, SavedRoute } from '../hooks/useRouteDraft';
import type { RouteFile } from '../utils/routeFile';
import { TrackPickerSheet } from './TrackPickerSheet';

interface RouteOptionsCardProps {
  file: RouteFile;
  saved: SavedRoute;
  draft: RouteDraft;
}

export function RouteOptionsCard({ file, saved, draft }: RouteOptionsCardProps): ReactNode {
  const { options, setOptions, track, waypoints } = draft;
  const { formatCount } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const noFileTrackLabel = saved.track ? 'Keep current' : 'None';

  if (file.tracks.length === 0 && waypoints.length === 0 && !track) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {file.tracks.length > 0 && (
        <ListRow
          icon={Route}
          label="Track"
          description={`${file.tracks.length} in this file`}
          value={options.fileTrack?.name ?? noFileTrackLabel}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {track && waypoints.length > 1 && (
        <SwitchRow
          icon={ListOrdered}
          label="Order along the track"
          isOn={options.isOrderedAlongTrack}
          onChange={isOn =>
            setOptions({ ...options, isOrderedAlongTrack: isOn, isTripReordered: false })
          }
        />
      )}
      {track && saved.waypoints.length > 0 && (
        <SwitchRow
          icon={ListRestart}
          label="Reorder the whole trip"
          description={`Includes its ${formatCount(saved.waypoints.length, 'saved waypoint')}`}
          isOn={options.isTripReordered}
          onChange={isOn =>
            setOptions({
              ...options,
              isOrderedAlongTrack: isOn || options.isOrderedAlongTrack,
              isTripReordered: isOn,
            })
          }
        />
      )}
      <SwitchRow
        icon={ArrowLeftRight}
        label="Reverse direction"
        isOn={options.isReversed}
        onChange={isReversed => setOptions({ ...options, isReversed })}
      />
      {isPickerOpen && (
        <TrackPickerSheet
          fileTracks={file.tracks}
          savedTrack={saved.track}
          selectedTrack={options.fileTrack}
          onSelect={fileTrack => {
            setIsPickerOpen(false);
            setOptions({ ...options, fileTrack });
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
