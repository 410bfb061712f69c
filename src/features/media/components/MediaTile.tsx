import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StoredImage } from '../../../components/common/StoredImage';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import type { MediaAsset } from '../../../database/schema/mediaAssets';
import { createStyles } from '../../../theme/createStyles';
import { photoColors, radii, spacing } from '../../../theme/tokens';
import { formatMediaLabel } from '../utils/mediaLabels';
import { UPLOAD_STATUSES, type UploadStatus } from '../utils/uploadStatus';

export const MEDIA_COLUMN_COUNT = 3;

/** Half of the gap between two tiles. */
export const MEDIA_TILE_PADDING = spacing.xxs;

interface MediaTileProps {
  asset: MediaAsset;
  uploadStatus?: UploadStatus;
  onPress(asset: MediaAsset): void;
}

/** One square of a grid of photos and map snapshots. */
export const MediaTile = memo(function MediaTile({
  asset,
  uploadStatus = 'phoneOnly',
  onPress,
}: MediaTileProps): ReactNode {
  const styles = useStyles();
  const badge = uploadStatus === 'phoneOnly' ? null : UPLOAD_STATUSES[uploadStatus];
  const label = formatMediaLabel(asset);
  // The square crop must keep a snapshot's attribution.
  const contentPosition = asset.kind === 'mapSnapshot' ? 'bottom left' : 'center';

  return (
    <Touchable
      aria-label={badge ? `${label}, ${badge.label}` : label}
      onPress={() => onPress(asset)}
      style={styles.tile}
    >
      <StoredImage
        path={asset.localPath}
        contentPosition={contentPosition}
        aria-hidden
        style={styles.image}
      />
      {badge && (
        <View
          style={[
            styles.badge,
            uploadStatus === 'uploading' && styles.uploadingBadge,
            uploadStatus === 'failed' && styles.failedBadge,
          ]}
        >
          <Icon icon={badge.icon} color="onPrimary" size={14} />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  tile: { width: '100%', aspectRatio: 1, padding: MEDIA_TILE_PADDING },
  image: { flex: 1, borderRadius: radii.sm, backgroundColor: colors.raised },
  badge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: photoColors.scrim,
  },
  uploadingBadge: { backgroundColor: colors.primaryFill },
  failedBadge: { backgroundColor: colors.dangerFill },
}));
