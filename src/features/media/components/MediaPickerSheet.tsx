import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/modals/Sheet';
import { SheetList } from '../../../components/modals/SheetList';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconTile } from '../../../components/ui/IconTile';
import type { MediaAsset } from '../../../database/schema/mediaAssets';
import { useMediaAssets } from '../hooks/useMediaAssets';
import { MEDIA_COLUMN_COUNT, MEDIA_TILE_PADDING, MediaTile } from './MediaTile';

const KINDS = {
  photo: {
    title: 'Add a photo',
    icon: Images,
    emptyTitle: 'No photos yet',
    emptyMessage: 'Take one now, or open your library from the camera.',
  },
  mapSnapshot: {
    title: 'Add a map snapshot',
    icon: MapIcon,
    emptyTitle: 'No map snapshots yet',
    emptyMessage: 'On the map, frame your route and tap Snapshot region. It then shows up here.',
  },
};

interface MediaPickerSheetProps {
  tripId: string;
  kind: MediaAsset['kind'];
  /** The caller closes the sheet. */
  onSelect(asset: MediaAsset): void;
  onClose(): void;
}

/** Offers the trip's images of one kind. It stays open below the camera and lists the new photo. */
export function MediaPickerSheet({
  tripId,
  kind,
  onSelect,
  onClose,
}: MediaPickerSheetProps): ReactNode {
  const navigation = useNavigation();
  const assets = useMediaAssets(tripId).filter(asset => asset.kind === kind);
  const { title, icon, emptyTitle, emptyMessage } = KINDS[kind];
  const cameraAction = {
    icon: Camera,
    label: 'Take photo',
    onPress: () => navigation.navigate('Camera', { tripId }),
  };
  const mapAction = {
    icon: MapIcon,
    label: 'Open the map',
    onPress: () =>
      navigation.navigate('Trip', { tripId, screen: 'Map', params: { tripId } }, { pop: true }),
  };

  if (assets.length === 0) {
    return (
      <Sheet key="empty" title={title} onClose={onClose}>
        <EmptyState
          illustration={<IconTile icon={icon} size={64} />}
          title={emptyTitle}
          message={emptyMessage}
        >
          <Button {...(kind === 'photo' ? cameraAction : mapAction)} />
        </EmptyState>
      </Sheet>
    );
  }

  return (
    <Sheet key="grid" title={title} layout="list" onClose={onClose}>
      {kind === 'photo' && <Button variant="secondary" size="small" {...cameraAction} />}
      <View style={styles.grid}>
        <SheetList
          data={assets}
          numColumns={MEDIA_COLUMN_COUNT}
          keyExtractor={asset => asset.id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <MediaTile asset={item} onPress={onSelect} />}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -MEDIA_TILE_PADDING },
});
