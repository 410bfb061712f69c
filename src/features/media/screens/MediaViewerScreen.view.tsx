import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import ImageUp from 'lucide-react-native/icons/image-up';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { TopBar } from '../../../components/common/TopBar';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { MediaAsset } from '../../../database/schema/mediaAssets';
import { useFormatters } from '../../../hooks/useFormatters';
import { MAX_COMPACT_FONT_SCALE, tones } from '../../../theme/tokens';
import { getWallClockTime } from '../../../utils/timeZones';
import { ReadOnlyBanner } from '../../subscription/components/ReadOnlyBanner';
import { DarkScreen } from '../components/DarkScreen';
import { MediaPager } from '../components/MediaPager';
import { MEDIA_KIND_LABELS } from '../utils/mediaLabels';
import { PHOTO_FILTERS } from '../utils/photoFilters';
import { UPLOAD_STATUSES, type UploadStatus } from '../utils/uploadStatus';
import { styles } from './MediaViewerScreen.styles';

interface MediaViewerScreenViewProps {
  assets: readonly MediaAsset[];
  /** The one that is shown. */
  asset: MediaAsset;
  timeZone: string;
  uploadStatus: UploadStatus;
  isReadOnly: boolean;
  onIndexChange(index: number): void;
  onShare(): void;
  onEditCaption(): void;
  onUseAsCover(): void;
  onDelete(): void;
  onOpenBackup(): void;
  onUpgrade(): void;
  onClose(): void;
}

function Toolbar(props: MediaViewerScreenViewProps): ReactNode {
  const actions = [
    { label: 'Share', icon: Share, onPress: props.onShare },
    { label: 'Caption', icon: Pencil, onPress: props.onEditCaption, isDisabled: props.isReadOnly },
    {
      label: 'Use as trip cover',
      icon: ImageUp,
      onPress: props.onUseAsCover,
      isDisabled: props.isReadOnly,
    },
    { label: 'Delete', icon: Trash, onPress: props.onDelete },
  ];

  return (
    <View style={styles.toolbar}>
      {actions.map(({ label, icon, onPress, isDisabled }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.action, isDisabled && styles.disabled]}
        >
          <Icon icon={icon} size={22} strokeWidth={1.8} />
          <Text
            variant="caption"
            color="label"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function MediaViewerScreenView(props: MediaViewerScreenViewProps): ReactNode {
  const { assets, asset } = props;
  const { formatDate, formatTime } = useFormatters();
  const { date, time } = getWallClockTime(asset.createdAt, props.timeZone);
  const filter = PHOTO_FILTERS.find(({ name }) => name !== null && name === asset.filter);
  const upload = UPLOAD_STATUSES[props.uploadStatus];
  const uploadColor = tones[upload.tone].foreground;

  return (
    <DarkScreen>
      <TopBar title={formatDate(date, 'long')} leading="close" onBack={props.onClose} />
      {props.isReadOnly && (
        <ReadOnlyBanner limit="activeTrips" onUpgrade={props.onUpgrade} style={styles.banner} />
      )}
      <MediaPager
        assets={assets}
        index={Math.max(0, assets.indexOf(asset))}
        onIndexChange={props.onIndexChange}
      />
      <ScrollView key={asset.id} alwaysBounceVertical={false} style={styles.description}>
        <Text variant="input" color={asset.caption ? 'text' : 'muted'} style={styles.caption}>
          {asset.caption || 'No caption'}
        </Text>
        <View style={styles.details}>
          <Text variant="detail" color="muted">
            {formatTime(time)} · {filter ? `${filter.label} filter` : MEDIA_KIND_LABELS[asset.kind]}
          </Text>
          <Touchable
            aria-label={upload.label}
            accessibilityHint="Opens the backup settings"
            onPress={props.onOpenBackup}
            style={styles.upload}
          >
            <Icon icon={upload.icon} color={uploadColor} size={16} />
            <Text variant="detail" color={uploadColor}>
              {upload.label}
            </Text>
          </Touchable>
        </View>
      </ScrollView>
      <Toolbar {...props} />
    </DarkScreen>
  );
}
