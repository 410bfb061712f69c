import { FlashList } from '@shopify/flash-list';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { FloatingAddButton } from '../../../components/ui/FloatingAddButton';
import { IconTile } from '../../../components/ui/IconTile';
import type { MediaAsset } from '../../../database/schema/mediaAssets';
import { sizes, spacing } from '../../../theme/tokens';
import { getUploadStatus } from '../utils/uploadStatus';
import { CenteredEmptyState } from './CenteredEmptyState';
import { MEDIA_COLUMN_COUNT, MEDIA_TILE_PADDING, MediaTile } from './MediaTile';

// In rows. One batch fills any screen; the default of 2 takes several layout passes.
const INITIAL_BATCH = { initialDrawBatchSize: 18 };

interface PhotoGridProps {
  assets: readonly MediaAsset[];
  hasCloudBackup: boolean;
  onOpenMedia(asset: MediaAsset): void;
  onTakePhoto(): void;
}

/** A trip's photos and map snapshots, with the camera button. */
export function PhotoGrid({
  assets,
  hasCloudBackup,
  onOpenMedia,
  onTakePhoto,
}: PhotoGridProps): ReactNode {
  const cameraAction = { icon: Camera, label: 'Take photo', onPress: onTakePhoto };

  if (assets.length === 0) {
    return (
      <CenteredEmptyState
        illustration={<IconTile icon={Images} size={64} />}
        title="No photos yet"
        message="Photos and map snapshots from this trip collect here, ready for your journal pages."
      >
        <Button {...cameraAction} />
      </CenteredEmptyState>
    );
  }

  return (
    <>
      <FlashList
        data={assets}
        numColumns={MEDIA_COLUMN_COUNT}
        overrideProps={INITIAL_BATCH}
        keyExtractor={asset => asset.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <MediaTile
            asset={item}
            uploadStatus={getUploadStatus(item, hasCloudBackup)}
            onPress={onOpenMedia}
          />
        )}
      />
      <FloatingAddButton {...cameraAction} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg - MEDIA_TILE_PADDING, paddingBottom: sizes.listEndPadding },
});
